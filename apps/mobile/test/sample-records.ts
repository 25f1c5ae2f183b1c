import { createTranslationResult } from './translation-result';

const CREATED_AT = '2027-01-08T09:00:00.000Z';

export async function insertRecord(executor, tableName, record) {
  await executor.run(
    `INSERT INTO ${tableName} (${Object.keys(record)}) VALUES (${Object.keys(record).map(() => '?')})`,
    Object.values(record),
  );
}

export function createProfileRecord(overrides = {}) {
  return { id: 'anna', display_name: 'Anna', color_index: 0, created_at: CREATED_AT, ...overrides };
}

export function createReportRecord(overrides = {}) {
  return {
    id: 'letter',
    profile_id: 'anna',
    translation_id: 'job',
    source_lang: 'de',
    target_lang: 'en',
    status: 'done',
    title: 'Discharge letter',
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function createIntakeRecord(overrides = {}) {
  return {
    medication_id: 'ramipril',
    local_date: '2027-01-09',
    slot_id: 'morning',
    time: '08:00',
    amount: 1 / 3,
    unit: 'tablet',
    is_extra: 0,
    state: 'taken',
    logged_at: CREATED_AT,
    ...overrides,
  };
}

/** At least one record in every table that holds the user's data. */
export async function insertSampleHousehold(database) {
  const recordsByTable = {
    stored_values: [{ key: 'consent-version', json: '1' }],
    profiles: [
      createProfileRecord({ birth_year: 1951, allergies: 'Penicillin' }),
      createProfileRecord({
        id: 'leyla',
        display_name: 'ليلى',
        notes: `'); DROP TABLE profiles; -- "[{\\`,
      }),
    ],
    folders: [{ id: 'cardiology', profile_id: 'anna', name: 'Cardiology', sort_index: 0 }],
    reports: [
      createReportRecord({ folder_id: 'cardiology', title: 'Heart', note: 'Ask about 💊' }),
    ],
    report_results: [{ report_id: 'letter', json: JSON.stringify(createTranslationResult()) }],
    report_search_texts: [
      { report_id: 'letter', user_text: 'heart ask about', result_text: 'atrial' },
    ],
    report_files: [
      {
        report_id: 'letter',
        file_index: 0,
        media_type: 'image/jpeg',
        bytes: Uint8Array.of(255, 216, 0),
      },
      {
        report_id: 'letter',
        file_index: 1,
        media_type: 'application/pdf',
        bytes: Uint8Array.of(37, 80),
      },
    ],
    medications: [
      {
        id: 'ramipril',
        profile_id: 'anna',
        name: 'Ramipril',
        form: 'tablet',
        color_index: 0,
        is_reminder_enabled: 1,
        source: 'manual',
        created_at: CREATED_AT,
      },
    ],
    medication_revisions: [
      {
        id: 'revision',
        medication_id: 'ramipril',
        revision_index: 0,
        valid_from: '2027-01-08T00:00',
        frequency_json: '{}',
        slots_json: '[]',
        start_date: '2027-01-08',
        is_stopped: 0,
      },
    ],
    pharmacy_items: [
      { id: 'box', name: 'Ramipril', quantity: 20, unit: 'tablet', medication_id: 'ramipril' },
    ],
    intake_logs: [createIntakeRecord()],
    pzn_names: [{ pzn: '01234562', name: 'Ramipril' }],
    lab_values: [
      {
        id: 'glucose',
        profile_id: 'anna',
        report_id: 'letter',
        report_row_index: 0,
        series_key: 'glucose',
        parameter: 'Glukose',
        value_text: '7,2',
        value: 7.2,
        taken_at: '2027-01-07',
      },
    ],
    appointments: [
      {
        id: 'checkup',
        profile_id: 'anna',
        title: 'Check-up',
        starts_at: CREATED_AT,
        duration_min: 30,
      },
    ],
    questions: [
      {
        id: 'question',
        profile_id: 'anna',
        report_id: 'letter',
        appointment_id: 'checkup',
        text: 'Why?',
        created_at: CREATED_AT,
      },
    ],
    shared_records: [
      { record_id: 'checkup', item_id: 'item', category: 'appointments', version: 2 },
    ],
  };
  for (const [tableName, records] of Object.entries(recordsByTable)) {
    for (const record of records) await insertRecord(database, tableName, record);
  }
}
