import { DOSAGE_FORMS, type IntakeLog, type Medication } from '@/features/medications';
import { listPendingEvents, type SharedItem } from '@/features/sharing';

import { isLogSuperseding, toIntakeLog } from '../sync/intake-events';

/** The medication's id is the item's. Returns `null` for an item without a schedule. */
export function toMedication({ id, profileId, payload }: SharedItem<'meds'>): Medication | null {
  const {
    name,
    form,
    colorIndex = 0,
    reason = null,
    instructions = null,
    revisions = [],
  } = payload;
  const latestRevision = revisions.at(-1);
  if (!latestRevision) return null;
  return {
    ...latestRevision,
    id,
    profileId,
    name,
    form: DOSAGE_FORMS.find((knownForm) => knownForm === form) ?? 'other',
    colorIndex,
    reason,
    instructions,
    revisions,
    pzn: null,
    source: 'manual',
    isReminderEnabled: false,
  };
}

/** The owner's logs, and the members' logs that the owner's phone has not stored yet. */
export function listSharedLogs(item: SharedItem<'meds'>): IntakeLog[] {
  let logs: IntakeLog[] = (item.payload.recentIntakes ?? []).map((intake) => ({
    ...intake,
    medicationId: item.id,
    loggedByName: intake.loggedByName ?? item.ownerName,
  }));
  for (const event of listPendingEvents(item)) {
    if (event.type !== 'intake') continue;
    const log = toIntakeLog(item.id, event);
    if (!isLogSuperseding(log, logs)) continue;
    logs = [
      ...logs.filter(
        ({ localDate, slotId }) => localDate !== log.localDate || slotId !== log.slotId,
      ),
      log,
    ];
  }
  return logs;
}
