import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, ContentLanguage, Sheet, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api';

import type { TranslationResult } from '../report.types';
import { CodeSummary } from './codes-tab';
import { getTermTitle, listCodeTerms } from './glossary-rules';
import { SourceQuote } from './source-quote';

interface TermSheetProps {
  result: TranslationResult;
  item: Schemas['GlossaryItem'];
  onAskDoctor?: () => void;
  onClose: () => void;
}

export function TermSheet({ result, item, onAskDoctor, onClose }: TermSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const lineCodes = result.codes.filter(
    (code) => code.sourceLineId === item.sourceLineId && listCodeTerms(result, code).includes(item),
  );
  return (
    <Sheet
      title={getTermTitle(item, result.targetLang)}
      overline={item.term === item.translatedTerm ? undefined : item.term}
      overlineLanguage={result.sourceLang}
      titleLanguage={result.targetLang}
      onClose={onClose}
      footer={
        onAskDoctor && (
          <Button
            variant="secondary"
            icon="add-circle-outline"
            label={t('terms.askDoctor')}
            onPress={onAskDoctor}
          />
        )
      }
    >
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
