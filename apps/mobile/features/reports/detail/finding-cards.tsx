import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Text,
  type Action,
  type IconName,
} from '@/components/ui';
import type { Tone } from '@/lib/theme';

import type { TranslationResult } from '../report.types';

interface FindingCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  names: string[];
  action: Action;
}

function FindingCard({ icon, tone, title, names, action }: FindingCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <IconTile name={icon} tone={tone} />
        <Column isFlexible gap={2} align="flex-start">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2} style={{ maxWidth: '100%' }}>
            {[...new Set(names)].join(' · ')}
          </Text>
        </Column>
      </Row>
      <Button variant="secondary" size="compact" icon="add-circle-outline" {...action} />
    </Card>
  );
}

interface FindingCardsProps {
  reportId: string;
  result: TranslationResult;
}

/** Offers to review the report's lab values and current medications for the organiser. */
export function FindingCards({ reportId, result }: FindingCardsProps): ReactElement {
  const { t } = useTranslation('reports');
  const medications = result.medications.filter(({ isDiscontinued }) => !isDiscontinued);
  return (
    <>
      {medications.length > 0 && (
        <FindingCard
          icon="medical"
          tone="primary"
          title={t('findings.medications', { count: medications.length })}
          names={medications.map(({ name }) => name)}
          action={{
            label: t('findings.addMedications'),
            onPress: () => router.push(`/medications/from-report?reportId=${reportId}`),
          }}
        />
      )}
      {result.labValues.length > 0 && (
        <FindingCard
          icon="flask"
          tone="teal"
          title={t('findings.labValues', { count: result.labValues.length })}
          names={result.labValues.map(({ parameter }) => parameter)}
          action={{
            label: t('findings.extractLabValues'),
            onPress: () => router.push(`/labs/from-report?reportId=${reportId}`),
          }}
        />
      )}
    </>
  );
}
