import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DeleteButton,
  DiscardGuard,
  FormTextField,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useAppMutation, useLocalQuery } from '@/lib/query';

import { AppointmentField } from './appointment-field';
import {
  attachQuestion,
  deleteQuestion,
  findQuestion,
  updateQuestion,
  type Question,
} from './questions.repository';
import { useQuestionForm, type QuestionFormValues } from './use-question-form';

function EditQuestionForm({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { control, handleSubmit, formState } = useQuestionForm(question);
  const [appointmentId, setAppointmentId] = useState(question.appointmentId);
  const update = useAppMutation(({ database }, values: QuestionFormValues) =>
    database.runTransaction(async (transaction) => {
      await updateQuestion(transaction, question.id, values);
      await attachQuestion(transaction, question.id, appointmentId);
    }),
  );
  const deletion = useAppMutation(({ database }) => deleteQuestion(database, question.id));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('questions.question')}
          backIcon="close"
          trailing={
            <DeleteButton
              variant="icon"
              title={t('questions.deleteTitle')}
              message={question.text}
              onDelete={deletion.mutate}
            />
          }
        />
      }
      footer={
        <Button
          label={t('common:save')}
          isLoading={update.isPending}
          onPress={handleSubmit((values) => update.mutate(values))}
        />
      }
    >
      <FormTextField control={control} name="text" label={t('questions.question')} multiline />
      <FormTextField
        control={control}
        name="answer"
        label={t('questions.answer')}
        multiline
        autoFocus={!question.answer}
      />
      <AppointmentField question={question} value={appointmentId} onChange={setAppointmentId} />
      <DiscardGuard
        hasChanges={formState.isDirty || appointmentId !== question.appointmentId}
        isSaved={update.isSuccess || deletion.isSuccess}
      />
    </Screen>
  );
}

export function EditQuestionScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  // Read once, so that the form stays mounted while its question is deleted.
  const questionQuery = useLocalQuery(
    ['question', questionId],
    (database) => findQuestion(database, questionId),
    { gcTime: 0, staleTime: 'static' },
  );
  if (!questionQuery.data) return <MissingRecordScreen query={questionQuery} />;
  return <EditQuestionForm question={questionQuery.data} />;
}
