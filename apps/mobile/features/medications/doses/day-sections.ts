import { toLocalDate } from '@/lib/dates';

import type { Dose } from '../medication.types';
import { getDoseInstant, groupDosesByTime, type DoseGroup } from './dose-rules';

/** A list of this length fits on the screen, and stays in time order. */
const MAX_UNSPLIT_DOSE_COUNT = 4;

export interface DaySections {
  currentGroups: DoseGroup[];
  /** Today's fully logged groups that precede a group whose time has come. */
  completedGroups: DoseGroup[];
}

/** Splits sorted `doses`, so that those that need attention are at the top of a long list. */
export function splitDaySections(doses: Dose[], now: Date): DaySections {
  const groups = groupDosesByTime(doses);
  const startedGroups = groups.filter((group) => getDoseInstant(group) <= now);
  const completedGroups = startedGroups
    .slice(0, doses.length > MAX_UNSPLIT_DOSE_COUNT ? -1 : 0)
    .filter(
      (group) => group.localDate === toLocalDate(now) && group.doses.every(({ intake }) => intake),
    );
  return {
    currentGroups: groups.filter((group) => !completedGroups.includes(group)),
    completedGroups,
  };
}
