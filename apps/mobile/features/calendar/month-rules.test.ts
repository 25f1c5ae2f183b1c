import { getMonthRange, listWeeks, shiftMonth, toWeekStartDay } from './month-rules';

test('February of a leap year has 29 days', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test.each([
  ['Sunday', 1, '2026-12-27'],
  ['Monday', 2, '2026-12-28'],
  ['Saturday', 7, '2026-12-26'],
  ['Monday where the locale names no day', null, '2026-12-28'],
])('weeks start on %s', (_, firstWeekday, expectedDate) => {
  const weeks = listWeeks(getMonthRange('2027-01-10'), toWeekStartDay(firstWeekday));

  expect(weeks[0][0]).toBe(expectedDate);
});

test('a month that spans six weeks keeps its last day', () => {
  const weeks = listWeeks(getMonthRange('2027-05-01'), 1);

  expect(weeks[5][0]).toBe('2027-05-31');
});

test('paging from the 31st does not skip a shorter month', () => {
  expect(shiftMonth('2027-01-31', 1, '2027-01-10')).toBe('2027-02-01');
});

test('paging into the current month selects today', () => {
  expect(shiftMonth('2026-12-01', 1, '2027-01-10')).toBe('2027-01-10');
});
