import type { UseQueryResult } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import { listSharedRecords, setRecordShared, useSharedItems } from '@/features/sharing';
import { toLocalDate } from '@/lib/dates';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import type { Appointment, EditableAppointment, SharedAppointment } from './appointment.types';
import {
  deleteAppointment,
  findAppointment,
  listAppointments,
  saveAppointment,
} from './appointments.repository';

export function useAppointment(appointmentId: string): UseQueryResult<EditableAppointment | null> {
  return useLocalQuery(['appointment', appointmentId], async (database) => {
    const appointment = await findAppointment(database, appointmentId);
    const records = await listSharedRecords(database);
    const isShared = records.some(({ recordId }) => recordId === appointmentId);
    return appointment && { ...appointment, isShared };
  });
}

/** A profile's appointments from the start of today, earliest first. */
export function useUpcomingAppointments(profileId: string): UseQueryResult<Appointment[]> {
  const today = toLocalDate(new Date());
  return useLocalQuery(['upcoming-appointments', profileId, today], (database) =>
    listAppointments(database, [profileId], parseISO(today)),
  );
}

export function useSharedAppointments(): SharedAppointment[] {
  const items = useSharedItems('appointments');
  return useMemo(
    () =>
      items.map(({ id, profileId, profileName, ownerName, payload }) => ({
        id,
        profileId: profileId ?? '',
        profileName,
        ownerName,
        title: payload.title,
        startsAt: new Date(payload.startsAt).toISOString(),
        durationMin: payload.durationMin,
        place: payload.place ?? null,
        remindMin: null,
      })),
    [items],
  );
}

export function useSaveAppointment(): Mutation<void, EditableAppointment> {
  return useAppMutation(({ database }, { isShared, ...appointment }) =>
    database.runTransaction(async (transaction) => {
      await saveAppointment(transaction, appointment);
      await setRecordShared(transaction, 'appointments', appointment.id, isShared);
    }),
  );
}

export function useDeleteAppointment(appointmentId: string): Mutation<void> {
  return useAppMutation(({ database }) => deleteAppointment(database, appointmentId));
}
