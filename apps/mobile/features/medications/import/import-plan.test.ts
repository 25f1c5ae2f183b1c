import { insertProfile } from '@/features/profiles/profiles.repository';
import { parseMedicationPlan } from '@/features/scanning/parse-medication-plan';
import { createTestDatabase } from '@/test/database';
import { createPlanPayload } from '@/test/medication-plans';

import { insertMedication, listMedications, reviseMedication } from '../medications.repository';
import { findProducts, importLines } from './import.service';
import { toPlanLines } from './plan-lines';
import { createPreview, DEFAULT_CLOCK_TIMES, getMissingInput } from './preview-rules';

const NOW = new Date('2027-01-11T07:00');
const RAMIPRIL_5_MG = 'p="1983625" du="1"';
const RAMIPRIL_10_MG = 'p="1983654" du="1"';
const UNKNOWN_PZN = 'p="1234562" du="1"';

let database;
let profileId;

beforeEach(async () => {
  database = await createTestDatabase();
  profileId = await insertProfile(database, { displayName: 'Anna' });
});

async function previewPlan(sections, { edits = {}, clockTimes = DEFAULT_CLOCK_TIMES } = {}) {
  const { entries } = parseMedicationPlan(createPlanPayload(sections));
  const products = await findProducts(
    database,
    profileId,
    entries.map(({ pzn }) => pzn).filter(Boolean),
  );
  return createPreview({
    source: 'plan',
    lines: toPlanLines(entries, products),
    editsByIndex: edits,
    clockTimes,
    medications: await listMedications(database, profileId),
    today: '2027-01-11',
  });
}

async function importPlan(sections, { medicationIdsToStop = [], ...options } = {}) {
  const { lines } = await previewPlan(sections, options);
  await importLines(database, { profileId, source: 'plan', lines, medicationIdsToStop }, NOW);
  return listMedications(database, profileId);
}

function addManualRamipril(values) {
  const schedule = { frequency: { type: 'daily' }, slots: [{ time: '07:00', amount: 1 }] };
  const medication = { profileId, source: 'manual', name: 'Ramipril', ...schedule, ...values };
  return insertMedication(database, medication, NOW);
}

describe('schedules', () => {
  test('imports an amount per time, at the chosen clock times', async () => {
    const clockTimes = { ...DEFAULT_CLOCK_TIMES, morning: '07:15' };
    const [insulin] = await importPlan('<S><M a="Insulin" m="10" d="6" v="8" du="p"/></S>', {
      clockTimes,
    });

    expect(insulin).toMatchObject({
      unit: 'iu',
      frequency: { type: 'daily' },
      slots: [
        { time: '07:15', amount: 10 },
        { time: '12:00', amount: 6 },
        { time: '18:00', amount: 8 },
      ],
    });
  });

  test('schedules a weekly line on its weekday only', async () => {
    const [medication] = await importPlan('<S c="425"><M a="MTX" wo="3" v="1"/></S>');

    expect(medication.frequency).toEqual({ type: 'weekdays', weekdays: [3] });
  });

  test.each([
    ['free text', '<S><M a="A" t="alle drei Tage 1"/></S>'],
    ['a weekly heading without a weekday', '<S c="425"><M a="A" m="1"/></S>'],
    ['a weekly instruction', '<S><M a="A" m="1" i="1x pro Woche"/></S>'],
    ['a weekly note below', '<S><M a="A" m="1"/><X t="nur freitags"/></S>'],
    ['a weekly substance without a weekday', '<S><M m="1"><W w="Methotrexat"/></M></S>'],
    ['a patch', '<S><M a="A" f="PFT" m="1"/></S>'],
    ['a discontinued line', '<S><M a="A" m="1" i="abgesetzt"/></S>'],
    ['an unknown attribute', '<S><M a="A" m="1" iv="3"/></S>'],
    ['an unknown weekday', '<S><M a="A" m="1" wo="1,4"/></S>'],
    ['an unknown unit', '<S><M a="A" m="1" du="?"/></S>'],
    ['an unknown heading', '<S c="499"><M a="A" m="1"/></S>'],
    ['a taper', `<S><M ${UNKNOWN_PZN} m="2"/><M ${UNKNOWN_PZN} m="1"/></S>`],
    ['a time limit without an end date', '<S c="424"><M a="A" m="1"/></S>'],
    ['a preparation', '<S><R t="Harnstoffcreme 5 %"/></S>'],
  ])('imports %s without a schedule', async (_description, sections) => {
    const [medication] = await importPlan(sections);

    expect(medication).toMatchObject({ frequency: { type: 'unscheduled' }, slots: [] });
  });

  test('imports an as-needed line with its amounts as text', async () => {
    const [medication] = await importPlan('<S c="411"><M a="A" m="1" du="1"/></S>');

    expect(medication).toMatchObject({
      frequency: { type: 'as_needed' },
      slots: [],
      doseText: '1-0-0-0 (Stück)',
    });
  });

  test('keeps the weekday in the text of a line without a schedule', async () => {
    const [medication] = await importPlan('<S><M a="A" wo="1" m="1" i="alle 2 Wochen"/></S>');

    expect(medication.doseText).toBe('nur montags: 1-0-0-0');
  });

  test('schedules a time-limited line until the chosen end date', async () => {
    const edits = { 0: { endDate: '2027-01-17' } };
    const [medication] = await importPlan('<S c="424"><M a="A" m="1"/></S>', { edits });

    expect(medication).toMatchObject({ frequency: { type: 'daily' }, endDate: '2027-01-17' });
  });

  test('keeps every step of a taper', async () => {
    const medications = await importPlan(
      `<S><M ${RAMIPRIL_5_MG} m="2"/><M ${RAMIPRIL_5_MG} m="1"/></S>`,
    );

    expect(medications.map(({ doseText }) => doseText)).toEqual([
      '2-0-0-0 (Stück)',
      '1-0-0-0 (Stück)',
    ]);
  });
});

describe('names', () => {
  test('takes the name from the PZN table', async () => {
    const [medication] = await importPlan(`<S><M ${RAMIPRIL_5_MG} m="1"/></S>`);

    expect(medication).toMatchObject({ name: 'Ramipril', strength: '5 mg', unit: 'tablet' });
  });

  test('schedules an unknown PZN under a placeholder name', async () => {
    const [medication] = await importPlan(`<S><M ${UNKNOWN_PZN} m="1"/></S>`);

    expect(medication).toMatchObject({ name: 'PZN 01234562', frequency: { type: 'daily' } });
  });

  test('remembers an entered name for another profile', async () => {
    const sections = `<S><M ${UNKNOWN_PZN} m="1"/></S>`;
    await importPlan(sections, { edits: { 0: { label: { name: 'Eliquis', strength: '5 mg' } } } });
    profileId = await insertProfile(database, { displayName: 'Mehmet' });

    const [medication] = await importPlan(sections);

    expect(medication).toMatchObject({ name: 'Eliquis', strength: '5 mg' });
  });

  test('asks for the name of a line with neither name nor PZN', async () => {
    const { lines } = await previewPlan('<S><M m="1"/></S>');

    expect(getMissingInput(lines[0])).toBe('name');
  });
});

describe('existing medications', () => {
  test('changes nothing when a plan is imported twice', async () => {
    const sections =
      `<S><M ${RAMIPRIL_5_MG} m="1"/><M ${UNKNOWN_PZN} m="2"/><M ${UNKNOWN_PZN} m="1"/></S>` +
      '<S c="411"><M a="A" t="max. 3"/></S><S c="425"><M a="B" wo="2" m="1"/></S>';
    const medications = await importPlan(sections);

    expect(await importPlan(sections)).toEqual(medications);
  });

  test('merges a duplicate by name and keeps its clock time', async () => {
    await addManualRamipril({ name: 'ramipril 5mg' });

    const medications = await importPlan(`<S><M ${RAMIPRIL_5_MG} m="1"/></S>`);

    expect(medications).toMatchObject([{ pzn: '01983625', slots: [{ time: '07:00' }] }]);
  });

  test('treats a dose that moves to the evening as changed', async () => {
    await addManualRamipril({ strength: '5 mg' });

    const { lines } = await previewPlan(`<S><M ${RAMIPRIL_5_MG} v="1"/></S>`);

    expect(lines[0].match.type).toBe('changed');
  });

  test('removes the schedule of a medication that the plan discontinues', async () => {
    await importPlan(`<S><M ${RAMIPRIL_5_MG} m="1"/></S>`);

    const medications = await importPlan(`<S><M ${RAMIPRIL_5_MG} m="1" i="abgesetzt"/></S>`);

    expect(medications).toMatchObject([{ slots: [], instructions: 'abgesetzt' }]);
  });

  test('removes a daily schedule when the same amounts gain an unknown attribute', async () => {
    await importPlan(`<S><M ${RAMIPRIL_5_MG} m="1"/></S>`);

    const medications = await importPlan(`<S><M ${RAMIPRIL_5_MG} m="1" iv="7"/></S>`);

    expect(medications).toMatchObject([{ frequency: { type: 'unscheduled' } }]);
  });

  test('keeps the schedule that the user entered for an unchanged free-text line', async () => {
    const sections = '<S><M a="A" t="alle drei Tage 1"/></S>';
    const [{ id }] = await importPlan(sections);
    const frequency = { type: 'interval', intervalDays: 3 };
    await reviseMedication(database, id, { frequency, slots: [{ time: '09:00', amount: 1 }] }, NOW);

    expect(await importPlan(sections)).toMatchObject([{ frequency }]);
  });

  test.each(['5 mg', null])(
    'asks before it merges 10 mg into the strength %s',
    async (strength) => {
      await addManualRamipril({ strength });

      const { lines } = await previewPlan(`<S><M ${RAMIPRIL_10_MG} m="1"/></S>`);

      expect(getMissingInput(lines[0])).toBe('decision');
    },
  );

  test.each([
    [true, ['10 mg']],
    [false, ['5 mg', '10 mg']],
  ])('with isReplacing %s, leaves the strengths %j', async (isReplacing, expectedStrengths) => {
    await addManualRamipril({ strength: '5 mg' });

    const medications = await importPlan(`<S><M ${RAMIPRIL_10_MG} m="1"/></S>`, {
      edits: { 0: { isReplacing } },
    });

    expect(medications.map(({ strength }) => strength)).toEqual(expectedStrengths);
  });

  test('lists a medication that is not on the plan', async () => {
    const id = await addManualRamipril();

    const { unlistedMedications } = await previewPlan('<S><M a="Metformin" m="1"/></S>');

    expect(unlistedMedications).toMatchObject([{ id }]);
  });

  test('stops the medications that the user marked', async () => {
    const id = await addManualRamipril();

    const medications = await importPlan('<S><M a="Metformin" m="1"/></S>', {
      medicationIdsToStop: [id],
    });

    expect(medications.map(({ isStopped }) => isStopped)).toEqual([true, false]);
  });
});
