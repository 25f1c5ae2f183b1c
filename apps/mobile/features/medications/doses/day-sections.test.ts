import { splitDaySections } from './day-sections';

const EVENING = new Date('2027-01-11T18:05');
const TIMES = ['07:00', '08:00', '12:00', '18:00', '22:00'];

function listSectionTimes(times, loggedTimes, now = EVENING) {
  const doses = times.map((time) => ({
    localDate: '2027-01-11',
    time,
    intake: loggedTimes.includes(time) ? { state: 'taken' } : null,
  }));
  const { currentGroups, completedGroups } = splitDaySections(doses, now);
  return [currentGroups, completedGroups].map((groups) => groups.map(({ time }) => time));
}

test('logged groups move below the due one', () => {
  expect(listSectionTimes(TIMES, ['07:00', '08:00', '12:00'])).toEqual([
    ['18:00', '22:00'],
    ['07:00', '08:00', '12:00'],
  ]);
});

test('a missed group stays at the top', () => {
  expect(listSectionTimes(TIMES, ['07:00', '12:00'])[0]).toEqual(['08:00', '18:00', '22:00']);
});

test('the latest started group does not move when it is logged', () => {
  expect(listSectionTimes(TIMES, TIMES)[0]).toEqual(['18:00', '22:00']);
});

test('a short list stays in time order', () => {
  expect(listSectionTimes(['08:00', '18:00'], ['08:00'])).toEqual([['08:00', '18:00'], []]);
});

test('a past day stays in time order', () => {
  expect(listSectionTimes(TIMES, TIMES, new Date('2027-01-12T09:00'))).toEqual([TIMES, []]);
});
