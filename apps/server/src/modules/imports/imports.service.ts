import { ApiError } from '../../common/errors.js';
import type { Caller } from '../../common/http/route.js';
import { createShareCode, redeemShareCode } from '../../common/share-code.js';
import type { Dependencies } from '../../dependencies.js';
import * as translationsRepository from '../translations/translations.repository.js';
import type { Translation } from '../translations/translations.schema.js';
import { decryptTranslation, getTranslation } from '../translations/translations.service.js';
import * as importsRepository from './imports.repository.js';
import type { ImportCode } from './imports.schema.js';

export async function createImportCode(
  dependencies: Dependencies,
  accountId: string,
  translationId: string,
): Promise<ImportCode> {
  const { status } = await getTranslation(dependencies, accountId, translationId);
  if (status !== 'done') {
    throw new ApiError('translation_not_done', `Translation ${translationId} is ${status}`);
  }
  const shareCode = createShareCode(dependencies);
  await importsRepository.insertImportCode(dependencies.pool, translationId, shareCode);
  return { importCode: shareCode.code, expiresAt: shareCode.expiresAt };
}

/** The translation and its files stay with the issuing account; the caller receives the result. */
export function redeemImportCode(
  dependencies: Dependencies,
  caller: Caller,
  typedCode: string,
): Promise<Translation> {
  const { pool } = dependencies;
  return redeemShareCode(dependencies, caller, typedCode, async (codeHash) => {
    const id = await importsRepository.claimImportCode(pool, codeHash, caller.accountId);
    const row = id === null ? null : await translationsRepository.findTranslation(pool, id);
    if (!row || row.isDeleted) return null;
    return { ...decryptTranslation(dependencies, row), profileId: null, fileCount: 0 };
  });
}
