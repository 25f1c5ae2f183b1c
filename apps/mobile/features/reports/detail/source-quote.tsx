import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, ContentLanguage, Overline, Text } from '@/components/ui';
import { RADII, usePalette } from '@/lib/theme';

import type { SourceLine, TranslationResult } from '../report.types';

interface SourceQuoteProps {
  result: Pick<TranslationResult, 'sourceLines' | 'sourceLang'>;
  lineIds: number[];
  /** Printed in bold where a line contains it. */
  highlightedText?: string;
}

function LineText({
  line,
  highlightedText,
}: {
  line: SourceLine;
  highlightedText?: string;
}): ReactElement {
  const text = line.text.replaceAll('\t', '   ');
  const start = highlightedText ? text.indexOf(highlightedText) : -1;
  if (!highlightedText || start < 0) return <Text selectable>{text}</Text>;
  return (
    <Text selectable>
      {text.slice(0, start)}
      <Text weight={800}>{highlightedText}</Text>
      {text.slice(start + highlightedText.length)}
    </Text>
  );
}

/** Lines of the report as they were read, with a warning on each doubtful one. */
export function SourceQuote({
  result,
  lineIds,
  highlightedText,
}: SourceQuoteProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const backgroundColor = usePalette().field;
  const lines = result.sourceLines.filter(({ id }) => lineIds.includes(id));
  const [firstLine] = lines;
  if (!firstLine) return null;
  return (
    <Column gap={6} style={{ backgroundColor, borderRadius: RADII.control, padding: 14 }}>
      <Overline>{t('detail.sourcePage', { page: firstLine.page })}</Overline>
      {lines.map((line) => (
        <Column key={line.id} gap={2}>
          <ContentLanguage language={result.sourceLang}>
            <LineText line={line} highlightedText={highlightedText} />
          </ContentLanguage>
          {line.isLowConfidence && (
            <Column align="flex-start">
              <Badge tone="warning" icon="eye" label={t('detail.lowConfidence')} />
            </Column>
          )}
        </Column>
      ))}
    </Column>
  );
}
