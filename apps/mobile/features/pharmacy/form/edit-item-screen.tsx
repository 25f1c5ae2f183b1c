import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DeleteButton,
  DiscardGuard,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { RecordShareSwitch } from '@/features/sharing';

import { useDeletePharmacyItem, usePharmacyItem, useUpdatePharmacyItem } from '../pharmacy.queries';
import type { PharmacyItem } from '../pharmacy.types';
import { ItemFields } from './item-fields';
import { useItemForm } from './use-item-form';

function EditItemForm({ item }: { item: PharmacyItem }): ReactElement {
  const { t } = useTranslation(['pharmacy', 'common']);
  const form = useItemForm(item);
  const { isDirty, dirtyFields } = form.formState;
  const update = useUpdatePharmacyItem(item.id);
  const deletion = useDeletePharmacyItem(item.id);
  const submitForm = form.handleSubmit(({ quantity, ...changes }) =>
    update.mutate(dirtyFields.quantity ? { ...changes, quantity } : changes),
  );
  return (
    <Screen
      header={<ScreenHeader title={item.name} backIcon="close" />}
      footer={<Button label={t('common:save')} onPress={submitForm} isLoading={update.isPending} />}
    >
      <ItemFields form={form} />
      <CardList>
        <RecordShareSwitch category="pharmacy" recordId={item.id} />
      </CardList>
      <DeleteButton
        title={t('deletion.title')}
        message={t('deletion.message', { name: item.name })}
        onDelete={deletion.mutate}
      />
      <DiscardGuard hasChanges={isDirty} isSaved={update.isSuccess || deletion.isSuccess} />
    </Screen>
  );
}

export function EditPharmacyItemScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const itemQuery = usePharmacyItem(itemId);
  if (!itemQuery.data) return <MissingRecordScreen query={itemQuery} />;
  return <EditItemForm item={itemQuery.data} />;
}
