import { listEntries } from './calendar-entries';

const TODAY = '2027-01-14';

const createDose = (time, { localDate = TODAY, profileId = 'anna' } = {}) => ({
  localDate,
  time,
  medication: { profileId },
});
const createAppointment = (localTime) => ({
  id: localTime,
  profileId: 'anna',
  startsAt: new Date(localTime).toISOString(),
});

test('sorts an appointment between the doses of its day', () => {
  const entries = listEntries(
    [createAppointment(`${TODAY}T10:30`)],
    [createDose('08:00'), createDose('18:00')],
    TODAY,
  );

  expect(entries.map(({ type, time }) => [type, time])).toEqual([
    ['doses', '08:00'],
    ['appointment', '10:30'],
    ['doses', '18:00'],
  ]);
});

test('groups the doses of one time', () => {
  const doses = [createDose('08:00'), createDose('08:00')];

  expect(listEntries([], doses, TODAY)).toMatchObject([{ time: '08:00', doses }]);
});

test('never groups the doses of two profiles', () => {
  const doses = [createDose('08:00'), createDose('08:00', { profileId: 'mehmet' })];

  expect(listEntries([], doses, TODAY).map(({ profileId }) => profileId)).toEqual([
    'anna',
    'mehmet',
  ]);
});

test('groups the doses of any other date into one entry', () => {
  const doses = ['08:00', '22:00'].map((time) => createDose(time, { localDate: '2027-01-15' }));

  expect(listEntries([], doses, TODAY)).toMatchObject([{ time: '08:00', endTime: '22:00', doses }]);
});
