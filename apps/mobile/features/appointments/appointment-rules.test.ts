import { formatTimeRange, getDefaultTime, getReminderInstant } from './appointment-rules';

const toInstant = (localTime) => new Date(localTime).toISOString();

test('a reminder fires remindMin minutes before the start', () => {
  const appointment = { startsAt: toInstant('2027-01-14T10:30'), remindMin: 120 };

  expect(getReminderInstant(appointment)).toEqual(new Date('2027-01-14T08:30'));
});

test('a reminder of one day keeps the clock time across a daylight saving change', () => {
  const appointment = { startsAt: toInstant('2027-03-28T10:30'), remindMin: 1440 };

  expect(getReminderInstant(appointment)).toEqual(new Date('2027-03-27T10:30'));
});

test('a time range may end after midnight', () => {
  expect(formatTimeRange({ startsAt: toInstant('2027-01-14T23:30'), durationMin: 90 })).toBe(
    '23:30–01:00',
  );
});

test.each([
  ['another day', '2027-01-15', '2027-01-14T16:20', '09:00'],
  ['today', '2027-01-14', '2027-01-14T16:20', '17:00'],
  ['the last hour of today', '2027-01-14', '2027-01-14T23:20', '23:00'],
])('suggests a time for %s', (_, localDate, now, expectedTime) => {
  expect(getDefaultTime(localDate, new Date(now))).toBe(expectedTime);
});
