import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

import {
  useIsExactAlarmHintVisible,
  useNotificationPermission,
} from '../notification-permission.queries';

/** Explains why reminders are off, or why they can be late. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation('medications');
  const permission = useNotificationPermission().data;
  const isExactAlarmHintVisible = useIsExactAlarmHintVisible();
  const openReminders = (): void => router.push('/reminders');

  if (permission && permission !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t('permission.title')}
        text={t('permission.text')}
        action={{ label: t('permission.action'), onPress: openReminders }}
      />
    );
  }
  if (!isExactAlarmHintVisible) return null;
  return (
    <Banner
      icon="alarm"
      text={t('permission.exactAlarms')}
      action={{ label: t('permission.settings'), onPress: openReminders }}
    />
  );
}
