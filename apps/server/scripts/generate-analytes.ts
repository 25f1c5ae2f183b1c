import { mkdir, writeFile } from 'node:fs/promises';

import { readGlossaryEntries } from '../src/pipeline/glossary/index.js';
import { LANGUAGE_CODES } from '../src/pipeline/languages.js';

const OUTPUT_DIRECTORY = new URL('../../mobile/features/labs/analytes/', import.meta.url);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const language of LANGUAGE_CODES) {
  const analytes = readGlossaryEntries(language)
    .filter((entry) => entry.category === 'analyte')
    .map(({ conceptId, term, variants, explanation }) => ({
      id: conceptId,
      name: term,
      synonyms: variants,
      explanation,
    }));
  if (analytes.length === 0) continue;
  const outputFile = new URL(`${language}.generated.json`, OUTPUT_DIRECTORY);
  await writeFile(outputFile, `${JSON.stringify(analytes, null, 2)}\n`);
}
