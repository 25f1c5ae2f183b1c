import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  Column,
  ContentLanguage,
  Overline,
  Row,
  SectionHeader,
  Text,
} from '@/components/ui';

import type { Report, TranslationResult } from '../report.types';
import { ExplainedText } from './explained-text';
import { FindingCards } from './finding-cards';
import { ListenButton } from './listen-button';
import { NoteCard } from './note-card';
import { SourceToggle } from './source-toggle';

interface ExplanationTabProps {
  result: TranslationResult;
  report?: Report;
  onOpenTerm: (glossaryIndex: number) => void;
}

export function ExplanationTab({ result, report, onOpenTerm }: ExplanationTabProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <Banner text={t('detail.disclaimer')} />
      <Card>
        <Row justify="space-between" isWrapping>
          <Overline role="heading">{t('detail.summary')}</Overline>
          <ListenButton result={result} />
        </Row>
        <Column testID="report-summary">
          <ExplainedText
            result={result}
            text={result.summary}
            termSpans={result.summaryTermSpans}
            onOpenTerm={onOpenTerm}
          />
        </Column>
      </Card>
      {result.sourceLines.some(({ isLowConfidence }) => isLowConfidence) && (
        <Banner tone="warning" icon="eye" text={t('detail.lowConfidenceNotice')} />
      )}
      {report && <NoteCard report={report} />}
      {report && <FindingCards reportId={report.id} result={result} />}
      {result.sections.map((section, sectionIndex) => (
        <Column key={sectionIndex} gap={8}>
          <ContentLanguage language={result.targetLang}>
            <SectionHeader title={section.heading} />
          </ContentLanguage>
          <ExplainedText
            result={result}
            text={section.body}
            termSpans={section.termSpans}
            onOpenTerm={onOpenTerm}
          />
          <SourceToggle result={result} lineIds={section.sourceLineIds} />
        </Column>
      ))}
      {result.unexplainedLineIds.length > 0 && (
        <Column gap={8}>
          <SectionHeader title={t('detail.unexplainedTitle')} />
          <Text color="secondary">
            {t('detail.unexplainedText', { count: result.unexplainedLineIds.length })}
          </Text>
          <SourceToggle result={result} lineIds={result.unexplainedLineIds} />
        </Column>
      )}
    </>
  );
}
