import { insertProfile } from '@/features/profiles/profiles.repository';
import { deleteReport, insertReport } from '@/features/reports/reports.repository';
import { createTestDatabase } from '@/test/database';
import { createLabReading } from '@/test/lab-reading';

import { findAnalyteId } from './analytes/analyte-lookup';
import {
  findLabValue,
  insertLabValue,
  listLatestLabValues,
  updateLabValue,
} from './labs.repository';

const REPORT_ORIGIN = { reportId: 'report-1', reportRowIndex: 0 };

let database;
let profileId;

beforeEach(async () => {
  database = await createTestDatabase();
  profileId = await insertProfile(database, { displayName: 'Anna' });
  await insertReport(
    database,
    { id: 'report-1', profileId, sourceLang: 'de', targetLang: 'en' },
    [],
  );
});

function insertValue(overrides) {
  return insertLabValue(database, { ...createLabReading(overrides), profileId });
}

async function listLatest(field) {
  return (await listLatestLabValues(database, profileId)).map((labValue) => labValue[field]);
}

test('selects the latest value by sampling date, not by order of entry', async () => {
  await insertValue({ value: 130, takenAt: '2027-01-07' });
  await insertValue({ value: 95, takenAt: '2026-04-09' });
  expect(await listLatest('value')).toEqual([130]);
});

test('makes two series of calcium in mg/L, mmol/L and mmol/l', async () => {
  for (const unit of ['mg/L', 'mmol/L', 'mmol/l'])
    await insertValue({ analyteId: 'calcium', unit });
  expect(await listLatest('unit')).toEqual(['mg/L', 'mmol/l']);
});

test('makes one series of the spellings of a microgram', async () => {
  for (const unit of ['µg/l', 'μg/L', 'ug/l', 'mcg / l']) await insertValue({ unit });
  expect(await listLatest('unit')).toHaveLength(1);
});

test('makes one series of Hb and Hämoglobin', async () => {
  for (const parameter of ['Hb', 'Hämoglobin']) {
    await insertValue({ parameter, analyteId: findAnalyteId(parameter, 'tr') });
  }
  expect(await listLatest('analyteId')).toEqual(['haemoglobin']);
});

test('moves a value to another series when its unit is edited', async () => {
  await insertValue();
  await updateLabValue(database, await insertValue(), createLabReading({ unit: 'mmol/l' }));
  expect(await listLatest('unit')).toEqual(['mg/dl', 'mmol/l']);
});

test('saves a row of a report once', async () => {
  await insertValue({ ...REPORT_ORIGIN, value: 95 });
  await insertValue({ ...REPORT_ORIGIN, value: 130 });
  expect(await listLatest('value')).toEqual([95]);
});

test('moves the values of a report to its new profile', async () => {
  const labValueId = await insertValue(REPORT_ORIGIN);
  const otherProfileId = await insertProfile(database, { displayName: 'Mehmet' });
  await database.run('UPDATE reports SET profile_id = ?', [otherProfileId]);
  expect(await findLabValue(database, labValueId)).toMatchObject({ profileId: otherProfileId });
});

test('keeps the values of a deleted report', async () => {
  const labValueId = await insertValue(REPORT_ORIGIN);
  await deleteReport(database, 'report-1');
  expect(await findLabValue(database, labValueId)).toMatchObject({ value: 95, reportId: null });
});
