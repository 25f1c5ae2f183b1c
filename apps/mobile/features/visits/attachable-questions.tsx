import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Column, SectionHeader } from '@/components/ui';
import { useAppMutation } from '@/lib/query';

import { AddQuestionRow } from './add-question-row';
import { attachQuestion, type Question } from './questions.repository';

interface AttachableQuestionsProps {
  appointmentId: string;
  questions: Question[];
}

export function AttachableQuestions({
  appointmentId,
  questions,
}: AttachableQuestionsProps): ReactElement | null {
  const { t } = useTranslation('visits');
  const attachment = useAppMutation(({ database }, questionId: string) =>
    attachQuestion(database, questionId, appointmentId),
  );
  if (questions.length === 0) return null;
  return (
    <Column gap={12}>
      <SectionHeader title={t('questions.attachable')} />
      <CardList>
        {questions.map(({ id, text }) => (
          <AddQuestionRow key={id} text={text} onPress={() => attachment.mutate(id)} />
        ))}
      </CardList>
    </Column>
  );
}
