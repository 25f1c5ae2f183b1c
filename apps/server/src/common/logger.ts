import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

import { PipelineError } from '../pipeline/pipeline-error.js';
import { ApiError } from './errors.js';

/** One write for many lines. pino flushes the rest when the process exits. */
const BUFFER_OPTIONS = {
  sync: false,
  minLength: 16 * 1024,
  maxWrite: 64 * 1024,
  periodicFlush: 250,
};

export function createLogger(
  level: string,
  destination: DestinationStream = createDestination(BUFFER_OPTIONS),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * Libraries quote their input in error messages and properties. Only our own errors and those of
 * system calls keep their message; the others are identified by type, code and stack frames.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const hasSafeMessage =
    error instanceof ApiError || error instanceof PipelineError || 'syscall' in error;
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: hasSafeMessage ? error.message : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+$/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
