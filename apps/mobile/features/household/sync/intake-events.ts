import type { IntakeLog } from '@/features/medications';
import type { Schemas } from '@/lib/api';
import { i18n } from '@/lib/i18n';

type IntakeEvent = Extract<Schemas['ItemEvent'], { type: 'intake' }>;

export function toIntakeLog(medicationId: string, event: IntakeEvent): IntakeLog {
  const { localDate, slotId, time, amount, unit, strength, isExtra, state, loggedAt, authorName } =
    event;
  const loggedByName = authorName ?? i18n.t('shared.formerMember', { ns: 'household' });
  return {
    medicationId,
    localDate,
    slotId,
    time,
    amount,
    unit,
    strength,
    isExtra,
    state,
    loggedAt,
    loggedByName,
  };
}

/** A dose counts once: the first log stands, except that a taken dose replaces a skipped one. */
export function isLogSuperseding(log: IntakeLog, existingLogs: IntakeLog[]): boolean {
  return existingLogs
    .filter(({ localDate, slotId }) => localDate === log.localDate && slotId === log.slotId)
    .every(({ state }) => state === 'skipped' && log.state === 'taken');
}
