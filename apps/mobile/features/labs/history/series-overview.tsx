import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Column, Overline, Row, Text } from '@/components/ui';
import { isolateLeftToRight, useFormatter, useLanguage } from '@/lib/i18n';

import { findAnalyte, getParameterName } from '../analytes/analyte-lookup';
import { getLabStatus } from '../lab-status';
import { LabStatusBadge } from '../lab-status-badge';
import { formatRange } from '../lab-text';
import type { LabValue } from '../lab.types';
import { normalizeName } from '../series';
import { LabChart } from './lab-chart';

interface SeriesOverviewProps {
  /** Newest first. */
  labValues: LabValue[];
  latestValue: LabValue;
}

/** The latest or the tapped value, the chart, and what the parameter is. */
export function SeriesOverview({ labValues, latestValue }: SeriesOverviewProps): ReactElement {
  const { t } = useTranslation('labs');
  const formatter = useFormatter();
  const language = useLanguage();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const labValue = labValues.find(({ id }) => id === selectedId) ?? latestValue;

  const date = formatter.formatDate(labValue.takenAt, 'long');
  const range = isolateLeftToRight(formatRange(labValue, formatter));
  const explanation = findAnalyte(labValue.analyteId, language)?.explanation;
  const isRenamed =
    normalizeName(getParameterName(labValue, language)) !== normalizeName(labValue.parameter);

  return (
    <Column gap={16}>
      <Column aria-live="polite" testID="selected-lab-value">
        <Overline>{labValue === latestValue ? t('history.latest', { date }) : date}</Overline>
        <Row isWrapping justify="space-between" gap={4}>
          <Text
            variant={labValue.value === null ? 'title' : 'display'}
            language="en"
            maxFontSizeMultiplier={1.3}
          >
            {labValue.valueText}
            {labValue.unit && (
              <Text variant="header" weight={500} color="secondary" language="en">
                {`  ${labValue.unit}`}
              </Text>
            )}
          </Text>
          <LabStatusBadge reading={labValue} />
        </Row>
        <Text variant="label" weight={500} color="secondary">
          {t(`statusText.${getLabStatus(labValue)}`, { range })}
        </Text>
      </Column>
      {labValues.some(({ value }) => value !== null) && (
        <Card style={{ paddingBottom: 10 }}>
          <LabChart labValues={labValues} selectedId={selectedId} onSelect={setSelectedId} />
        </Card>
      )}
      {explanation && (
        <Banner icon="book" title={isRenamed ? labValue.parameter : undefined} text={explanation} />
      )}
    </Column>
  );
}
