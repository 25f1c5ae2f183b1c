import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { openDoses, useIntakeActions } from '@/features/medications';
import { useProfiles } from '@/features/profiles';
import { toClockTime, toLocalDate } from '@/lib/dates';
import { useDependencies } from '@/lib/dependencies';
import type { NotificationResponse } from '@/lib/device';
import { useAppMutation } from '@/lib/query';
import { selectProfile } from '@/store/active-profile';

import { logReminderDoses } from './dose-reminders';
import type { DoseReminderSubject, ReminderSubject } from './reminder.types';
import { snoozeReminder } from './snoozes.repository';
import { useFetchMemberDoseKeys } from './use-member-dose-keys';

/** Carries out taps on notifications and on their action buttons. */
export function useReminderResponses(): void {
  const { t } = useTranslation('reminders');
  const { database, device } = useDependencies();
  const { confirmLogs } = useIntakeActions();
  const fetchMemberDoseKeys = useFetchMemberDoseKeys();
  // The screens that a response opens are mounted only once a profile is loaded.
  const hasProfile = Boolean(useProfiles().data?.length);

  async function handleDoseResponse(
    subject: DoseReminderSubject,
    { notificationId, actionId }: NotificationResponse,
  ): Promise<void> {
    const now = new Date();
    if (actionId === 'snooze') {
      const time = toClockTime(await snoozeReminder(database, notificationId, now));
      showToast({ text: t('snoozed', { time }) });
      return;
    }
    selectProfile(subject.profileId);
    openDoses(subject.localDate, toLocalDate(now));
    if (actionId !== 'taken' && actionId !== 'skipped') return;

    const memberDoseKeys = await fetchMemberDoseKeys(subject, actionId);
    const loggedDoses = await logReminderDoses(database, subject, actionId, now, memberDoseKeys);
    if (loggedDoses === null) showToast({ text: t('dose.changed'), isError: true });
    else if (memberDoseKeys.length > 0 && loggedDoses.length < subject.doseVersions.length)
      showToast({ text: t('dose.alreadyLogged'), isError: true });
    else if (loggedDoses.length > 0) confirmLogs(loggedDoses, actionId);
  }

  const { mutate: handleResponse } = useAppMutation(
    async (_dependencies, response: NotificationResponse) => {
      const subject = JSON.parse(response.payload) as ReminderSubject;
      if (subject.type === 'dose') await handleDoseResponse(subject, response);
      if (subject.type === 'appointment') router.navigate(`/appointments/${subject.appointmentId}`);
      // Android keeps a notification after a tap on one of its actions.
      await device.notifications.dismiss(response.notificationId);
    },
  );

  useEffect(() => {
    if (hasProfile) return device.notifications.subscribeToResponses(handleResponse);
  }, [device, hasProfile, handleResponse]);
}
