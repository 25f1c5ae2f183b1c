import { array, assert, constantFrom, integer, property, record, string } from 'fast-check';

import { splitParagraphs } from './split-paragraphs';

test('separates a term from the text around it', () => {
  expect(
    splitParagraphs('An ECG was done.', [{ start: 3, end: 6, glossaryIndex: 2 }])[0].runs,
  ).toEqual([
    { text: 'An ', glossaryIndex: null },
    { text: 'ECG', glossaryIndex: 2 },
    { text: ' was done.', glossaryIndex: null },
  ]);
});

test('marks a quoted line and drops its prefix', () => {
  expect(splitParagraphs('> EKG\nExplanation', [])).toEqual([
    { isQuote: true, runs: [{ text: 'EKG', glossaryIndex: null }] },
    { isQuote: false, runs: [{ text: 'Explanation', glossaryIndex: null }] },
  ]);
});

test('loses and repeats no text, whatever the spans', () => {
  const span = record({
    start: integer({ min: 0, max: 20 }),
    length: integer({ min: 1, max: 8 }),
  }).map(({ start, length }) => ({ start, end: start + length, glossaryIndex: 0 }));
  assert(
    property(
      string({ unit: constantFrom('a', 'ع', ' ', '\n'), maxLength: 30 }),
      array(span),
      (text, spans) => {
        const runs = splitParagraphs(text, spans).flatMap((paragraph) => paragraph.runs);
        expect(runs.map((run) => run.text).join('')).toBe(text.replaceAll('\n', ''));
      },
    ),
  );
});
