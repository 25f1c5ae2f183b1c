import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { findSpans, type Span } from '../../src/pipeline/entity-extraction/text-matching.js';
import { loadGlossary } from '../../src/pipeline/glossary/index.js';
import { findIdentifiers } from '../../src/pipeline/redaction/index.js';
import { formatShare, listBasePaths, readJsonFile, splitSourceLines } from './evaluation-files.js';

const annotationsSchema = z.array(
  z.object({ begin: z.int(), end: z.int(), label: z.string(), text: z.string() }),
);

const REPORTED_LABELS = /^(?:NAME_(?:PATIENT|DOCTOR)|LOCATION_(?:STREET|ZIP|CITY)|CONTACT_.*|ID)$/;
const WORD = /[\p{L}\d]+/gu;

export async function evaluateRedaction(dataDirectory: string): Promise<void> {
  const glossary = loadGlossary();
  const outcomesByLabel = new Map<string, boolean[]>();
  const recordOutcome = (label: string, isMasked: boolean): void => {
    const outcomes = outcomesByLabel.get(label) ?? [];
    outcomes.push(isMasked);
    outcomesByLabel.set(label, outcomes);
  };

  for (const basePath of await listBasePaths(
    path.join(dataDirectory, 'letters'),
    '.identifiers.json',
  )) {
    const text = await readFile(`${basePath}.txt`, 'utf8');
    const annotations = annotationsSchema.parse(await readJsonFile(`${basePath}.identifiers.json`));
    if (annotations.some(({ begin, end, text: expected }) => text.slice(begin, end) !== expected)) {
      throw new Error(`The annotation offsets of ${basePath}.txt do not match its text`);
    }
    const lines = splitSourceLines(text);
    const maskedOffsets = new Uint8Array(text.length);
    findIdentifiers({ lines, language: 'de', glossary }).forEach((spans, lineIndex) => {
      const offset = lines[lineIndex]?.offset ?? 0;
      for (const { start, end } of spans) maskedOffsets.fill(1, offset + start, offset + end);
    });

    const words = findSpans(text, WORD);
    const isInside = (word: Span, { begin, end }: { begin: number; end: number }): boolean =>
      word.start < end && word.end > begin;
    for (const annotation of annotations.filter(({ label }) => REPORTED_LABELS.test(label))) {
      const annotatedWords = words.filter((word) => isInside(word, annotation));
      recordOutcome(
        annotation.label,
        annotatedWords.every(
          ({ start, end }) =>
            !maskedOffsets
              .subarray(Math.max(start, annotation.begin), Math.min(end, annotation.end))
              .includes(0),
        ),
      );
    }
    for (const word of words.filter(
      (word) => !annotations.some((annotation) => isInside(word, annotation)),
    )) {
      recordOutcome('other words', maskedOffsets.subarray(word.start, word.end).includes(1));
    }
  }
  for (const [label, outcomes] of [...outcomesByLabel].sort(([first], [second]) =>
    first.localeCompare(second),
  )) {
    console.log(
      `Masked, ${label}: ${formatShare(outcomes.filter(Boolean).length, outcomes.length)}`,
    );
  }
}
