import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, EmptyState, ListRow, Row } from '@/components/ui';

import { DosageFormIcon } from '../dosage-form-icon';

export function EmptyMedications(): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <EmptyState
      title={t('empty.title')}
      text={t('empty.text')}
      artwork={
        <Row gap={10} style={{ paddingVertical: 20 }}>
          <DosageFormIcon form="drops" colorIndex={1} size={60} />
          <DosageFormIcon form="capsule" colorIndex={0} size={96} />
          <DosageFormIcon form="tablet" colorIndex={6} size={60} />
        </Row>
      }
    >
      <CardList>
        <ListRow
          icon="qr-code"
          title={t('add.scanPlan')}
          subtitle={t('empty.planText')}
          onPress={() => router.push('/medications/scan-plan')}
        />
        <ListRow
          icon="barcode"
          title={t('add.scanPackage')}
          subtitle={t('empty.packageText')}
          onPress={() => router.push('/medications/scan-package')}
        />
      </CardList>
      <Button
        variant="primary"
        icon="add"
        label={t('add.title')}
        onPress={() => router.push('/medications/new')}
      />
    </EmptyState>
  );
}
