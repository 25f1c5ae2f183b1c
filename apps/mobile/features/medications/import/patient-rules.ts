import type { Profile } from '@/features/profiles';
import type { MedicationPlan } from '@/features/scanning';
import { normalizeForSearch } from '@/lib/text-normalization';

function splitWords(name: string): string[] {
  return normalizeForSearch(name)
    .split(/[\s.-]+/)
    .filter(Boolean);
}

/**
 * Relatives share a family name, so the profile must contain the patient's first given name.
 * A profile's birth year must match too.
 */
export function isPlanForProfile(
  { patientName, patientBirthYear }: Pick<MedicationPlan, 'patientName' | 'patientBirthYear'>,
  { displayName, birthYear }: Pick<Profile, 'displayName' | 'birthYear'>,
): boolean {
  if (patientBirthYear !== null && birthYear !== null && patientBirthYear !== birthYear)
    return false;
  const [givenName] = splitWords(patientName ?? '');
  return givenName === undefined || splitWords(displayName).includes(givenName);
}
