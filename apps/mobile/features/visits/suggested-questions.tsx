import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Column, ContentLanguage, SectionHeader } from '@/components/ui';
import type { ReportDetail } from '@/features/reports';

import { AddQuestionRow } from './add-question-row';
import { useAddQuestion } from './questions.queries';
import { MAX_QUESTION_LENGTH, type Question } from './questions.repository';

/** Omits a suggestion that is open already, or that was taken from this report before. */
export function listSuggestions({ report, result }: ReportDetail, questions: Question[]): string[] {
  const takenTexts = questions
    .filter(({ reportId, isAsked }) => !isAsked || reportId === report.id)
    .map(({ text }) => text);
  return [...new Set(result.suggestedQuestions)].filter(
    (text) => text.length <= MAX_QUESTION_LENGTH && !takenTexts.includes(text),
  );
}

interface SuggestedQuestionsProps {
  reportDetail: ReportDetail;
  suggestions: string[];
}

export function SuggestedQuestions({
  reportDetail: { report },
  suggestions,
}: SuggestedQuestionsProps): ReactElement {
  const { t } = useTranslation('visits');
  const addQuestion = useAddQuestion();
  return (
    <Column gap={12}>
      <SectionHeader title={t('questions.suggested')} />
      <ContentLanguage language={report.targetLang}>
        <CardList>
          {suggestions.map((text) => (
            <AddQuestionRow
              key={text}
              text={text}
              onPress={() =>
                addQuestion.mutate({
                  profileId: report.profileId,
                  reportId: report.id,
                  appointmentId: null,
                  text,
                })
              }
            />
          ))}
        </CardList>
      </ContentLanguage>
    </Column>
  );
}
