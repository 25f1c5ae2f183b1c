import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  Button,
  DiscardGuard,
  navigateBack,
  Screen,
  ScreenHeader,
  ScrollContent,
  showToast,
  useBackButton,
} from '@/components/ui';
import { useInitialProfile } from '@/features/profiles';
import { toLocalDate } from '@/lib/dates';

import { DOSAGE_FORMS } from '../medication.types';
import { useCreateMedication, useMedications } from '../medications.queries';
import { createDefaultInput } from '../schedule/schedule-rules';
import { useMedicationText } from '../use-medication-text';
import { AppearanceFields } from './appearance-fields';
import { DetailFields } from './detail-fields';
import { DoseFields } from './dose-fields';
import { FrequencyFields } from './frequency-fields';
import { DEFAULT_UNITS, toFormValues } from './medication-schema';
import { NameFields } from './name-fields';
import { StepHeader } from './step-header';
import { useMedicationForm } from './use-medication-form';

const STEPS = [
  { question: 'name', Fields: NameFields, fieldNames: ['name', 'strength'] },
  { question: 'form', Fields: AppearanceFields, fieldNames: ['form'] },
  {
    question: 'frequency',
    Fields: FrequencyFields,
    fieldNames: ['frequencyType', 'weekdays', 'intervalDays'],
  },
  { question: 'dose', Fields: DoseFields, fieldNames: ['slots', 'doseText'] },
  { question: 'details', Fields: DetailFields, fieldNames: [] },
] as const;

/** The package scanner fills these in. */
type NewMedicationParams = Partial<
  Record<'name' | 'strength' | 'form' | 'pzn' | 'source' | 'labelOrigin', string>
>;

export function NewMedicationScreen(): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const params = useLocalSearchParams<NewMedicationParams>();
  const profileId = useInitialProfile().id;
  const medicationCount = useMedications(profileId).data?.length ?? 0;
  const createMedication = useCreateMedication();
  const [stepIndex, setStepIndex] = useState(0);

  const dosageForm = DOSAGE_FORMS.find((value) => value === params.form) ?? 'tablet';
  const form = useMedicationForm({
    ...toFormValues(createDefaultInput(toLocalDate(new Date())), useMedicationText()),
    name: params.name ?? '',
    strength: params.strength ?? '',
    pzn: params.pzn || null,
    form: dosageForm,
    unit: DEFAULT_UNITS[dosageForm],
    colorIndex: medicationCount,
    frequencyType: null,
  });

  const { question, Fields, fieldNames } = STEPS[stepIndex] ?? STEPS[0];
  const questionText = t(`questions.${question}`);
  // The focus stays on the footer's button while the step changes.
  useEffect(() => AccessibilityInfo.announceForAccessibility(questionText), [questionText]);
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;

  const submitForm = form.handleSubmit((input) =>
    createMedication.mutate(
      { ...input, profileId, source: params.source === 'package' ? 'package' : 'manual' },
      { onSuccess: () => showToast({ text: t('add.saved', { name: input.name }) }) },
    ),
  );

  async function showNextStep(): Promise<void> {
    if (await form.trigger(fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  function showPreviousStep(): void {
    if (isFirstStep) navigateBack();
    else setStepIndex(stepIndex - 1);
  }
  useBackButton(showPreviousStep);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('add.title')}
          backIcon={isFirstStep ? 'close' : 'chevron-back'}
          onBack={showPreviousStep}
        />
      }
      footer={
        <Button
          label={t(isLastStep ? 'common:save' : 'common:continue')}
          onPress={isLastStep ? submitForm : showNextStep}
          isLoading={createMedication.isPending}
        />
      }
    >
      <ScrollContent key={question}>
        <StepHeader
          form={form}
          question={questionText}
          stepIndex={stepIndex}
          stepCount={STEPS.length}
        />
        {isFirstStep ? (
          <NameFields form={form} isLabelFromTable={params.labelOrigin === 'table'} />
        ) : (
          <Fields form={form} />
        )}
      </ScrollContent>
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={createMedication.isSuccess} />
    </Screen>
  );
}
