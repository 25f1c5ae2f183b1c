import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CardList,
  ConfirmSheet,
  EmptyState,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useCreditBalance, useIsSessionRevoked } from '@/features/account';
import { useLastExportText } from '@/features/backup';
import { startErasure } from '@/store/app-run';

export function DeleteScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'backup']);
  const creditCount = useCreditBalance();
  const lastExportText = useLastExportText();
  const isSessionRevoked = useIsSessionRevoked();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('delete.title')} />}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('delete.title')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <OfflineBanner text={t('delete.offline')} />
      {isSessionRevoked && <Banner tone="warning" text={t('delete.signedOut')} />}
      <EmptyState icon="trash" tone="danger" title={t('delete.headline')} text={t('delete.text')}>
        <CardList>
          <ListRow
            icon="phone-portrait"
            tone="danger"
            title={t('delete.phoneTitle')}
            subtitle={t('delete.phoneText')}
          />
          <ListRow
            icon="cloud"
            tone="danger"
            title={t('delete.serverTitle')}
            subtitle={t('delete.serverText')}
          />
          {creditCount > 0 && (
            <ListRow
              icon="ticket"
              tone="danger"
              title={t('delete.credits', { count: creditCount })}
              subtitle={t('delete.creditsText')}
            />
          )}
        </CardList>
      </EmptyState>
      <Banner
        icon="archive"
        text={lastExportText}
        action={{ label: t('backup:export.title'), onPress: () => router.push('/settings/export') }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('delete.confirmTitle')}
          message={t('delete.text')}
          confirmLabel={t('delete.confirm')}
          isDestructive
          onConfirm={startErasure}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
