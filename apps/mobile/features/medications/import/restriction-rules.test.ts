import { getRestriction } from './restriction-rules';

function restrict(text, weekday = null) {
  return getRestriction({ text, hasAmounts: true, freeTextDose: null, weekday });
}

test.each([
  '',
  'nach dem Essen',
  'bei den Mahlzeiten',
  'nüchtern, 30 min vor dem Frühstück',
  'Einstichstelle wechseln',
  '2x täglich',
  'max. 4 pro Tag',
  'mittags mit viel Wasser',
])('allows a schedule with "%s"', (text) => {
  expect(restrict(text)).toBeNull();
});

test.each([
  '1x wöchentlich',
  '1x w\ufffdchentlich',
  '1x wÃ¶chentlich',
  '1x woechentlich',
  '1x/Wo.',
  'Wöchentliche Anwendung',
  'nur sonntags',
  'Mittwoch',
  'Mo, Mi, Fr',
  'alle 3 Tage',
  'alle 72 h',
  'jeden 2. Tag',
  'jeden zweiten Tag',
  'zweitägig',
  '14-täglich',
  '2tgl.',
  'einmal im Monat',
  '3 Tage pro Woche',
  '21 Tage, dann 7 Tage Pause',
  'im Wechsel mit 75 µg',
  'nach INR',
  'laut Ausweis',
  'ausschleichen',
  'ab 03.02.2027',
  'um 6:30',
  'alle 8 Stunden',
  'bei Schwindel',
  'wenn RR über 160',
  'zusätzlich bei Bedarf',
])('treats "%s" as special dosing', (text) => {
  expect(restrict(text)).toBe('special_dosing');
});

test.each(['abgesetzt', 'derzeit pausiert', 'nicht mehr einnehmen'])(
  'treats "%s" as discontinued',
  (text) => {
    expect(restrict(text)).toBe('discontinued');
  },
);

test.each(['Bedarfsmedikation', 'nach Bedarf', 'b. Bed.'])('treats "%s" as as-needed', (text) => {
  expect(restrict(text)).toBe('as_needed');
});

test.each(['für 7 Tage', 'nach dem Essen, 2 Wochen', '5 Tage lang', 'bis 14.02.2027'])(
  'treats "%s" as time-limited',
  (text) => {
    expect(restrict(text)).toBe('time_limited');
  },
);

test('allows a weekly schedule whose text repeats its weekday', () => {
  expect(restrict('Wöchentliche Anwendung\neinmal pro Woche, montags', 1)).toBeNull();
});

test.each(['dienstags', 'alle 2 Wochen', '2-wöchentlich', 'jede zweite Woche'])(
  'refuses a Monday schedule that "%s" contradicts',
  (text) => {
    expect(restrict(text, 1)).toBe('special_dosing');
  },
);
