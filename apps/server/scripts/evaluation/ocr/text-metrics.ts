import { distance } from 'fastest-levenshtein';

import type { SourceLine } from '../../../src/pipeline/result.schema.js';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Edit distance per expected character, with each run of whitespace counted as one space. */
export function getCharacterErrorRate(actualText: string, expectedText: string): number {
  const expected = collapseWhitespace(expectedText);
  return distance(collapseWhitespace(actualText), expected) / expected.length;
}

/** An ICD code's leading `I` counts as `1`, because entity extraction repairs that by context. */
function listNumbers(text: string): string[] {
  const normalizedText = text.replace(/[Il|](?=\d\d)/g, '1').replaceAll(',', '.');
  return normalizedText.match(/\d+(?:\.\d+)*/g) ?? [];
}

/** The lines that hold a number which `expectedText` lacks. */
export function findLinesWithWrongNumbers(lines: SourceLine[], expectedText: string): SourceLine[] {
  const expectedNumbers = new Set(listNumbers(expectedText));
  return lines.filter((line) =>
    listNumbers(line.text).some((value) => !expectedNumbers.has(value)),
  );
}
