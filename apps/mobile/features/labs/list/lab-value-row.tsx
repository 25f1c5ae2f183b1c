import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import { SharedBadge } from '@/features/sharing';
import { isolateLeftToRight, useFormatter, useLanguage } from '@/lib/i18n';

import { getParameterName } from '../analytes/analyte-lookup';
import { LabStatusBadge } from '../lab-status-badge';
import { formatRange } from '../lab-text';
import type { LabValue } from '../lab.types';
import { RangeBar } from './range-bar';

/** The latest value of a series. Opens the history of that series. */
export function LabValueRow({ labValue }: { labValue: LabValue }): ReactElement {
  const { t } = useTranslation('labs');
  const formatter = useFormatter();
  const { profileId, seriesKey, takenAt, valueText, unit, ownerName } = labValue;
  const isCurrentYear = takenAt.startsWith(String(new Date().getFullYear()));
  const date = formatter.formatDate(takenAt, isCurrentYear ? 'dayMonth' : 'medium');
  const range = formatRange(labValue, formatter);
  const pathname = ownerName === undefined ? '/labs/history' : '/labs/shared-history';
  return (
    <Touchable
      style={styles.row}
      onPress={() => router.push({ pathname, params: { profileId, seriesKey } })}
    >
      <Column>
        <Row isWrapping justify="space-between" align="baseline" gap={8}>
          <Text variant="rowTitle" style={styles.text}>
            {getParameterName(labValue, useLanguage())}
          </Text>
          <Text variant="section" weight={800} language="en">
            {valueText}
            {unit && (
              <Text variant="caption" color="secondary" language="en">
                {` ${unit}`}
              </Text>
            )}
          </Text>
        </Row>
        <Text variant="caption" color="secondary">
          {range ? t('dateAndRange', { date, range: isolateLeftToRight(range) }) : date}
        </Text>
      </Column>
      <Row isWrapping>
        <RangeBar reading={labValue} />
        <Row justify="flex-end" style={styles.status}>
          <LabStatusBadge reading={labValue} />
        </Row>
      </Row>
      {ownerName !== undefined && (
        <Row>
          <SharedBadge ownerName={ownerName} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 4 },
  text: { maxWidth: '100%' },
  status: { minWidth: 92, maxWidth: '100%' },
});
