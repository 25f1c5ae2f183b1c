import { createTestDatabase } from '@/test/database';

import { cancelMessage, enqueueMessage, listEntries } from './outbox.repository';
import { startOutbox } from './start-outbox';

const MESSAGE = { kind: 'upload', subjectId: 'a' };

let database;
let outbox;

beforeEach(async () => {
  database = await createTestDatabase();
  jest.useFakeTimers();
});

afterEach(() => {
  outbox.stop();
  jest.useRealTimers();
});

async function startWithMessages(sendEntry, messages = [MESSAGE]) {
  for (const message of messages) await enqueueMessage(database, message);
  outbox = startOutbox({ database, sendEntry });
  await jest.advanceTimersByTimeAsync(0);
}

test('sends and removes an entry that was stored before the start', async () => {
  await startWithMessages(jest.fn());

  expect(await listEntries(database)).toEqual([]);
});

test('doubles the delay between attempts', async () => {
  const attemptTimes = [];
  await startWithMessages(async () => {
    attemptTimes.push(Date.now());
    throw new Error('Simulated failure');
  });

  await jest.advanceTimersByTimeAsync(14_000);

  expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2_000, 6_000, 14_000]);
});

test('retries without delay on retryNow', async () => {
  const sendEntry = jest.fn().mockRejectedValueOnce(new Error('Simulated failure'));
  await startWithMessages(sendEntry);

  outbox.retryNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(sendEntry).toHaveBeenCalledTimes(2);
});

test('lets a failing entry block only later entries of its own subject', async () => {
  const sendEntry = jest.fn().mockRejectedValueOnce(new Error('Simulated failure'));

  await startWithMessages(sendEntry, [
    MESSAGE,
    { kind: 'delete', subjectId: 'a' },
    { kind: 'delete', subjectId: 'b' },
  ]);

  expect((await listEntries(database)).map(({ subjectId }) => subjectId)).toEqual(['a', 'a']);
});

test('aborts an entry that is cancelled while it is being sent', async () => {
  const sendEntry = jest.fn(() => new Promise(() => undefined));
  await startWithMessages(sendEntry);

  await cancelMessage(database, MESSAGE);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendEntry.mock.calls[0][1].aborted).toBe(true);
});
