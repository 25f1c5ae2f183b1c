import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, showToast } from '@/components/ui';
import { useAccount, useIsSessionRevoked, useSignOutOtherDevices } from '@/features/account';
import { useLastExportText } from '@/features/backup';

import { SettingsGroup } from './settings-group';

function OtherDevicesRow({ deviceCount }: { deviceCount: number }): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOutOtherDevices();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOutDevices(): void {
    setIsConfirming(false);
    // The row unmounts on success, so the mutation's own callbacks would not run.
    void signOut.mutateAsync().then(() => showToast({ text: t('devices.done') }), signOut.reset);
  }

  return (
    <>
      <ListRow
        icon="log-out"
        title={t('devices.title')}
        subtitle={t('devices.otherCount', { count: deviceCount })}
        disabled={signOut.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('devices.title')}
          message={t('devices.message')}
          confirmLabel={t('devices.confirm')}
          isDestructive
          onConfirm={signOutDevices}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AccountGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'backup']);
  const account = useAccount().data;
  const isRevoked = useIsSessionRevoked();
  const lastExportText = useLastExportText();
  const linkedEmail = isRevoked ? null : account?.linkedEmail;
  const otherDeviceCount = linkedEmail && account ? account.sessionCount - 1 : 0;
  const mayHaveServerReports = !isRevoked && Boolean(account?.consentVersion);
  const unlinkedText = t(isRevoked ? 'account:recovery.title' : 'emailHint');
  return (
    <SettingsGroup title={t('groups.account')}>
      <ListRow
        icon="mail"
        tone={isRevoked ? 'warning' : 'primary'}
        title={t('account:email.label')}
        subtitle={linkedEmail ?? unlinkedText}
        onPress={() => router.push('/settings/email')}
      />
      {otherDeviceCount > 0 && <OtherDevicesRow deviceCount={otherDeviceCount} />}
      {mayHaveServerReports && (
        <ListRow
          icon="cloud-download"
          title={t('backup:restore.title')}
          onPress={() => router.push('/settings/restore')}
        />
      )}
      <ListRow
        icon="archive"
        title={t('backup:export.title')}
        subtitle={lastExportText}
        onPress={() => router.push('/settings/export')}
      />
      <ListRow
        icon="download"
        title={t('backup:import.title')}
        onPress={() => router.push('/settings/import')}
      />
    </SettingsGroup>
  );
}
