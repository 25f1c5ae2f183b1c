import type { MedicationPlan } from './plan.types';

/** Returns the pages in order. A page of another plan replaces all of `pages`. */
export function addPlanPage(pages: MedicationPlan[], page: MedicationPlan): MedicationPlan[] {
  const otherPages = pages.filter(
    ({ instanceId, patientName, pageNumber }) =>
      instanceId === page.instanceId &&
      patientName === page.patientName &&
      pageNumber !== page.pageNumber,
  );
  return [...otherPages, page].sort((first, second) => first.pageNumber - second.pageNumber);
}

export function listMissingPageNumbers(pages: MedicationPlan[]): number[] {
  return Array.from({ length: pages[0]?.pageCount ?? 0 }, (_, index) => index + 1).filter(
    (pageNumber) => !pages.some((page) => page.pageNumber === pageNumber),
  );
}
