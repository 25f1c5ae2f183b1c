const MEMORY_LIMIT_EXIT_CODE = 70;

/**
 * Ends the calling worker thread, and with it the task. A WebAssembly instance whose allocation
 * has failed is unusable, and only the end of its thread releases its memory.
 */
export function exitAtMemoryLimit(): never {
  process.exit(MEMORY_LIMIT_EXIT_CODE);
}

/** Whether Piscina rejected a task because its thread called `exitAtMemoryLimit`. */
export function isMemoryLimitError(error: unknown): boolean {
  return error instanceof Error && error.message.endsWith(`code: ${MEMORY_LIMIT_EXIT_CODE}`);
}
