import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Overline, Row, Text, Touchable } from '@/components/ui';

import type { Report } from '../report.types';

export function NoteCard({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (report.note.trim() === '') return null;
  return (
    <Touchable onPress={() => router.push(`/reports/${report.id}/note`)}>
      <Card style={{ gap: 6 }}>
        <Row justify="space-between">
          <Overline>{t('note.title')}</Overline>
          <Icon name="pencil" size={16} color="primary" />
        </Row>
        <Text weight={400} numberOfLines={6}>
          {report.note}
        </Text>
      </Card>
    </Touchable>
  );
}
