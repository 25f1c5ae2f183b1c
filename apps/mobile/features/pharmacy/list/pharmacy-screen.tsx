import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  EmptyState,
  IconButton,
  ListRow,
  OfflineBanner,
  QueryFallback,
  Row,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { SharedItemsErrorBanner, useHousehold, useSharedRecordIds } from '@/features/sharing';

import { useStock } from '../pharmacy.queries';
import { StockList } from './stock-list';

function EmptyStock(): ReactElement {
  const { t } = useTranslation('pharmacy');
  return (
    <EmptyState icon="medkit" title={t('empty.title')} text={t('empty.text')}>
      <CardList>
        <ListRow
          icon="time"
          tone="warning"
          title={t('empty.expiryTitle')}
          subtitle={t('empty.expiryText')}
        />
        <ListRow
          icon="link"
          tone="teal"
          title={t('empty.supplyTitle')}
          subtitle={t('form.medicationHint')}
        />
      </CardList>
    </EmptyState>
  );
}

export function PharmacyScreen(): ReactElement {
  const { t } = useTranslation('pharmacy');
  const { itemsQuery, entries } = useStock();
  const household = useHousehold();
  // After an offline start the household is unknown, but a shared record proves that it exists.
  const hasHousehold = useSharedRecordIds().size > 0 || Boolean(household);
  const banner = hasHousehold && (
    <>
      <OfflineBanner text={t('offline')} />
      <SharedItemsErrorBanner />
    </>
  );
  const hasList = itemsQuery.isSuccess && entries.length > 0;
  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      isScrollable={!hasList}
      footer={
        <Row gap={8}>
          <Button
            icon="scan"
            label={t('scan')}
            style={{ flex: 1 }}
            onPress={() => router.push('/pharmacy/scan')}
          />
          <IconButton
            shape="square"
            icon="add"
            label={t('form.addTitle')}
            onPress={() => router.push('/pharmacy/new')}
          />
        </Row>
      }
    >
      {hasList ? (
        <StockList entries={entries} banner={banner} />
      ) : (
        <>
          {banner}
          {itemsQuery.isSuccess ? <EmptyStock /> : <QueryFallback query={itemsQuery} />}
        </>
      )}
    </Screen>
  );
}
