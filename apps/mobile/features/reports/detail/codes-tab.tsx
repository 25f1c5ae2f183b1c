import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  ContentLanguage,
  EmptyState,
  Row,
  Text,
  type IconName,
} from '@/components/ui';
import type { Schemas } from '@/lib/api';
import { isolateLeftToRight } from '@/lib/i18n';

import type { TranslationResult } from '../report.types';
import { CATALOG_ATTRIBUTION, getTermTitle, listCodeTerms } from './glossary-rules';
import { SourceQuote } from './source-quote';

type MedicalCode = Schemas['MedicalCode'];

const CERTAINTY_ICONS: Record<NonNullable<MedicalCode['certainty']>, IconName> = {
  confirmed: 'document-text',
  suspected: 'help-circle',
  excluded: 'remove-circle',
  history: 'time',
};

export function CodeSummary({
  code: { system, code, title, certainty, laterality },
}: {
  code: MedicalCode;
}): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <Row gap={6} isWrapping>
        <Badge label={isolateLeftToRight(`${system} ${code}`)} />
        {certainty && (
          <Badge
            tone="neutral"
            icon={CERTAINTY_ICONS[certainty]}
            label={t(`codes.certainty.${certainty}`)}
          />
        )}
        {laterality && <Badge tone="neutral" label={t(`codes.laterality.${laterality}`)} />}
      </Row>
      {title ? (
        <ContentLanguage language="de">
          <Text variant="rowTitle" weight={600}>
            {title}
          </Text>
        </ContentLanguage>
      ) : (
        <Text color="secondary">{t('codes.noTitle')}</Text>
      )}
    </>
  );
}

export function CodesTab({ result }: { result: TranslationResult }): ReactElement {
  const { t } = useTranslation('reports');
  if (result.codes.length === 0)
    return <EmptyState icon="pricetag" title={t('codes.emptyTitle')} text={t('codes.emptyText')} />;
  return (
    <>
      <Text color="secondary">{t('codes.introduction')}</Text>
      {result.codes.map((code, codeIndex) => (
        <Card key={codeIndex}>
          <CodeSummary code={code} />
          {listCodeTerms(result, code).map((item) => (
            <ContentLanguage key={item.term} language={result.targetLang} style={{ gap: 2 }}>
              <Text weight={700}>{getTermTitle(item, result.targetLang)}</Text>
              <Text weight={400}>{item.explanation}</Text>
            </ContentLanguage>
          ))}
          <SourceQuote result={result} lineIds={[code.sourceLineId]} highlightedText={code.code} />
        </Card>
      ))}
      <Text variant="caption" color="secondary" language="de">
        {CATALOG_ATTRIBUTION}
      </Text>
    </>
  );
}
