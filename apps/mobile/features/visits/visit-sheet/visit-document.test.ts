import { createDefaultInput } from '@/features/medications/schedule/schedule-rules';

import { createVisitDocument } from './visit-document';

const TODAY = '2027-01-11';

const createMedication = (name, fields = {}) => ({ ...createDefaultInput(TODAY), name, ...fields });
const createLabValue = (parameter, value = 80) => ({
  parameter,
  analyteId: null,
  value,
  valueText: String(value),
  comparator: null,
  unit: 'mg/dl',
  refLow: 70,
  refHigh: 100,
  takenAt: '2027-01-04',
});
const createList = (count, createItem) =>
  Array.from({ length: count }, (_, index) => createItem(`Item ${index}.`));

async function renderHtml(fields, language = 'en') {
  const sheet = {
    profile: { displayName: 'Anna', birthYear: null, allergies: null },
    appointment: null,
    today: TODAY,
    questions: [],
    medications: [],
    labValues: [],
    ...fields,
  };
  return (await createVisitDocument(sheet, language)).body.html;
}

test("labels are in German and in the user's language", async () => {
  expect(await renderHtml({})).toMatch(/Meine Fragen.*My questions/);
});

test('a German user sees each label once', async () => {
  expect((await renderHtml({}, 'de')).match(/Meine Fragen/g)).toHaveLength(1);
});

test('a question stays text', async () => {
  expect(await renderHtml({ questions: ['<img src=x>'] })).not.toContain('<img');
});

test('a medication that has not started shows its first day', async () => {
  const medications = [createMedication('Ramipril', { startDate: '2027-02-01' })];

  expect(await renderHtml({ medications })).toContain('from 1 Feb 2027');
});

test('never omits a medication', async () => {
  const html = await renderHtml({ medications: createList(40, createMedication) });

  expect(html.match(/Item \d+\./g)).toHaveLength(40);
});

describe('with more lab values than fit', () => {
  const labValues = [...createList(59, createLabValue), createLabValue('Glucose', 130)];

  test('keeps a value outside its range', async () => {
    expect(await renderHtml({ labValues })).toContain('Glucose');
  });

  test('says that it shows a selection', async () => {
    expect(await renderHtml({ labValues })).toMatch(/\d+ of 60 values/);
  });
});
