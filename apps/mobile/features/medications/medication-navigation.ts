import { router } from 'expo-router';
import { create } from 'zustand';

export type MedsSection = 'doses' | 'medications';

interface MedsTabState {
  section: MedsSection;
  selection: { localDate: string; selectedOn: string } | null;
}

export const useMedsTab = create<MedsTabState>(() => ({ section: 'doses', selection: null }));

/** A selection expires at midnight, so that the tab opens on today's doses each day. */
export function useSelectedDate(today: string): string {
  return useMedsTab(({ selection }) =>
    selection?.selectedOn === today ? selection.localDate : today,
  );
}

export function selectDoseDate(localDate: string, today: string): void {
  useMedsTab.setState({ section: 'doses', selection: { localDate, selectedOn: today } });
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
