import { createFormatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';

import { createMedicationText } from './medication-text';

const text = createMedicationText(i18n.getFixedT('en', 'medications'), createFormatter('en'));
const MORNING_SLOT = { time: '08:00', amount: 1 };

function removeIsolates(value) {
  return value.replace(/[\u2066\u2069]/g, '');
}

test.each([
  [0.5, 'tablet', '½ tablet'],
  [1.5, 'tablet', '1½ tablets'],
  [2.5, 'ml', '2.5 ml'],
  [2, 'Messlöffel', '2 Messlöffel'],
  [1, null, '1'],
])('formats %d %s as %s', (amount, unit, expectedText) => {
  expect(removeIsolates(text.formatAmount(amount, unit))).toBe(expectedText);
});

test.each([
  [{ frequency: { type: 'daily' } }, 'Every day · 08:00 · 1 tablet'],
  [{ frequency: { type: 'interval', intervalDays: 2 } }, 'Every 2 days · 08:00 · 1 tablet'],
  [{ frequency: { type: 'weekdays', weekdays: [1] } }, 'Monday · 08:00 · 1 tablet'],
  [
    { frequency: { type: 'daily' }, slots: [MORNING_SLOT, { time: '18:00', amount: 2 }] },
    'Every day · 08:00 (1 tablet) · 18:00 (2 tablets)',
  ],
  [{ frequency: { type: 'as_needed' }, slots: [], doseText: 'up to 3' }, 'When needed · up to 3'],
])('describes schedule %#', (fields, expectedText) => {
  const schedule = { slots: [MORNING_SLOT], unit: 'tablet', doseText: null, ...fields };

  expect(removeIsolates(text.describeSchedule(schedule))).toBe(expectedText);
});
