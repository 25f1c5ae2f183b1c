import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DiscardGuard,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
} from '@/components/ui';

import type { Medication } from '../medication.types';
import { useMedication, useReviseMedication } from '../medications.queries';
import { useMedicationText } from '../use-medication-text';
import { AppearanceFields } from './appearance-fields';
import { getRevisedPzn } from '../schedule/schedule-rules';
import { DetailFields } from './detail-fields';
import { DoseFields } from './dose-fields';
import { FrequencyFields } from './frequency-fields';
import { toFormValues } from './medication-schema';
import { NameFields } from './name-fields';
import { useMedicationForm } from './use-medication-form';

function EditMedicationForm({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const form = useMedicationForm(toFormValues(medication, useMedicationText()));
  const reviseMedication = useReviseMedication(medication.id);
  const submitForm = form.handleSubmit(
    (input) => reviseMedication.mutate({ ...input, pzn: getRevisedPzn(medication, input) }),
    () => showToast({ text: t('errors.form'), isError: true }),
  );
  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} backIcon="close" />}
      footer={
        <Button
          label={t('common:save')}
          onPress={submitForm}
          isLoading={reviseMedication.isPending}
        />
      }
    >
      <Banner text={t('edit.notice')} />
      <NameFields form={form} />
      <SectionHeader title={t('questions.frequency')} />
      <FrequencyFields form={form} />
      <SectionHeader title={t('questions.dose')} />
      <DoseFields form={form} />
      <DetailFields form={form} />
      <SectionHeader title={t('questions.form')} />
      <AppearanceFields form={form} />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={reviseMedication.isSuccess} />
    </Screen>
  );
}

export function EditMedicationScreen(): ReactElement {
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  const query = useMedication(medicationId);
  if (!query.data) return <MissingRecordScreen query={query} />;
  return <EditMedicationForm medication={query.data} />;
}
