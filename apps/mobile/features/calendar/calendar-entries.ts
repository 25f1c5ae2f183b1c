import type { Appointment } from '@/features/appointments';
import type { Dose } from '@/features/medications';
import { toClockTime, toLocalDate } from '@/lib/dates';

interface BaseEntry {
  key: string;
  profileId: string;
  localDate: string;
  time: string;
}

export interface AppointmentEntry extends BaseEntry {
  type: 'appointment';
  appointment: Appointment;
}

export interface DoseEntry extends BaseEntry {
  type: 'doses';
  /** Equals `time` unless the entry holds a whole day. */
  endTime: string;
  doses: Dose[];
}

export type CalendarEntry = AppointmentEntry | DoseEntry;

export function getAppointmentDate({ startsAt }: Appointment): string {
  return toLocalDate(new Date(startsAt));
}

function toAppointmentEntry(appointment: Appointment): AppointmentEntry {
  return {
    type: 'appointment',
    key: appointment.id,
    profileId: appointment.profileId,
    localDate: getAppointmentDate(appointment),
    time: toClockTime(new Date(appointment.startsAt)),
    appointment,
  };
}

function groupDoses(doses: Dose[], detailedDate: string): DoseEntry[] {
  const entries = new Map<string, DoseEntry>();
  for (const dose of doses) {
    const { localDate, time } = dose;
    const { profileId } = dose.medication;
    const key = `${profileId}/${localDate}/${localDate === detailedDate ? time : ''}`;
    const entry = entries.get(key) ?? {
      type: 'doses',
      key,
      profileId,
      localDate,
      time,
      endTime: time,
      doses: [],
    };
    entry.doses.push(dose);
    entry.endTime = time;
    entries.set(key, entry);
  }
  return [...entries.values()];
}

function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  const firstStart = first.localDate + first.time;
  const secondStart = second.localDate + second.time;
  return Number(firstStart > secondStart) - Number(firstStart < secondStart);
}

/**
 * Merges appointments and doses in time order. A profile's doses form one entry per time on
 * `detailedDate`, and one per day otherwise. Each profile's `doses` must be in time order.
 */
export function listEntries(
  appointments: Appointment[],
  doses: Dose[],
  detailedDate: string,
): CalendarEntry[] {
  return [...appointments.map(toAppointmentEntry), ...groupDoses(doses, detailedDate)].sort(
    compareEntries,
  );
}

export function groupEntriesByDate(entries: CalendarEntry[]): Map<string, CalendarEntry[]> {
  const entriesByDate = new Map<string, CalendarEntry[]>();
  for (const entry of entries) {
    entriesByDate.set(entry.localDate, [...(entriesByDate.get(entry.localDate) ?? []), entry]);
  }
  return entriesByDate;
}
