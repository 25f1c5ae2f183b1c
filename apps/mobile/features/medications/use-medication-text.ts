import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/lib/i18n';

import { createMedicationText, type MedicationText } from './medication-text';

export function useMedicationText(): MedicationText {
  const { t } = useTranslation('medications');
  const formatter = useFormatter();
  return useMemo(() => createMedicationText(t, formatter), [t, formatter]);
}
