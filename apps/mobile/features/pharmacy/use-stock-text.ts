import { useTranslation } from 'react-i18next';

import { useMedicationText, type MedicationText } from '@/features/medications';
import { isolateLeftToRight } from '@/lib/i18n';

type StockText = Pick<MedicationText, 'formatAmount' | 'formatUnit'>;

/** The texts of dose units, and of `pack`, which only stock has. */
export function useStockText(): StockText {
  const { t } = useTranslation('pharmacy');
  const text = useMedicationText();
  return {
    formatAmount: (quantity, unit) =>
      unit === 'pack'
        ? t('pack', {
            amount: isolateLeftToRight(text.formatQuantity(quantity, unit)),
            count: Math.ceil(quantity),
          })
        : text.formatAmount(quantity, unit),
    formatUnit: (unit) =>
      unit === 'pack' ? t('pack', { amount: '', count: 1 }).trim() : text.formatUnit(unit),
  };
}
