import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, ContentLanguage, Sheet, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api';

import type { TranslationResult } from '../report.types';
import { CodeSummary } from './codes-tab';
import { SourceQuote } from './source-quote';

interface TermSheetProps {
  result: TranslationResult;
  item: Schemas['GlossaryItem'];
  onClose: () => void;
}

export function TermSheet({ result, item, onClose }: TermSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const lineCodes = result.codes.filter(({ sourceLineId }) => sourceLineId === item.sourceLineId);
  return (
    <Sheet title={item.translatedTerm} titleLanguage={result.targetLang} onClose={onClose}>
      <ContentLanguage language={result.targetLang}>
        <Text variant="reading">{item.explanation}</Text>
      </ContentLanguage>
      {item.origin !== 'entry' && <Banner tone="neutral" text={t(`terms.origin.${item.origin}`)} />}
      {item.sourceLineId !== null && (
        <SourceQuote result={result} lineIds={[item.sourceLineId]} highlightedText={item.term} />
      )}
      {lineCodes.map((code) => (
        <Column key={code.code} gap={6}>
          <CodeSummary code={code} />
        </Column>
      ))}
    </Sheet>
  );
}
