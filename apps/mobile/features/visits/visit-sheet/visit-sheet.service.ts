import type { Appointment } from '@/features/appointments';
import { listLatestLabValues, type LabValue } from '@/features/labs';
import { isMedicationCurrent, listMedications, type Medication } from '@/features/medications';
import type { Profile } from '@/features/profiles';
import type { SqlExecutor } from '@/lib/database';

import { listQuestions } from '../questions.repository';

export interface VisitSheet {
  profile: Profile;
  appointment: Appointment | null;
  /** `yyyy-MM-dd`. */
  today: string;
  questions: string[];
  medications: Medication[];
  /** The latest value of each series, newest first. */
  labValues: LabValue[];
}

/** Takes the open questions of `appointment` or, without one, all open questions. */
export async function loadVisitSheet(
  executor: SqlExecutor,
  profile: Profile,
  appointment: Appointment | null,
  today: string,
): Promise<VisitSheet> {
  const questions = await listQuestions(executor, profile.id);
  const medications = await listMedications(executor, profile.id);
  return {
    profile,
    appointment,
    today,
    questions: questions
      .filter(
        ({ isAsked, appointmentId }) =>
          !isAsked && (!appointment || appointmentId === appointment.id),
      )
      .map(({ text }) => text),
    medications: medications.filter((medication) => isMedicationCurrent(medication, today)),
    labValues: await listLatestLabValues(executor, profile.id),
  };
}
