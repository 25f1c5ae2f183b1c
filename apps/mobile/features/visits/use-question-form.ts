import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH, type Question } from './questions.repository';

export type QuestionFormValues = Pick<Question, 'text' | 'answer'>;

export function useQuestionForm({
  text,
  answer,
}: QuestionFormValues): UseFormReturn<QuestionFormValues> {
  const { t } = useTranslation(['visits', 'common']);
  const createTextSchema = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('common:tooLong', { limit }));
  const schema = z.object({
    text: createTextSchema(MAX_QUESTION_LENGTH).min(1, t('questions.questionRequired')),
    answer: createTextSchema(MAX_ANSWER_LENGTH),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues: { text, answer } });
}
