import { addDays } from 'date-fns/addDays';

import { findAppointment } from '@/features/appointments';
import { findLabValue } from '@/features/labs';
import { findMedication, listIntakeLogs } from '@/features/medications';
import { findPharmacyItem } from '@/features/pharmacy';
import { listProfiles } from '@/features/profiles';
import { findReport, findResult } from '@/features/reports';
import type { Category, SharedRecord } from '@/features/sharing';
import type { Schemas } from '@/lib/api';
import type { SqlExecutor } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';

/** Members see today and this many days before it. */
export const SHARED_HISTORY_DAY_COUNT = 6;

type ItemContent = Schemas['SharedItemContent'];
type ContentReader = (
  executor: SqlExecutor,
  record: SharedRecord,
  now: Date,
) => Promise<ItemContent | null>;

async function readProfileFields(
  executor: SqlExecutor,
  profileId: string,
): Promise<{ profileId: string; profileName: string }> {
  const profile = (await listProfiles(executor)).find(({ id }) => id === profileId);
  if (!profile) throw new Error(`Profile ${profileId} of a shared record does not exist`);
  return { profileId, profileName: profile.displayName };
}

/** Each payload lists its fields, so that a new private field is never shared by accident. */
const CONTENT_READERS: Record<Category, ContentReader> = {
  async reports(executor, { recordId }) {
    const report = await findReport(executor, recordId);
    const result = await findResult(executor, recordId);
    if (!report || !result) return null;
    return {
      category: 'reports',
      ...(await readProfileFields(executor, report.profileId)),
      payload: { title: report.title ?? result.title, result },
    };
  },
  async meds(executor, { recordId, appliedEventCount }, now) {
    const medication = await findMedication(executor, recordId);
    if (!medication) return null;
    const { profileId, name, form, colorIndex, reason, instructions, revisions } = medication;
    // One more day on each side covers members in other time zones.
    const recentIntakes = await listIntakeLogs(executor, [recordId], {
      startDate: toLocalDate(addDays(now, -SHARED_HISTORY_DAY_COUNT - 1)),
      endDate: toLocalDate(addDays(now, 1)),
    });
    return {
      category: 'meds',
      ...(await readProfileFields(executor, profileId)),
      payload: {
        name,
        form,
        colorIndex,
        reason,
        instructions,
        revisions,
        recentIntakes,
        appliedEventCount,
      },
    };
  },
  async appointments(executor, { recordId }) {
    const appointment = await findAppointment(executor, recordId);
    if (!appointment) return null;
    const { profileId, title, startsAt, durationMin, place } = appointment;
    return {
      category: 'appointments',
      ...(await readProfileFields(executor, profileId)),
      payload: { title, startsAt, durationMin, place },
    };
  },
  async labs(executor, { recordId }) {
    const labValue = await findLabValue(executor, recordId);
    if (!labValue) return null;
    const {
      profileId,
      parameter,
      analyteId,
      valueText,
      value,
      comparator,
      unit,
      refLow,
      refHigh,
      takenAt,
    } = labValue;
    return {
      category: 'labs',
      ...(await readProfileFields(executor, profileId)),
      payload: {
        parameter,
        analyteId,
        valueText,
        value,
        comparator,
        unit,
        refLow,
        refHigh,
        takenAt,
      },
    };
  },
  async pharmacy(executor, { recordId, appliedEventCount }) {
    const item = await findPharmacyItem(executor, recordId);
    if (!item) return null;
    const { name, pzn, quantity, unit, expiry, location } = item;
    return {
      category: 'pharmacy',
      profileId: null,
      profileName: null,
      payload: { name, pzn, quantity, unit, expiry, location, appliedEventCount },
    };
  },
};

/** Returns what the household sees of `record`, or `null` when the record no longer exists. */
export function readItemContent(
  executor: SqlExecutor,
  record: SharedRecord,
  now: Date,
): Promise<ItemContent | null> {
  return CONTENT_READERS[record.category](executor, record, now);
}
