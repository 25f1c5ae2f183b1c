import { expect, test } from 'vitest';

import { isolateLeftToRightRuns } from './text-direction.js';

test.each(['1-0-0', '70-100', '<5', '٧٠-١٠٠', 'Ramipril 1,25 mg', '1-0-½'])(
  'isolates %s in Arabic text',
  (run) => {
    expect(isolateLeftToRightRuns(`القيمة ${run} هنا.`, 'ar')).toBe(
      `القيمة \u2066${run}\u2069 هنا.`,
    );
  },
);

test('does not isolate a run twice', () => {
  const text = 'مقدار \u206670-100\u2069 است';
  expect(isolateLeftToRightRuns(text, 'fa')).toBe(text);
});

test('leaves left-to-right text unchanged', () => {
  expect(isolateLeftToRightRuns('Doz 1-0-0', 'tr')).toBe('Doz 1-0-0');
});
