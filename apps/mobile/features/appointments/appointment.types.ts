export interface AppointmentInput {
  profileId: string;
  title: string;
  /** ISO 8601 instant in UTC. */
  startsAt: string;
  durationMin: number;
  place: string | null;
  /** How long before `startsAt` the reminder fires; `null` for no reminder. */
  remindMin: number | null;
}

export interface Appointment extends AppointmentInput {
  id: string;
}

export interface EditableAppointment extends Appointment {
  isShared: boolean;
}

/** Another household member's appointment. It is read-only, and `id` is the shared item's id. */
export interface SharedAppointment extends Appointment {
  profileName: string | null;
  ownerName: string;
}
