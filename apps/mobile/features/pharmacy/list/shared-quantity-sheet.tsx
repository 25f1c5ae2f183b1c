import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Sheet } from '@/components/ui';
import { ConsentSheet, useHasConsent } from '@/features/account';
import { useMedicationText } from '@/features/medications';
import { useAppendItemEvent } from '@/features/sharing';

import { QuantityField, useQuantitySchema } from '../form/quantity-field';
import type { StockEntry } from '../pharmacy.types';
import { useStockText } from '../use-stock-text';

interface SharedQuantitySheetProps {
  entry: StockEntry;
  onClose: () => void;
}

/** Changes the stock of another member's item by a delta, so that concurrent changes add up. */
export function SharedQuantitySheet({ entry, onClose }: SharedQuantitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useMedicationText();
  const { formatAmount } = useStockText();
  const hasConsent = useHasConsent();
  const appendEvent = useAppendItemEvent();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ quantity: useQuantitySchema() })),
    defaultValues: { quantity: formatQuantity(entry.quantity, entry.unit) },
  });
  const submitForm = handleSubmit(({ quantity }) => {
    const event = { type: 'stock_change', quantityDelta: quantity - entry.quantity } as const;
    if (event.quantityDelta === 0) onClose();
    else appendEvent.mutate({ itemId: entry.id, event }, { onSuccess: onClose });
  });
  if (!hasConsent) return <ConsentSheet onClose={onClose} />;
  return (
    <Sheet
      title={entry.name}
      overline={formatAmount(entry.quantity, entry.unit)}
      onClose={onClose}
      footer={<Button label={t('save')} onPress={submitForm} isLoading={appendEvent.isPending} />}
    >
      <QuantityField control={control} name="quantity" unit={entry.unit} />
    </Sheet>
  );
}
