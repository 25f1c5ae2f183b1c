import { expect, test } from 'vitest';

import { createTextTranslator } from '../../../../test/translate-text.js';

const translate = await createTextTranslator();

test.each([
  'Pneumonie?',
  'Pneumonie unwahrscheinlich',
  'Pneumonie J18.9 A',
  'Pneumonie: negativ',
  'Lunge frei von Pneumonie',
  'Pneumonieverdacht',
  'Ihre Mutter hatte eine Pneumonie.',
])('the summary and the questions do not mention the term of "%s"', async (line) => {
  const { summary, suggestedQuestions } = await translate(['Diagnosen:', line]);
  expect([summary, ...suggestedQuestions].join(' ')).not.toMatch(/pneumonia/i);
});

test('the summary of a medication plan does not repeat that it names medicines', async () => {
  const { summary } = await translate(['Medikationsplan', 'Ramipril 5 mg 1-0-0']);
  expect(summary).not.toContain('also');
});
