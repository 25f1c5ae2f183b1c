import { extname } from 'node:path';
import { MessageChannel } from 'node:worker_threads';

import { Piscina } from 'piscina';

import { PipelineError } from '../../pipeline-error.js';
import { isMemoryLimitError } from './memory-limit.js';
import type { TaskFunctions, TaskMessage, TaskOutcome } from './task-handler.js';

/** WebAssembly memory never shrinks; only the end of a thread releases it. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface WorkerPoolOptions {
  /** A module in this directory, without its extension. */
  moduleName: string;
  threadCount: number;
  /** Threads that, once started, outlive the idle timeout. */
  residentThreadCount: number;
  /** Counted from the start of a task, without its time in the queue. */
  taskTimeoutMs: number;
  createTimeoutError: () => PipelineError;
}

export interface WorkerPool<Tasks extends TaskFunctions> {
  /** Aborting `signal` removes the task from the queue, or terminates its thread. */
  run<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

function startPiscina(options: WorkerPoolOptions): Piscina {
  const { moduleName, threadCount, residentThreadCount } = options;
  const extension = extname(import.meta.url);
  const moduleUrl = new URL(`./${moduleName}${extension}`, import.meta.url).href;
  const sourceLoaderUrl = new URL('./load-typescript-worker.mjs', import.meta.url).href;
  return new Piscina({
    filename: extension === '.ts' ? sourceLoaderUrl : moduleUrl,
    workerData: { moduleUrl },
    execArgv: [],
    minThreads: residentThreadCount,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Tasks await messages from Tesseract's own thread, so the event loop must keep running.
    atomics: 'disabled',
  });
}

export function createWorkerPool<Tasks extends TaskFunctions>(
  options: WorkerPoolOptions,
): WorkerPool<Tasks> {
  let piscina: Piscina<TaskMessage, TaskOutcome> | undefined;
  let isClosed = false;

  async function runTask(name: string, input: unknown, signal?: AbortSignal): Promise<TaskOutcome> {
    if (isClosed) throw new Error(`Worker pool ${options.moduleName} is closed`);
    signal?.throwIfAborted();
    piscina ??= startPiscina(options);
    const timeout = new AbortController();
    const taskSignal = AbortSignal.any(signal ? [signal, timeout.signal] : [timeout.signal]);
    const { port1: startListener, port2: startPort } = new MessageChannel();
    let timer: NodeJS.Timeout | undefined;
    startListener.once('message', () => {
      timer = setTimeout(() => timeout.abort(options.createTimeoutError()), options.taskTimeoutMs);
    });
    try {
      return await piscina.run(
        { name, input, startPort },
        { signal: taskSignal, transferList: [startPort] },
      );
    } catch (error) {
      if (isMemoryLimitError(error)) {
        throw new PipelineError('damaged_file', 'Parsing exceeded the memory limit');
      }
      throw taskSignal.aborted ? taskSignal.reason : error;
    } finally {
      startListener.removeAllListeners('message').close();
      clearTimeout(timer);
    }
  }

  return {
    async run(name, input, signal): Promise<Awaited<ReturnType<Tasks[typeof name]>>> {
      const outcome = await runTask(name, input, signal);
      if ('error' in outcome) {
        throw new PipelineError(outcome.error.code, outcome.error.message, outcome.error.details);
      }
      return outcome.result as Awaited<ReturnType<Tasks[typeof name]>>;
    },
    async close(): Promise<void> {
      isClosed = true;
      await piscina?.destroy();
    },
  };
}
