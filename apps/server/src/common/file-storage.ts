import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { StartupError } from './startup.js';

/** Stores opaque bytes. Callers encrypt them, and generate each `key` as a UUID. */
export interface FileStorage {
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  deleteFile(key: string): Promise<void>;
}

export async function createDiskStorage(directory: string): Promise<FileStorage> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (cause) {
    const { message } = cause as Error;
    throw new StartupError(`Cannot write to STORAGE_DIRECTORY (${message}).`, { cause });
  }
  return {
    writeFile: (key, content) =>
      writeFile(join(directory, key), content, { mode: 0o600, flush: true }),
    readFile: (key) => readFile(join(directory, key)),
    deleteFile: (key) => rm(join(directory, key), { force: true }),
  };
}
