import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CardList,
  EmptyState,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  showToast,
  SwitchRow,
} from '@/components/ui';
import { useNotificationPermission, useOpenExactAlarmSettings } from '@/features/medications';
import { useDependencies } from '@/lib/dependencies';
import { useAppMutation } from '@/lib/query';
import { updatePreferences, usePreferences } from '@/store/preferences';

import { scheduleTestReminder } from './reminder-scheduler';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation(['reminders', 'medications', 'common']);
  const { notifications, openSystemSettings } = useDependencies().device;
  const areNamesShown = usePreferences((state) => state.areMedicationNamesInReminders);
  const permissionQuery = useNotificationPermission();
  const permission = permissionQuery.data;
  const openExactAlarmSettings = useOpenExactAlarmSettings();
  const enableNotifications = useAppMutation(async () => {
    await (permission === 'denied' ? openSystemSettings() : notifications.requestPermission());
    await permissionQuery.refetch();
  });
  const sendTestReminder = useAppMutation(async () => {
    await scheduleTestReminder(notifications);
    showToast({ text: t('test.scheduled') });
  });

  if (!permission) return <MissingRecordScreen query={permissionQuery} />;
  const isGranted = permission === 'granted';
  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        isGranted ? (
          <Button icon="notifications" label={t('test.send')} onPress={sendTestReminder.mutate} />
        ) : (
          <Button
            label={t(permission === 'denied' ? 'common:openSettings' : 'allow')}
            onPress={enableNotifications.mutate}
          />
        )
      }
    >
      <EmptyState
        icon={isGranted ? 'notifications' : 'notifications-off'}
        tone={isGranted ? 'primary' : 'warning'}
        title={t(isGranted ? 'enabled.title' : 'medications:permission.title')}
        text={t(isGranted ? 'enabled.text' : 'medications:permission.text')}
      />
      {notifications.openExactAlarmSettings && (
        <Banner
          icon="alarm"
          title={t('exactAlarms.title')}
          text={t('exactAlarms.text')}
          action={{ label: t('common:openSettings'), onPress: openExactAlarmSettings.mutate }}
        />
      )}
      <CardList>
        <SwitchRow
          icon="eye"
          title={t('names.title')}
          subtitle={t('names.text')}
          value={areNamesShown}
          onChange={(value) => updatePreferences({ areMedicationNamesInReminders: value })}
        />
      </CardList>
    </Screen>
  );
}
