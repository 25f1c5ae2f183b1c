import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, type Action, type IconName } from '@/components/ui';
import type { Tone } from '@/lib/theme';

import type { TranslationResult } from '../report.types';

const MAX_NAME_COUNT = 4;

interface FindingCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  names: string[];
  action: Action;
}

function FindingCard({ icon, tone, title, names, action }: FindingCardProps): ReactElement {
  const uniqueNames = [...new Set(names)];
  const preview =
    uniqueNames.slice(0, MAX_NAME_COUNT).join(', ') +
    (uniqueNames.length > MAX_NAME_COUNT ? ' …' : '');
  return (
    <Card style={{ paddingTop: 4, gap: 0 }}>
      <ListRow icon={icon} tone={tone} title={title} subtitle={preview} />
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
