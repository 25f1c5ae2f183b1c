import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../src/dependencies.js';
import { createAnonymousAccount } from '../src/modules/auth/auth.service.js';
import { createImportCode } from '../src/modules/imports/imports.service.js';
import * as jobsRepository from '../src/modules/translations/jobs.repository.js';
import * as translationsRepository from '../src/modules/translations/translations.repository.js';
import { createPipeline } from '../src/pipeline/create-pipeline.js';
import { createTranslator } from '../src/pipeline/translators/index.js';
import { buildPdf } from '../test/pdf-builder.js';

/** An invented letter. */
export const SAMPLE_REPORT_LINES = [
  'Arztbrief vom 12.03.2026',
  '',
  'Diagnosen:',
  'Arterielle Hypertonie (I10.90)',
  'Hypercholesterinämie (E78.0)',
  '',
  'Befund:',
  'Im EKG Sinusrhythmus. In der Echokardiographie kein Perikarderguss.',
  '',
  'Medikation:',
  'Ramipril 5 mg 1-0-0',
  'Atorvastatin 20 mg 0-0-1',
];

/**
 * Stands in for the website: stores a finished translation in a new account and issues its import
 * code. It uses the glossary translator and no job, so it never calls a configured model.
 */
export async function issueSampleImportCode(dependencies: Dependencies): Promise<string> {
  const { pool, encryption, textExtractor } = dependencies;
  const languages = { sourceLang: 'de', targetLang: 'en' } as const;
  const translator = createTranslator({ type: 'glossary' });
  const pipeline = await createPipeline({ textExtractor, translator, catalogDirectory: null });
  const { result } = await pipeline.translateDocument({
    ...languages,
    files: [buildPdf([SAMPLE_REPORT_LINES])],
    signal: new AbortController().signal,
    onProgress: () => {},
  });

  const id = randomUUID();
  const { accountId } = await createAnonymousAccount(dependencies, 'website');
  await translationsRepository.lockOrCreateTranslation(pool, id, accountId);
  await translationsRepository.updatePageCount(pool, id, 1);
  await translationsRepository.markQueued(pool, { id, ...languages });
  await jobsRepository.markProcessing(pool, id);
  await jobsRepository.markDone(pool, id, encryption.encryptJson(result, id));
  return (await createImportCode(dependencies, accountId, id)).importCode;
}
