import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { extractEntities, loadCodeCatalog } from '../../src/pipeline/entity-extraction/index.js';
import { foldText } from '../../src/pipeline/entity-extraction/text-matching.js';
import { loadGlossary } from '../../src/pipeline/glossary/index.js';
import { languageCodeSchema, type LanguageCode } from '../../src/pipeline/languages.js';
import type { TextExtractor } from '../../src/pipeline/pipeline.types.js';
import type { ExtractedLabValue, SourceLine } from '../../src/pipeline/result.schema.js';
import { createTextExtractor } from '../../src/pipeline/text-extraction/index.js';
import { formatShare, listBasePaths, readJsonFile, splitSourceLines } from './evaluation-files.js';

const expectedRowSchema = z.object({
  parameter: z.string(),
  value: z.number().nullable(),
  refLow: z.number().nullable(),
  refHigh: z.number().nullable(),
  optional: z.boolean().default(false),
});
type ExpectedRow = z.infer<typeof expectedRowSchema>;

const PARAMETER_PREFIX_LENGTH = 3;

async function readReportLines(
  basePath: string,
  language: LanguageCode,
  extractor: TextExtractor,
): Promise<SourceLine[]> {
  const file = ['.pdf', '.jpg'].map((extension) => basePath + extension).find(existsSync);
  if (file === undefined) return splitSourceLines(await readFile(`${basePath}.txt`, 'utf8'));
  const { lines } = await extractor.extractText({
    files: [await readFile(file)],
    sourceLang: language,
    signal: new AbortController().signal,
    onPageExtracted: () => undefined,
  });
  return lines;
}

/** Labels shorten long parameter names, so only the start of a name is compared. */
function matchesRow(actual: ExtractedLabValue, expected: ExpectedRow): boolean {
  return (
    foldText(actual.parameter).includes(
      foldText(expected.parameter).slice(0, PARAMETER_PREFIX_LENGTH),
    ) &&
    actual.value === expected.value &&
    actual.refLow === expected.refLow &&
    actual.refHigh === expected.refHigh
  );
}

export async function evaluateLabValues(dataDirectory: string): Promise<void> {
  const glossary = loadGlossary();
  const catalog = await loadCodeCatalog(null);
  const extractor = createTextExtractor({ threadCount: 1 });
  const counts = { required: 0, found: 0, reported: 0, correct: 0 };
  try {
    for (const basePath of await listBasePaths(
      path.join(dataDirectory, 'labs'),
      '.expected.json',
    )) {
      const reportName = path.basename(basePath);
      const language = languageCodeSchema.parse(reportName.slice(0, 2));
      const lines = await readReportLines(basePath, language, extractor);
      const missingRows = z
        .array(expectedRowSchema)
        .parse(await readJsonFile(`${basePath}.expected.json`));
      counts.required += missingRows.filter(({ optional }) => !optional).length;

      for (const labValue of extractEntities({ lines, language, catalog, glossary }).labValues) {
        const rowIndex = missingRows.findIndex((row) => matchesRow(labValue, row));
        const [row] = rowIndex < 0 ? [] : missingRows.splice(rowIndex, 1);
        counts.reported += 1;
        if (row) counts.correct += 1;
        else console.log(`  ${reportName}: unexpected ${labValue.parameter} ${labValue.valueText}`);
        if (row && !row.optional) counts.found += 1;
      }
      for (const { parameter } of missingRows.filter(({ optional }) => !optional)) {
        console.log(`  ${reportName}: missing ${parameter}`);
      }
    }
  } finally {
    await extractor.close();
  }
  console.log(
    `Lab rows found with value and range right: ${formatShare(counts.found, counts.required)}`,
  );
  console.log(`Reported lab rows that are right: ${formatShare(counts.correct, counts.reported)}`);
}
