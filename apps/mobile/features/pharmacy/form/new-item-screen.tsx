import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, DiscardGuard, Screen, ScreenHeader } from '@/components/ui';
import { PackageScanner, type ScannedPackage } from '@/features/scanning';
import { ShareSwitch } from '@/features/sharing';

import { useCreatePharmacyItem } from '../pharmacy.queries';
import type { PharmacyItemInput } from '../pharmacy.types';
import { ItemFields } from './item-fields';
import { useItemForm } from './use-item-form';

interface NewItemFormProps {
  initial: Partial<PharmacyItemInput>;
  isLabelFromTable?: boolean;
}

function NewItemForm({ initial, isLabelFromTable }: NewItemFormProps): ReactElement {
  const { t } = useTranslation(['pharmacy', 'common']);
  const form = useItemForm(initial);
  const [isShared, setIsShared] = useState(false);
  const creation = useCreatePharmacyItem();
  const submitForm = form.handleSubmit((item) => creation.mutate({ item, isShared }));
  return (
    <Screen
      header={<ScreenHeader title={t('form.addTitle')} backIcon="close" />}
      footer={
        <Button label={t('common:save')} onPress={submitForm} isLoading={creation.isPending} />
      }
    >
      <ItemFields form={form} isLabelFromTable={isLabelFromTable} />
      <CardList>
        <ShareSwitch category="pharmacy" value={isShared} onChange={setIsShared} />
      </CardList>
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={creation.isSuccess} />
    </Screen>
  );
}

export function NewPharmacyItemScreen(): ReactElement {
  return <NewItemForm initial={{}} />;
}

/** The package scanner, then the form with what it read. */
export function ScanPharmacyItemScreen(): ReactElement {
  const [scannedPackage, setScannedPackage] = useState<ScannedPackage | null>(null);
  if (!scannedPackage) return <PackageScanner onScan={setScannedPackage} />;
  const { name, strength, pzn, expiryDate, isLabelFromTable } = scannedPackage;
  return (
    <NewItemForm
      initial={{ name: [name, strength].filter(Boolean).join(' '), pzn, expiry: expiryDate }}
      isLabelFromTable={isLabelFromTable}
    />
  );
}
