import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../../dependencies.js';
import { scheduleDeletionsInOneHour } from '../translations/files.repository.js';
import * as rotationRepository from './key-rotation.repository.js';

type RotationDependencies = Pick<Dependencies, 'pool' | 'encryption' | 'fileStorage'>;

/** Encrypts with the first key all that another key encrypted. Servers may run meanwhile. */
export async function reencryptData(
  dependencies: RotationDependencies,
): Promise<{ rowCount: number; fileCount: number }> {
  return {
    rowCount: await reencryptRows(dependencies),
    fileCount: await reencryptFiles(dependencies),
  };
}

async function reencryptRows({ pool, encryption }: RotationDependencies): Promise<number> {
  let rowCount = 0;
  for (const column of rotationRepository.ENCRYPTED_COLUMNS) {
    for await (const row of rotationRepository.iterateEncryptedRows(pool, column)) {
      if (encryption.usesFirstKey(row.ciphertext)) continue;
      const ciphertext = encryption.encrypt(encryption.decrypt(row.ciphertext, row.id), row.id);
      await rotationRepository.replaceCiphertext(pool, column, row, ciphertext);
      rowCount += 1;
    }
  }
  return rowCount;
}

/** Writes each file under a new storage key, so that an interruption never damages one. */
async function reencryptFiles(dependencies: RotationDependencies): Promise<number> {
  const { pool, encryption, fileStorage } = dependencies;
  let fileCount = 0;
  for (const previousKey of await rotationRepository.listStorageKeys(pool)) {
    const ciphertext = await readUnlessDeleted(dependencies, previousKey);
    if (ciphertext === null || encryption.usesFirstKey(ciphertext)) continue;
    const content = encryption.decrypt(ciphertext, previousKey);
    const nextKey = randomUUID();
    await scheduleDeletionsInOneHour(pool, [nextKey]);
    await fileStorage.writeFile(nextKey, encryption.encrypt(content, nextKey));
    await rotationRepository.replaceStorageKey(pool, previousKey, nextKey);
    fileCount += 1;
  }
  return fileCount;
}

async function readUnlessDeleted(
  { pool, fileStorage }: RotationDependencies,
  storageKey: string,
): Promise<Buffer | null> {
  try {
    return await fileStorage.readFile(storageKey);
  } catch (error) {
    if (await rotationRepository.hasStorageKey(pool, storageKey)) throw error;
    return null;
  }
}
