import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import { SharedBadge } from '@/features/sharing';
import { useFormatter } from '@/lib/i18n';

import { LabStatusBadge } from '../lab-status-badge';
import type { LabValue } from '../lab.types';

interface HistoryRowProps {
  labValue: LabValue;
  isShared: boolean;
}

/** One entry of a series. An own entry opens its edit screen. */
export function HistoryRow({ labValue, isShared }: HistoryRowProps): ReactElement {
  const { t } = useTranslation('labs');
  const { formatDate } = useFormatter();
  const { id, takenAt, valueText, reportTitle, reportRowIndex, ownerName } = labValue;
  const isOwn = ownerName === undefined;
  const untitledOrigin = t(reportRowIndex === null ? 'history.manual' : 'history.deletedReport');

  const content = (
    <Row isWrapping gap={8}>
      <Column gap={2} align="flex-start" style={styles.details}>
        <Text variant="rowTitle">{formatDate(takenAt)}</Text>
        {isOwn && (
          <Text variant="caption" color="secondary" numberOfLines={2} style={styles.text}>
            {reportTitle ? t('history.fromReport', { title: reportTitle }) : untitledOrigin}
          </Text>
        )}
        {(isShared || !isOwn) && <SharedBadge ownerName={ownerName} />}
      </Column>
      <Text variant="header" language="en">
        {valueText}
      </Text>
      <Row justify="flex-end" style={styles.status}>
        <LabStatusBadge reading={labValue} />
      </Row>
    </Row>
  );
  if (!isOwn) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={() => router.push(`/labs/${id}`)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  text: { maxWidth: '100%' },
  status: { minWidth: 92, maxWidth: '100%' },
});
