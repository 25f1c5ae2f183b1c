import { expect, test } from 'vitest';

import { findDoubtfulCells } from './confidence.js';
import { restoreSeparators } from './ink-check.js';

/** A cell that was read as `text`, and whose ink has the shapes of `printedText`. */
function createCell(text, { printedText = text, confidence = 96, characterConfidence = 99 } = {}) {
  const segment = { left: 0, top: 0, right: 0, bottom: 30, letters: [], marks: [] };
  for (const character of printedText) {
    const left = segment.right + 3;
    const isMark = character === '.' || character === ',';
    segment.right = left + (isMark ? 4 : 18);
    const box = { left, right: segment.right, top: isMark ? 26 : 0, bottom: 30 };
    if (character === ',') box.bottom = 35;
    (isMark ? segment.marks : segment.letters).push(box);
  }
  const word = { text, left: 0, right: segment.right, confidence, characterConfidence };
  return { segment, words: [word] };
}

function isDoubtful(cell, otherCells = []) {
  return findDoubtfulCells([cell, ...otherCells]).has(cell);
}

test('trusts a number that agrees with its ink', () => {
  expect(isDoubtful(createCell('6,1'))).toBe(false);
});

test('doubts a number with an uncertain digit', () => {
  expect(isDoubtful(createCell('6,1', { characterConfidence: 92 }))).toBe(true);
});

test('doubts a number that lost its decimal comma', () => {
  expect(isDoubtful(createCell('61mg', { printedText: '6,1mg' }))).toBe(true);
});

test('doubts a number with a digit that the ink lacks', () => {
  expect(isDoubtful(createCell('235,5', { printedText: '35,5' }))).toBe(true);
});

test('doubts a range with a digit that the ink lacks', () => {
  expect(isDoubtful(createCell('235,5 - 45,5', { printedText: '35,545,5' }))).toBe(true);
});

test.each(['%-0-1', '1-0-%', '1 - Y2 - 0', '1 % Tbl.'])(
  'doubts the misread fraction in %s',
  (text) => {
    expect(isDoubtful(createCell(text))).toBe(true);
  },
);

test('trusts a percentage', () => {
  expect(isDoubtful(createCell('4,0 % - 5,7 %'))).toBe(false);
});

test('doubts Eastern Arabic digits at any confidence', () => {
  expect(isDoubtful(createCell('١٣٠'))).toBe(true);
});

test('doubts Western digits on a page that has Eastern Arabic ones', () => {
  expect(isDoubtful(createCell('11'), [createCell('۱۳۰')])).toBe(true);
});

test('doubts every number on a page of low confidence', () => {
  expect(isDoubtful(createCell('139'), [createCell('Natriumchlorid', { confidence: 60 })])).toBe(
    true,
  );
});

test.each(['6,1', '<3.4', '17,15'])('restores the separator of %s from the ink', (printedText) => {
  const cell = createCell(printedText.replace(/[.,]/, ''), { printedText });

  expect(restoreSeparators(cell).words[0].text).toBe(printedText);
});
