import { planReminders } from './plan-reminders';

const NOW = new Date('2027-01-11T07:00');
const HOUR_MS = 3_600_000;
const OPTIONS = { now: NOW, snoozes: {}, renewalText: 'Open the app' };

function createCandidates(prefix, count, intervalHours) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${prefix}${index}`,
    fireAt: NOW.getTime() + (index + 1) * intervalHours * HOUR_MS,
    title: 'Anna',
    body: 'Reminder',
    categoryId: null,
    subject: { type: 'test' },
    isResolved: false,
  }));
}

test('four dose times a day and three appointments fit 14 days', () => {
  const candidates = [...createCandidates('dose', 56, 6), ...createCandidates('visit', 3, 50)];

  expect(planReminders(candidates, OPTIONS).requests).toHaveLength(59);
});

test('keeps the earliest reminders of all sources when the limit applies', () => {
  const candidates = [...createCandidates('dose', 100, 1), ...createCandidates('visit', 2, 50)];

  const ids = planReminders(candidates, OPTIONS).requests.map(({ id }) => id);

  expect(ids).toHaveLength(63);
  expect(ids.filter((id) => id.startsWith('visit'))).toEqual(['visit0']);
});

test.each([
  ['limit', createCandidates('dose', 100, 1)],
  ['horizon', createCandidates('dose', 20, 24)],
])('only the last reminder before the %s asks to open the app', (_cause, candidates) => {
  const { requests } = planReminders(candidates, OPTIONS);

  expect(requests.filter(({ body }) => body.includes('Open the app'))).toEqual([requests.at(-1)]);
});

test('does not ask to open the app when no later reminder exists', () => {
  const { requests } = planReminders(createCandidates('dose', 3, 24), OPTIONS);

  expect(requests.at(-1).body).toBe('Reminder');
});
