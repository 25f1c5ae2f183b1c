import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, ListRow } from '@/components/ui';

export function PurchasesUnavailable(): ReactElement {
  const { t } = useTranslation('credits');
  return (
    <EmptyState icon="bag-handle" title={t('unavailable.title')} text={t('unavailable.text')}>
      <CardList>
        <ListRow
          icon="mail"
          title={t('unavailable.signInTitle')}
          subtitle={t('unavailable.signInText')}
          onPress={() => router.push('/settings/email')}
        />
        <ListRow
          icon="download"
          title={t('unavailable.importTitle')}
          subtitle={t('unavailable.importText')}
          onPress={() => router.push('/import')}
        />
      </CardList>
    </EmptyState>
  );
}
