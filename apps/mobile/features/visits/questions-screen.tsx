import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  Column,
  EmptyState,
  QueryFallback,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';

import { AttachableQuestions } from './attachable-questions';
import { QuestionContextLoader, type QuestionContext } from './question-context';
import { QuestionRow } from './question-row';
import { useQuestions } from './questions.queries';
import type { Question } from './questions.repository';
import { listSuggestions, SuggestedQuestions } from './suggested-questions';
import { VisitSheetRow } from './visit-sheet/visit-sheet-row';

interface QuestionGroupProps {
  title: string;
  questions: Question[];
}

function QuestionGroup({ title, questions }: QuestionGroupProps): ReactElement | null {
  if (questions.length === 0) return null;
  return (
    <Column gap={12}>
      <SectionHeader title={title} />
      <CardList>
        {questions.map((question) => (
          <QuestionRow key={question.id} question={question} />
        ))}
      </CardList>
    </Column>
  );
}

function QuestionList({ profile, reportDetail, appointment }: QuestionContext): ReactElement {
  const { t } = useTranslation('visits');
  const questionsQuery = useQuestions(profile.id);
  const questions = questionsQuery.data;
  if (!questions) return <QueryFallback query={questionsQuery} />;

  const suggestions = reportDetail ? listSuggestions(reportDetail, questions) : [];
  const listedQuestions = questions.filter(
    ({ appointmentId }) => !appointment || appointmentId === appointment.id,
  );
  const attachableQuestions = questions.filter(
    (question) => !question.isAsked && !listedQuestions.includes(question),
  );
  return (
    <>
      {listedQuestions.length + attachableQuestions.length === 0 && (
        <EmptyState
          icon="chatbubbles"
          title={t('questions.emptyTitle')}
          text={t('questions.emptyText')}
        />
      )}
      <QuestionGroup
        title={appointment?.title ?? t('questions.open', { name: profile.displayName })}
        questions={listedQuestions.filter(({ isAsked }) => !isAsked)}
      />
      {appointment && (
        <AttachableQuestions appointmentId={appointment.id} questions={attachableQuestions} />
      )}
      {reportDetail && suggestions.length > 0 && (
        <SuggestedQuestions reportDetail={reportDetail} suggestions={suggestions} />
      )}
      <QuestionGroup
        title={t('questions.asked')}
        questions={listedQuestions.filter(({ isAsked }) => isAsked).reverse()}
      />
    </>
  );
}

/**
 * With the route parameter `reportId`, shows that report's profile and suggested questions.
 * With `appointmentId`, shows that appointment's questions and offers the other open ones.
 */
export function QuestionsScreen(): ReactElement {
  const { t } = useTranslation('visits');
  return (
    <QuestionContextLoader>
      {(context) => (
        <Screen
          header={<ScreenHeader title={t('questions.title')} />}
          footer={
            <Button
              icon="add"
              label={t('questions.write')}
              onPress={() =>
                router.push({
                  pathname: '/questions/new',
                  params: {
                    reportId: context.reportDetail?.report.id,
                    appointmentId: context.appointment?.id,
                  },
                })
              }
            />
          }
        >
          <CardList>
            <VisitSheetRow {...context} />
          </CardList>
          <QuestionList {...context} />
        </Screen>
      )}
    </QuestionContextLoader>
  );
}
