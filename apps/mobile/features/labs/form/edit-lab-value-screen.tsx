import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DeleteButton,
  DiscardGuard,
  ListRow,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { RecordShareSwitch } from '@/features/sharing';

import type { LabValue } from '../lab.types';
import { useDeleteLabValue, useLabValue, useUpdateLabValue } from '../labs.queries';
import { ReadingFields } from './reading-fields';
import { useReadingForm } from './use-reading-form';

function EditLabValueForm({ labValue }: { labValue: LabValue }): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const form = useReadingForm(labValue);
  const update = useUpdateLabValue(labValue.id);
  const deletion = useDeleteLabValue(labValue.id);
  const submitForm = form.handleSubmit((reading) => update.mutate(reading));
  return (
    <Screen
      header={<ScreenHeader title={t('form.editTitle')} backIcon="close" />}
      footer={<Button label={t('common:save')} onPress={submitForm} isLoading={update.isPending} />}
    >
      <ReadingFields form={form} />
      <CardList>
        {labValue.reportId && (
          <ListRow
            icon="document-text"
            title={t('form.openReport')}
            subtitle={labValue.reportTitle}
            onPress={() => router.push(`/reports/${labValue.reportId}`)}
          />
        )}
        <RecordShareSwitch category="labs" recordId={labValue.id} />
      </CardList>
      <DeleteButton
        title={t('deletion.title')}
        message={t('deletion.message')}
        onDelete={deletion.mutate}
      />
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSaved={update.isSuccess || deletion.isSuccess}
      />
    </Screen>
  );
}

export function EditLabValueScreen(): ReactElement {
  const { labValueId } = useLocalSearchParams<{ labValueId: string }>();
  const labValueQuery = useLabValue(labValueId);
  if (!labValueQuery.data) return <MissingRecordScreen query={labValueQuery} />;
  return <EditLabValueForm labValue={labValueQuery.data} />;
}
