import { describe, expect, test } from 'vitest';

import { createFailingTranslator } from '../../test/fake-translator.js';
import { createTextTranslator } from '../../test/translate-text.js';
import { loadGlossary } from './glossary/index.js';
import { LANGUAGE_CODES } from './languages.js';
import { detectLanguage } from './text-extraction/language-detection.js';

const translate = await createTextTranslator();

test('refuses a document without medical content', async () => {
  const lines = [
    'Rechnung',
    'Wir danken für Ihren Auftrag und bitten um Zahlung bis Ende des Monats.',
  ];
  await expect(translate(lines)).rejects.toMatchObject({ code: 'non_medical_document' });
});

test('lists a clinical line that no section covers', async () => {
  const result = await translate([
    'Stadtklinik Nord',
    'Diagnosen:',
    'Hypertonie',
    'Bitte nicht selbst fahren.',
  ]);
  expect(result.unexplainedLineIds).toEqual([3]);
});

test('lists a covered line that was read with low confidence', async () => {
  const translatePhoto = await createTextTranslator({ lowConfidenceLineIds: [1] });
  expect((await translatePhoto(['Diagnosen:', 'Hypertonie'])).unexplainedLineIds).toEqual([1]);
});

test('keeps the unredacted text in the source lines', async () => {
  const line = 'Frau Ilse Brandner kam mit Ödemen zu uns.';
  expect((await translate([line])).sourceLines[0].text).toBe(line);
});

test('does not fall back to the glossary when the translator fails', async () => {
  const translateWithFailure = await createTextTranslator({
    translator: createFailingTranslator(),
  });
  await expect(translateWithFailure(['Hypertonie'])).rejects.toMatchObject({
    code: 'translator_unavailable',
  });
});

describe.each(LANGUAGE_CODES)('a report in %s', (sourceLang) => {
  const glossary = loadGlossary();
  const conceptIds = ['atrial-fibrillation', 'pneumonia', 'echocardiography'];

  test.each(LANGUAGE_CODES)('is explained in %s', async (targetLang) => {
    const lines = conceptIds.map((id) => `- ${glossary.getEntry(id, sourceLang).term}`);

    const result = await translate(lines, { sourceLang, targetLang });

    const explanations = result.glossary.map((item) =>
      item.explanation.replace(/[\u2066-\u2069]/g, ''),
    );
    expect(explanations).toEqual(
      conceptIds.map((id) => glossary.getEntry(id, targetLang).explanation),
    );
    expect(detectLanguage([result.summary, ...result.suggestedQuestions].join(' '))).toBe(
      targetLang,
    );
  });
});
