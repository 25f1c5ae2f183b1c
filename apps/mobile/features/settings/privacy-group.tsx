import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, ListRow, SwitchRow } from '@/components/ui';
import { useAccount, useHasConsent } from '@/features/account';
import { usePreferences } from '@/store/preferences';

import { SettingsGroup } from './settings-group';
import { useSetAppLock, useWithdrawConsent } from './settings.queries';

function WithdrawConsentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const withdrawConsent = useWithdrawConsent();
  return (
    <ConfirmSheet
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.confirm')}
      isDestructive
      isLoading={withdrawConsent.isPending}
      onConfirm={() => withdrawConsent.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Banner icon="phone-portrait" text={t('consent.kept')} />
    </ConfirmSheet>
  );
}

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'privacy']);
  const isAppLockEnabled = usePreferences((state) => state.isAppLockEnabled);
  const setAppLock = useSetAppLock();
  const hasLocalConsent = useHasConsent();
  const hasServerConsent = Boolean(useAccount().data?.consentVersion);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  return (
    <>
      <SettingsGroup title={t('groups.privacy')}>
        <SwitchRow
          icon="finger-print"
          tone="neutral"
          title={t('lock.title')}
          subtitle={t('lock.text')}
          value={isAppLockEnabled}
          onChange={setAppLock.mutate}
        />
        <ListRow
          icon="shield-checkmark"
          tone="neutral"
          title={t('privacy:title')}
          onPress={() => router.push('/settings/privacy')}
        />
        <ListRow
          icon="library"
          tone="neutral"
          title={t('privacy:sources.title')}
          onPress={() => router.push('/settings/sources')}
        />
        {(hasLocalConsent || hasServerConsent) && (
          <ListRow
            icon="hand-left"
            tone="warning"
            title={t('consent.title')}
            onPress={() => setIsWithdrawing(true)}
          />
        )}
        <ListRow
          icon="trash"
          tone="danger"
          title={t('delete.title')}
          onPress={() => router.push('/settings/delete')}
        />
      </SettingsGroup>
      {isWithdrawing && <WithdrawConsentSheet onClose={() => setIsWithdrawing(false)} />}
    </>
  );
}
