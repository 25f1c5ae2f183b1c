import { describe, expect, test } from 'vitest';

import { LANGUAGE_CODES } from '../languages.js';
import { detectLanguage } from '../text-extraction/language-detection.js';
import { readConceptCategories, readGlossaryEntries, readGlossaryRows } from './glossary-files.js';

const SCRIPTS = { ar: 'Arabic', fa: 'Arabic', ru: 'Cyrillic', uk: 'Cyrillic', el: 'Greek' };
const BATCH_SIZE = 25;

const conceptIds = readGlossaryRows('concepts').map(([id]) => id);

function findDuplicates(values) {
  const seenValues = new Set();
  return values.filter((value) => seenValues.has(value) || !seenValues.add(value));
}

function countConcepts(category) {
  return [...readConceptCategories().values()].filter((value) => value === category).length;
}

test('concept ids are unique', () => {
  expect(findDuplicates(conceptIds)).toEqual([]);
});

test('there are at least 1,200 concepts besides the word parts', () => {
  expect(conceptIds.length - countConcepts('word_part')).toBeGreaterThanOrEqual(1200);
});

test.each([
  ['analyte', 150],
  ['ingredient', 200],
  ['word_part', 140],
])('the category %s has at least %i concepts', (category, minCount) => {
  expect(countConcepts(category)).toBeGreaterThanOrEqual(minCount);
});

test('no explanation repeats that of another concept or language', () => {
  const explanations = LANGUAGE_CODES.flatMap(readGlossaryEntries)
    .filter((entry) => entry.category !== 'word_part')
    .map((entry) => entry.explanation.toLowerCase());
  expect(findDuplicates(explanations)).toEqual([]);
});

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const rows = readGlossaryRows(language);

  test('has every concept once', () => {
    expect(rows.map(([id]) => id).sort()).toEqual(conceptIds.toSorted());
  });

  test('has four fields, a term and an explanation in every row', () => {
    expect(rows.filter((fields) => fields.length !== 4 || !fields[1] || !fields[3])).toEqual([]);
  });

  test('writes most letters of every explanation in its own script', () => {
    const ownLetter = new RegExp(`\\p{Script=${SCRIPTS[language] ?? 'Latin'}}`, 'gu');
    const foreignRows = rows.filter(
      ([, , , text]) => (text.match(ownLetter)?.length ?? 0) <= text.match(/\p{L}/gu).length / 2,
    );
    expect(foreignRows).toEqual([]);
  });

  test('has no batch of explanations in another language', () => {
    const foreignBatchIds = rows
      .filter((_row, index) => {
        if (index % BATCH_SIZE !== 0 || index + BATCH_SIZE > rows.length) return false;
        const explanations = rows.slice(index, index + BATCH_SIZE).map((fields) => fields[3]);
        return detectLanguage(explanations.join(' ')) !== language;
      })
      .map(([id]) => id);
    expect(foreignBatchIds).toEqual([]);
  });
});
