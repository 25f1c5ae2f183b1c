import {
  createMedicationText,
  getDoseInstant,
  getMedicationTitle,
  groupDosesByTime,
  joinTexts,
  listDoses,
  listMedicationDoses,
  listMedications,
  logDose,
  serializeDoseKey,
  shiftDate,
  type Dose,
  type DoseGroup,
  type IntakeState,
} from '@/features/medications';
import { listProfiles, type Profile } from '@/features/profiles';
import { listSharedRecords } from '@/features/sharing';
import type { Database, SqlExecutor } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import type { NotificationCategory } from '@/lib/device';
import { createFormatter, getLanguage, i18n } from '@/lib/i18n';
import { usePreferences } from '@/store/preferences';

import { findDistantDoseDate } from './distant-doses';
import { HORIZON_DAYS } from './plan-reminders';
import type { DoseReminderSubject, ReminderCandidate } from './reminder.types';

const DOSE_CATEGORY_ID = 'dose';
/** Reaches past the horizon, so that the plan can tell that later reminders exist. */
const CANDIDATE_DAY_COUNT = HORIZON_DAYS + 7;

export function getDoseCategory(): NotificationCategory {
  return {
    id: DOSE_CATEGORY_ID,
    actions: [
      { id: 'taken', title: i18n.t('medications:states.taken') },
      { id: 'skipped', title: i18n.t('medications:dose.skip') },
      { id: 'snooze', title: i18n.t('reminders:snooze') },
    ],
  };
}

function hasReminder({ isExtra, medication }: Dose): boolean {
  return !isExtra && medication.isReminderEnabled;
}

function getDoseVersion({ slotId, medication }: Dose): string {
  return `${slotId}/${medication.revisions.length}`;
}

type DoseDescriber = (doses: Dose[]) => string;

/** Formats each distinct dose once, since number formatting is slow on Hermes. */
function createDoseDescriber(): DoseDescriber {
  if (!usePreferences.getState().areMedicationNamesInReminders) {
    const body = i18n.t('reminders:dose.body');
    return () => body;
  }
  const { formatAmount } = createMedicationText(
    i18n.getFixedT(null, 'medications'),
    createFormatter(getLanguage()),
  );
  const linesByKey = new Map<string, string>();
  function describeDose({ slotId, medication, strength, amount, unit }: Dose): string {
    const key = [slotId, strength, amount, unit].join('/');
    const line =
      linesByKey.get(key) ??
      joinTexts(getMedicationTitle(medication.name, strength), formatAmount(amount, unit));
    linesByKey.set(key, line);
    return line;
  }
  return (doses) => doses.map(describeDose).join('\n');
}

function toCandidate(
  profile: Profile,
  group: DoseGroup,
  describeDoses: DoseDescriber,
  sharedRecordIds: Set<string>,
): ReminderCandidate {
  const { localDate, time } = group;
  const unloggedDoses = group.doses.filter(({ intake }) => !intake);
  const isShared = unloggedDoses.some(({ medicationId }) => sharedRecordIds.has(medicationId));
  const description = describeDoses(unloggedDoses);
  return {
    id: `dose_${profile.id}_${localDate}_${time}`,
    fireAt: getDoseInstant(group).getTime(),
    title: joinTexts(profile.displayName, time),
    body: isShared ? `${i18n.t('reminders:dose.shared')}\n${description}` : description,
    categoryId: DOSE_CATEGORY_ID,
    subject: {
      type: 'dose',
      profileId: profile.id,
      localDate,
      time,
      doseVersions: unloggedDoses.map(getDoseVersion),
    },
    isResolved: unloggedDoses.length === 0,
  };
}

/** One candidate per profile and time. Starts yesterday, whose reminders can still be snoozed. */
export async function listDoseCandidates(
  executor: SqlExecutor,
  now: Date,
): Promise<ReminderCandidate[]> {
  const today = toLocalDate(now);
  const range = { startDate: shiftDate(today, -1), endDate: shiftDate(today, CANDIDATE_DAY_COUNT) };
  const describeDoses = createDoseDescriber();
  const sharedRecordIds = new Set(
    (await listSharedRecords(executor)).map(({ recordId }) => recordId),
  );
  const candidates: ReminderCandidate[] = [];
  for (const profile of await listProfiles(executor)) {
    const medications = await listMedications(executor, profile.id);
    const distantDates = new Set(
      medications.flatMap((medication) => findDistantDoseDate(medication, today) ?? []),
    );
    const doses = await listMedicationDoses(executor, medications, range);
    for (const date of [...distantDates].filter((date) => date > range.endDate)) {
      doses.push(
        ...(await listMedicationDoses(executor, medications, { startDate: date, endDate: date })),
      );
    }
    for (const group of groupDosesByTime(doses.filter(hasReminder))) {
      candidates.push({
        ...toCandidate(profile, group, describeDoses, sharedRecordIds),
        isKeptBeyondHorizon: distantDates.has(group.localDate),
      });
    }
  }
  return candidates;
}

/** A taken dose replaces a member's skipped one, as it does in the household sync. */
function isLoggable({ intake }: Dose, state: IntakeState): boolean {
  return (
    !intake || (state === 'taken' && intake.state === 'skipped' && intake.loggedByName !== null)
  );
}

/**
 * Logs the doses that a notification named and that have no log yet, and returns them.
 * `memberDoseKeys` are doses whose log by a household member has not reached this phone yet.
 * Logs nothing and returns `null` if the doses of that time have changed since it was scheduled.
 */
export function logReminderDoses(
  database: Database,
  { profileId, localDate, time, doseVersions }: DoseReminderSubject,
  state: IntakeState,
  now: Date,
  memberDoseKeys: string[] = [],
): Promise<Dose[] | null> {
  return database.runTransaction(async (transaction) => {
    const range = { startDate: localDate, endDate: localDate };
    const doses = (await listDoses(transaction, profileId, range)).filter(
      (dose) => dose.time === time && hasReminder(dose),
    );
    const unloggedDoses = doses.filter(
      (dose) => isLoggable(dose, state) && !memberDoseKeys.includes(serializeDoseKey(dose)),
    );
    const isUnchanged =
      doseVersions.every((version) => doses.map(getDoseVersion).includes(version)) &&
      unloggedDoses.every((dose) => doseVersions.includes(getDoseVersion(dose)));
    if (!isUnchanged) return null;

    for (const dose of unloggedDoses) {
      await logDose(transaction, dose, { state, loggedAt: now.toISOString(), loggedByName: null });
    }
    return unloggedDoses;
  });
}
