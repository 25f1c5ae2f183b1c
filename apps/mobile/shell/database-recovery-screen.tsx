import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, EmptyState, Screen, showToast } from '@/components/ui';
import type { DeviceServices } from '@/lib/device';
import { getErrorText } from '@/lib/i18n';
import { restartApp } from '@/store/app-run';

/** Shown when the database exists but cannot be opened. Only the user decides to erase it. */
export function DatabaseRecoveryScreen({ device }: { device: DeviceServices }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function eraseDatabase(): void {
    device.databaseFile
      .erase()
      .then(restartApp, (error: unknown) =>
        showToast({ text: getErrorText(error), isError: true }),
      );
  }

  return (
    <Screen
      footer={
        <>
          <Button icon="refresh" label={t('retry')} onPress={restartApp} />
          <Button
            variant="danger"
            label={t('recovery.erase')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <EmptyState
        icon="lock-closed"
        tone="warning"
        title={t('recovery.title')}
        text={t('recovery.text')}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('recovery.erase')}
          message={t('recovery.eraseMessage')}
          confirmLabel={t('delete')}
          isDestructive
          onConfirm={eraseDatabase}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
