import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, SelectionMark, Text, Touchable } from '@/components/ui';
import { useAppMutation } from '@/lib/query';

import { setQuestionAsked, type Question } from './questions.repository';

export function QuestionRow({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation('visits');
  const { id, text, answer, isAsked } = question;
  const toggle = useAppMutation(({ database }) => setQuestionAsked(database, id, !isAsked));
  return (
    <Row gap={0} align="flex-start">
      <Touchable
        role="checkbox"
        aria-checked={isAsked}
        aria-label={text}
        onPress={() => toggle.mutate()}
        style={{ paddingVertical: 14 }}
      >
        <SelectionMark isSelected={isAsked} shape="square" />
      </Touchable>
      <Touchable
        onPress={() => router.push(`/questions/${id}`)}
        style={{ flex: 1, gap: 4, paddingVertical: 15 }}
      >
        <Text variant="rowTitle" weight={600} color={isAsked ? 'secondary' : 'text'}>
          {text}
        </Text>
        {answer ? (
          <Text weight={400}>{answer}</Text>
        ) : (
          <Text variant="label" color="primary">
            {t('questions.noteAnswer')}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}
