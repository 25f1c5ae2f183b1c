import type { Schedule } from '@/features/medications';
import { normalizeForSearch } from '@/lib/text-normalization';

import type { StockEntry } from './pharmacy.types';

const WEEK_DAY_COUNT = 7;
/** Absorbs the floating-point error of thirds before rounding down. */
const TOLERANCE = 1e-6;

export interface LocationGroup {
  location: string | null;
  entries: StockEntry[];
}

function getDoseDayRatio({ frequency }: Pick<Schedule, 'frequency'>): number {
  if (frequency.type === 'weekdays') return frequency.weekdays.length / WEEK_DAY_COUNT;
  if (frequency.type === 'interval') return 1 / frequency.intervalDays;
  return frequency.type === 'daily' ? 1 : 0;
}

/** The full days that `quantity` lasts; `null` for a medication without a fixed schedule. */
export function getSupplyDayCount(
  quantity: number,
  schedule: Pick<Schedule, 'frequency' | 'slots'>,
): number | null {
  const doseDayAmount = schedule.slots.reduce((sum, { amount }) => sum + amount, 0);
  const dailyAmount = doseDayAmount * getDoseDayRatio(schedule);
  return dailyAmount > 0 ? Math.floor(quantity / dailyAmount + TOLERANCE) : null;
}

export function matchesSearch({ name, location, pzn }: StockEntry, searchText: string): boolean {
  const text = normalizeForSearch([name, location, pzn].join(' '));
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** Sorts groups and their entries by name, and puts entries without a location last. */
export function groupByLocation(entries: StockEntry[]): LocationGroup[] {
  const groupsByKey = new Map<string, LocationGroup>();
  for (const entry of [...entries].sort((first, second) => first.name.localeCompare(second.name))) {
    const key = normalizeForSearch(entry.location ?? '');
    const group = groupsByKey.get(key) ?? { location: entry.location, entries: [] };
    group.entries.push(entry);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey]
    .sort(
      ([first], [second]) =>
        Number(first === '') - Number(second === '') || first.localeCompare(second),
    )
    .map(([, group]) => group);
}
