import type { MessagePort } from 'node:worker_threads';

import {
  PipelineError,
  type PipelineErrorCode,
  type PipelineErrorDetails,
} from '../../pipeline-error.js';

/** The functions that a worker offers, by name. Inputs and results are structured clones. */
export type TaskFunctions = Record<string, (input: never) => unknown>;

export interface TaskMessage {
  name: string;
  input: unknown;
  /** Receives one message when the task leaves the queue. */
  startPort: MessagePort;
}

/** A structured clone drops an error's class and fields, so a `PipelineError` travels as data. */
export type TaskOutcome =
  | { result: unknown }
  | { error: { code: PipelineErrorCode; message: string; details: PipelineErrorDetails | null } };

export function createTaskHandler(
  tasks: TaskFunctions,
): (message: TaskMessage) => Promise<TaskOutcome> {
  return async ({ name, input, startPort }) => {
    startPort.postMessage(null);
    const task = tasks[name];
    if (!task) throw new Error(`Unknown task name: ${name}`);
    try {
      return { result: await task(input as never) };
    } catch (error) {
      if (!(error instanceof PipelineError)) throw error;
      return { error: { code: error.code, message: error.message, details: error.details } };
    }
  };
}
