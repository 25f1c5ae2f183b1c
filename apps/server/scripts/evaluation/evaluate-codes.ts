import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readBuiltInTitles } from '../../src/pipeline/entity-extraction/codes/code-catalog.js';
import {
  extractEntities,
  loadCodeCatalog,
  type CodeCatalog,
} from '../../src/pipeline/entity-extraction/index.js';
import { loadGlossary } from '../../src/pipeline/glossary/index.js';
import { formatShare, listBasePaths, splitSourceLines } from './evaluation-files.js';

async function evaluateCatalog(
  lettersDirectory: string,
  catalogName: string,
  catalog: CodeCatalog,
): Promise<void> {
  const labels = await readFile(path.join(lettersDirectory, 'codes.tsv'), 'utf8');
  const expectedKeys = new Set(
    labels
      .split(/\r?\n/)
      .map((row) => row.split('\t'))
      .filter(([, , isCode]) => isCode === '1')
      .map(([letter, code]) => `${letter} ${code}`),
  );
  const glossary = loadGlossary();
  const actualKeys = new Set<string>();
  for (const basePath of await listBasePaths(lettersDirectory, '.identifiers.json')) {
    const lines = splitSourceLines(await readFile(`${basePath}.txt`, 'utf8'));
    const { codes } = extractEntities({ lines, language: 'de', catalog, glossary });
    for (const { code } of codes) actualKeys.add(`${path.basename(basePath)} ${code}`);
  }
  const falseKeys = [...actualKeys].filter((key) => !expectedKeys.has(key));
  const foundShare = formatShare(actualKeys.size - falseKeys.length, expectedKeys.size);
  console.log(
    `Codes, ${catalogName}: ${foundShare} found, ${falseKeys.length} false`,
    ...falseKeys,
  );
}

export async function evaluateCodes(dataDirectory: string): Promise<void> {
  const lettersDirectory = path.join(dataDirectory, 'letters');
  const officialCatalog = await loadCodeCatalog(path.join(dataDirectory, 'catalogs'));
  await evaluateCatalog(lettersDirectory, 'BfArM catalogue', officialCatalog);
  await evaluateCatalog(lettersDirectory, 'built-in table', await loadCodeCatalog(null));

  for (const system of ['ICD-10-GM', 'OPS'] as const) {
    const titles = [...(await readBuiltInTitles(system))];
    const officialTitles = titles.filter(
      ([code, title]) => officialCatalog.findTitle(system, code) === title,
    );
    console.log(
      `Built-in ${system} titles equal to BfArM's: ${formatShare(officialTitles.length, titles.length)}`,
    );
  }
}
