import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  FormTextField,
  Screen,
  ScreenHeader,
  showToast,
} from '@/components/ui';
import { getTermTitle, type TranslationResult } from '@/features/reports';

import { QuestionContextLoader, type QuestionContext } from './question-context';
import { useAddQuestion } from './questions.queries';
import { useQuestionForm } from './use-question-form';

/** Includes the report's own word, which the doctor recognizes. */
function getTermLabel(result: TranslationResult, glossaryIndex: number): string | null {
  const item = result.glossary[glossaryIndex];
  if (!item) return null;
  if (item.term.toLowerCase() === item.translatedTerm.toLowerCase()) return item.term;
  return `${getTermTitle(item, result.targetLang)} (${item.term})`;
}

function NewQuestionForm({ profile, reportDetail, appointment }: QuestionContext): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { glossaryIndex } = useLocalSearchParams<{ glossaryIndex?: string }>();
  const term = reportDetail && getTermLabel(reportDetail.result, Number(glossaryIndex));
  const { control, handleSubmit, formState } = useQuestionForm({
    text: term ? t('questions.aboutTerm', { term }) : '',
    answer: '',
  });
  const addQuestion = useAddQuestion();
  const submitQuestion = handleSubmit(({ text }) =>
    addQuestion.mutate(
      {
        profileId: profile.id,
        reportId: reportDetail?.report.id ?? null,
        appointmentId: appointment?.id ?? null,
        text,
      },
      // A question about a term returns to the report, where the list is not visible.
      { onSuccess: () => term && showToast({ text: t('questions.added') }) },
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('questions.write')} backIcon="close" />}
      footer={
        <Button
          label={t('common:add')}
          isLoading={addQuestion.isPending}
          onPress={submitQuestion}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('questions.question')}
        multiline
        autoFocus={!term}
      />
      <DiscardGuard hasChanges={formState.isDirty} isSaved={addQuestion.isSuccess} />
    </Screen>
  );
}

/** With the route parameters `reportId` and `glossaryIndex`, proposes a question about that term. */
export function NewQuestionScreen(): ReactElement {
  return (
    <QuestionContextLoader>{(context) => <NewQuestionForm {...context} />}</QuestionContextLoader>
  );
}
