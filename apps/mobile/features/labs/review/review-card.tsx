import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, CheckboxRow, Column, IconButton, ListRow, Row, Text } from '@/components/ui';
import { SourceQuote, type TranslationResult } from '@/features/reports';
import { isolateLeftToRight, useFormatter, useLanguage } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme';

import { getParameterName } from '../analytes/analyte-lookup';
import { LabStatusBadge } from '../lab-status-badge';
import { formatRange, formatResult } from '../lab-text';
import type { ReviewRow } from './review-rows';

interface ReviewCardProps {
  row: ReviewRow;
  result: TranslationResult;
  isSaved: boolean;
  onSelect: (isSelected: boolean) => void;
  onEdit: () => void;
}

export function ReviewCard({
  row,
  result,
  isSaved,
  onSelect,
  onEdit,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { reading } = row;
  const title = getParameterName(reading, useLanguage());
  const date = reading.takenAt ? formatter.formatDate(reading.takenAt) : t('common:notSet');
  const range = formatRange(reading, formatter);
  const subtitle = range ? t('dateAndRange', { date, range: isolateLeftToRight(range) }) : date;
  const action = isSaved ? (
    <Badge icon="checkmark-done" label={t('review.alreadySaved')} />
  ) : (
    <IconButton icon="pencil" label={t('review.edit', { name: title })} onPress={onEdit} />
  );
  return (
    <Card testID="lab-review-row" style={{ paddingTop: 4, gap: 8, marginBottom: 12 }}>
      <Row>
        <Column isFlexible>
          {isSaved ? (
            <ListRow title={title} subtitle={subtitle} />
          ) : (
            <CheckboxRow
              title={title}
              subtitle={subtitle}
              value={row.isSelected}
              onChange={onSelect}
            />
          )}
        </Column>
        {!isLargeText && action}
      </Row>
      <Row isWrapping justify="space-between" gap={4}>
        <Text variant="section" weight={800} language="en">
          {formatResult(reading)}
        </Text>
        <LabStatusBadge reading={reading} />
        {isLargeText && action}
      </Row>
      <SourceQuote result={result} lineIds={[row.sourceLineId]} />
    </Card>
  );
}
