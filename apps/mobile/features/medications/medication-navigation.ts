import { router } from 'expo-router';
import { create } from 'zustand';

export type MedsSection = 'doses' | 'medications';

interface MedsTabState {
  section: MedsSection;
  /** `null` follows today's date. */
  selectedDate: string | null;
}

export const useMedsTab = create<MedsTabState>(() => ({ section: 'doses', selectedDate: null }));

export function selectDoseDate(localDate: string, today: string): void {
  useMedsTab.setState({ section: 'doses', selectedDate: localDate === today ? null : localDate });
}

/** Opens the Meds tab, from any screen, on the active profile's doses of `localDate`. */
export function openDoses(localDate: string, today: string): void {
  selectDoseDate(localDate, today);
  if (router.canDismiss()) router.dismissTo('/meds');
  else router.navigate('/meds');
}

export function openMedication(medicationId: string): void {
  router.push(`/medications/${medicationId}`);
}

export function openMedicationEditor(medicationId: string): void {
  router.push(`/medications/${medicationId}/edit`);
}
