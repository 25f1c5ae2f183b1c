import { AppError } from '@/lib/app-error';
import { listEntries } from '@/lib/outbox';
import { createTestDatabase } from '@/test/database';
import {
  createIntakeRecord,
  createProfileRecord,
  createReportRecord,
  insertRecord,
  insertSampleHousehold,
} from '@/test/sample-records';
import { createTranslationResult } from '@/test/translation-result';

import { encodeJson } from './archive/json';
import {
  collectBytes,
  createMemoryFile,
  readAllEntries,
  writeAllEntries,
} from './archive/test-files';
import { createArchive } from './export.service';
import { importArchive } from './import.service';

jest.mock('expo-crypto', () => require('@/test/crypto').nodeCrypto);

const NOW = new Date(2027, 0, 10);
const UNEXPORTED_TABLES = ['migrations', 'outbox_entries', 'sqlite_sequence'];
const offlineApi = {
  request: () => Promise.reject(new AppError('network_unavailable', 'Offline')),
};

async function dumpTables(database) {
  const dump = {};
  for (const { name } of await database.getAll(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    if (!UNEXPORTED_TABLES.includes(name))
      dump[name] = await database.getAll(`SELECT * FROM ${name}`);
  }
  return dump;
}

const exportDatabase = (database) =>
  collectBytes((appendBytes) => createArchive({ database, api: offlineApi }, appendBytes, NOW));
const importBytes = (database, bytes) => importArchive(database, createMemoryFile(bytes), null);

async function exportHousehold(changeSource = async () => undefined) {
  const source = await createTestDatabase();
  await insertSampleHousehold(source);
  await changeSource(source);
  const bytes = await exportDatabase(source);
  return { source, bytes, target: await createTestDatabase() };
}

async function replaceEntry(bytes, path, value) {
  return writeAllEntries((await readAllEntries(bytes)).set(path, encodeJson(value)));
}

async function insertRestoredReport(database, overrides) {
  await insertRecord(database, 'profiles', createProfileRecord());
  await insertRecord(database, 'reports', createReportRecord({ id: 'job', ...overrides }));
  await insertRecord(database, 'report_results', {
    report_id: 'job',
    json: JSON.stringify(createTranslationResult()),
  });
}

test('the sample household has a record in every table that is not excluded', async () => {
  const { source } = await exportHousehold();

  const emptyTables = Object.entries(await dumpTables(source)).filter(
    ([, rows]) => rows.length === 0,
  );

  expect(emptyTables).toEqual([]);
});

test('restores a full household record for record', async () => {
  const { source, bytes, target } = await exportHousehold();

  await importBytes(target, bytes);

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

test('restores more rows than one page or statement holds', async () => {
  const { bytes, target } = await exportHousehold((source) =>
    source.run(
      `WITH RECURSIVE slots (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM slots WHERE id < 3999)
       INSERT INTO intake_logs (medication_id, local_date, slot_id, time, amount, is_extra, state, logged_at)
       SELECT 'ramipril', '2026-01-01', id, '08:00', 1, 0, 'skipped', '' FROM slots`,
    ),
  );

  await importBytes(target, bytes);

  expect((await dumpTables(target)).intake_logs).toHaveLength(4000);
});

test('reads no range that is larger than one page', async () => {
  const pageBytes = 200_000;
  const { bytes, target } = await exportHousehold((source) =>
    source.run('UPDATE report_files SET bytes = zeroblob(?)', [pageBytes]),
  );
  const file = createMemoryFile(bytes);
  const readRange = jest.spyOn(file, 'readRange');

  await importArchive(target, file, null);

  expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(pageBytes);
});

test('changes nothing when reading a page fails during the transaction', async () => {
  const { bytes, target } = await exportHousehold();
  const expectedDump = await dumpTables(target);
  const file = createMemoryFile(bytes);
  const runTransaction = (task) => {
    jest.spyOn(file, 'readRange').mockRejectedValue(new Error('Read failed'));
    return target.runTransaction(task);
  };

  await expect(importArchive({ ...target, runTransaction }, file, null)).rejects.toThrow(
    'Read failed',
  );

  expect(await dumpTables(target)).toEqual(expectedDump);
});

test('adds nothing when repeated', async () => {
  const { source, bytes, target } = await exportHousehold();
  await importBytes(target, bytes);

  expect(await importBytes(target, bytes)).toBe(0);
  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

test('keeps a record that was edited after the export', async () => {
  const { source, bytes } = await exportHousehold();
  await source.run("UPDATE reports SET note = 'Edited'");

  await importBytes(source, bytes);

  expect((await dumpTables(source)).reports).toMatchObject([{ note: 'Edited' }]);
});

test('does not deduct imported doses from the stock again', async () => {
  const { source, bytes } = await exportHousehold();
  await source.run('DELETE FROM intake_logs');

  await importBytes(source, bytes);

  expect((await dumpTables(source)).pharmacy_items).toMatchObject([{ quantity: 20 }]);
});

test('deducts a dose that is logged after the import', async () => {
  const { bytes, target } = await exportHousehold();
  await importBytes(target, bytes);

  await insertRecord(
    target,
    'intake_logs',
    createIntakeRecord({ slot_id: 'evening', amount: 2 / 3 }),
  );

  expect((await dumpTables(target)).pharmacy_items).toMatchObject([{ quantity: 19 }]);
});

test('queues an unfinished upload', async () => {
  const { bytes, target } = await exportHousehold((source) =>
    source.run("UPDATE reports SET status = 'uploading'"),
  );

  await importBytes(target, bytes);

  expect(await listEntries(target)).toContainEqual(
    expect.objectContaining({ kind: 'upload_translation', subjectId: 'job' }),
  );
});

test('leaves out the cached account', async () => {
  const { bytes, target } = await exportHousehold((source) =>
    insertRecord(source, 'stored_values', { key: 'account', json: '{"credits":5}' }),
  );

  await importBytes(target, bytes);

  expect((await dumpTables(target)).stored_values).toEqual([{ key: 'consent-version', json: '1' }]);
});

describe('after signing in', () => {
  test('merges the restored report and profile with the archived ones', async () => {
    const { source, bytes, target } = await exportHousehold();
    await insertRestoredReport(target);

    await importBytes(target, bytes);

    expect(await dumpTables(target)).toEqual(await dumpTables(source));
  });

  test('queues no deletion on the server', async () => {
    const { bytes, target } = await exportHousehold();
    await insertRestoredReport(target);

    await importBytes(target, bytes);

    expect((await listEntries(target)).map(({ kind }) => kind)).toEqual(['put_shared_item']);
  });

  test('keeps a note from each phone', async () => {
    const { bytes, target } = await exportHousehold();
    await insertRestoredReport(target, { note: 'New phone' });

    await importBytes(target, bytes);

    expect((await dumpTables(target)).reports).toMatchObject([
      { note: 'Ask about 💊\n\nNew phone' },
    ]);
  });

  test('takes the note of a report that both phones restored', async () => {
    const [source, target] = [await createTestDatabase(), await createTestDatabase()];
    await insertRestoredReport(source, { note: 'Second phone' });
    await insertRestoredReport(target);

    await importBytes(target, await exportDatabase(source));

    expect((await dumpTables(target)).reports).toMatchObject([{ note: 'Second phone' }]);
  });
});

describe('a first profile with an archived name', () => {
  const listProfileIds = async (database) =>
    (await dumpTables(database)).profiles.map(({ id }) => id);

  test('is replaced while it is unused', async () => {
    const { bytes, target } = await exportHousehold();
    await insertRecord(target, 'profiles', createProfileRecord({ id: 'first' }));

    await importBytes(target, bytes);

    expect(await listProfileIds(target)).toEqual(['anna', 'leyla']);
  });

  test('is kept once it has a record', async () => {
    const { bytes, target } = await exportHousehold();
    await insertRecord(target, 'profiles', createProfileRecord({ id: 'first' }));
    await insertRecord(target, 'folders', {
      id: 'eyes',
      profile_id: 'first',
      name: 'Eyes',
      sort_index: 0,
    });

    await importBytes(target, bytes);

    expect(await listProfileIds(target)).toEqual(['first', 'anna', 'leyla']);
  });
});

test.each([
  [
    'an unknown table',
    'tables/x"; DROP TABLE profiles.json',
    { columns: ['id'], rows: [] },
    'newer_version',
  ],
  [
    'an excluded table',
    'tables/outbox_entries.json',
    { columns: ['id'], rows: [] },
    'newer_version',
  ],
  [
    'an unknown column',
    'tables/pzn_names.json',
    { columns: ['pzn', 'name) --'], rows: [] },
    'newer_version',
  ],
  ['a missing key', 'tables/pzn_names.json', { columns: ['name'], rows: [['A']] }, 'damaged'],
  [
    'a value of another type',
    'tables/pzn_names.json',
    { columns: ['pzn'], rows: [[{}]] },
    'damaged',
  ],
  [
    'a nested JSON value',
    'tables/stored_values.json',
    { columns: ['key', 'json'], rows: [['a', '['.repeat(99) + ']'.repeat(99)]] },
    'damaged',
  ],
  [
    'one file in two rows',
    'tables/report_files.json',
    {
      columns: ['report_id', 'file_index', 'bytes'],
      rows: [0, 1].map((index) => ['letter', index, 'report_files/letter_0.jpg']),
    },
    'damaged',
  ],
])('refuses %s', async (_, path, content, reason) => {
  const { bytes, target } = await exportHousehold();

  await expect(importBytes(target, await replaceEntry(bytes, path, content))).rejects.toMatchObject(
    { reason },
  );
});

test('changes neither records nor triggers when a foreign key fails', async () => {
  const { bytes, target } = await exportHousehold();
  const readState = async () => [
    await dumpTables(target),
    await target.getAll('SELECT sql FROM sqlite_master'),
  ];
  const expectedState = await readState();
  const archive = await replaceEntry(bytes, 'tables/folders.json', { columns: ['id'], rows: [] });

  await expect(importBytes(target, archive)).rejects.toThrow('FOREIGN KEY');

  expect(await readState()).toEqual(expectedState);
});
