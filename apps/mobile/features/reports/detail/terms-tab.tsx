import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ContentLanguage, EmptyState, Text, Touchable } from '@/components/ui';

import type { TranslationResult } from '../report.types';
import { getTermTitle } from './glossary-rules';

interface TermsTabProps {
  result: TranslationResult;
  onOpenTerm: (glossaryIndex: number) => void;
}

export function TermsTab({ result, onOpenTerm }: TermsTabProps): ReactElement {
  const { t } = useTranslation('reports');
  if (result.glossary.length === 0)
    return <EmptyState icon="book" title={t('terms.emptyTitle')} text={t('terms.emptyText')} />;
  return (
    <ContentLanguage language={result.targetLang}>
      <CardList>
        {result.glossary.map((item, glossaryIndex) => (
          <Touchable
            key={glossaryIndex}
            onPress={() => onOpenTerm(glossaryIndex)}
            style={{ paddingVertical: 14, gap: 2 }}
          >
            {item.term !== item.translatedTerm && (
              <Text
                variant="caption"
                color="secondary"
                language={result.sourceLang}
                style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
              >
                {item.term}
              </Text>
            )}
            <Text variant="rowTitle">{getTermTitle(item, result.targetLang)}</Text>
            <Text weight={400}>{item.explanation}</Text>
          </Touchable>
        ))}
      </CardList>
    </ContentLanguage>
  );
}
