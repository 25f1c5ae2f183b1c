import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';

import { saveAppointment } from '@/features/appointments/appointments.repository';
import { findAnalyteId } from '@/features/labs/analytes/analyte-lookup';
import { insertLabValue } from '@/features/labs/labs.repository';
import { insertPharmacyItem } from '@/features/pharmacy/pharmacy.repository';
import { insertQuestion } from '@/features/visits/questions.repository';
import type { SqlExecutor } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

const SAMPLING_DAYS_AGO = [21, 146, 277, 364];

/** `values` are newest first, one for each of `SAMPLING_DAYS_AGO`. */
const LAB_SERIES = [
  { parameter: 'Glukose', unit: 'mg/dl', refLow: 70, refHigh: 100, values: [130, 92, 95, 88] },
  { parameter: 'Ferritin', unit: 'µg/l', refLow: 15, refHigh: 150, values: [11, 24] },
  { parameter: 'Hämoglobin', unit: 'g/dl', refLow: 12, refHigh: 16, values: [13.4, 13.9, 14.1] },
  { parameter: 'Kreatinin', unit: 'mg/dl', refLow: 0.5, refHigh: 0.9, values: [0.8, 0.7] },
  { parameter: 'TSH', unit: 'mU/l', refLow: 0.4, refHigh: 4, values: [1.9] },
  { parameter: 'Cholesterin', unit: 'mg/dl', refLow: null, refHigh: 200, values: [186, 231] },
];

export async function insertLabHistory(
  transaction: SqlExecutor,
  profileId: string,
  now: Date,
): Promise<void> {
  for (const { values, ...series } of LAB_SERIES) {
    for (const [valueIndex, value] of values.entries()) {
      await insertLabValue(transaction, {
        ...series,
        profileId,
        analyteId: findAnalyteId(series.parameter, 'de'),
        value,
        valueText: String(value),
        comparator: null,
        takenAt: toLocalDate(subDays(now, SAMPLING_DAYS_AGO[valueIndex] ?? 0)),
      });
    }
  }
}

export interface DemoAppointment {
  title: string;
  place: string;
  daysAhead: number;
  time: string;
  /** Each term becomes a question for the doctor. */
  terms?: string[];
}

export async function insertAppointment(
  transaction: SqlExecutor,
  profileId: string,
  { title, place, daysAhead, time, terms = [] }: DemoAppointment,
  now: Date,
): Promise<void> {
  const id = randomUUID();
  const startsAt = new Date(`${toLocalDate(addDays(now, daysAhead))}T${time}`).toISOString();
  await saveAppointment(transaction, {
    id,
    profileId,
    title,
    place,
    startsAt,
    durationMin: 30,
    remindMin: 60,
  });
  for (const term of terms) {
    const text = i18n.t('visits:questions.aboutTerm', { term });
    await insertQuestion(transaction, { profileId, reportId: null, appointmentId: id, text });
  }
}

const STOCK = [
  { name: 'Ramipril 5 mg', quantity: 42, unit: 'tablet', monthsLeft: 16, location: 'Küche' },
  {
    name: 'Ibuprofen 400 mg',
    quantity: 14,
    unit: 'tablet',
    monthsLeft: -2,
    location: 'Badezimmer',
  },
  { name: 'Xylometazolin 0,1 %', quantity: 10, unit: 'ml', monthsLeft: 0, location: 'Badezimmer' },
  {
    name: 'Paracetamol 500 mg',
    quantity: 0,
    unit: 'tablet',
    monthsLeft: 9,
    location: 'Badezimmer',
  },
];

/** Links the first item to `medicationId`. */
export async function insertStock(
  transaction: SqlExecutor,
  medicationId: string | null,
  now: Date,
): Promise<void> {
  for (const [itemIndex, { monthsLeft, ...item }] of STOCK.entries()) {
    await insertPharmacyItem(transaction, {
      ...item,
      pzn: null,
      expiry: toLocalDate(endOfMonth(addMonths(now, monthsLeft))),
      medicationId: itemIndex === 0 ? medicationId : null,
    });
  }
}
