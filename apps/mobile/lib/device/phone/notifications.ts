import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '../notifications.types';

const CHANNEL_ID = 'reminders';
const FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION = 31;

/** Android reports `status: 'denied'` before the first request, so `canAskAgain` decides. */
function toPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export const phoneNotifications: Notifications = {
  async configure(channelName, categories) {
    // Without a handler, a notification is not shown while the app is in the foreground.
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    }
    for (const { id, actions } of categories) {
      await ExpoNotifications.setNotificationCategoryAsync(
        id,
        actions.map((action) => ({
          identifier: action.id,
          buttonTitle: action.title,
          // A terminated app receives an action only if the action opens it.
          options: { opensAppToForeground: true },
        })),
      );
    }
  },

  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),

  async listPendingIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async schedule({ id, fireAt, title, body, categoryId, payload }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { payload },
        ...(categoryId !== null && { categoryIdentifier: categoryId }),
      },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (notificationId) => ExpoNotifications.cancelScheduledNotificationAsync(notificationId),
  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
  dismiss: (notificationId) => ExpoNotifications.dismissNotificationAsync(notificationId),

  subscribeToResponses(listener) {
    function handleResponse({
      actionIdentifier,
      notification: { request },
    }: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      const isTap = actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER;
      listener({
        notificationId: request.identifier,
        actionId: isTap ? null : actionIdentifier,
        payload: String(request.content.data?.payload),
      });
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  // Without the permission, expo-notifications sets an inexact alarm. It cannot report the state.
  get openExactAlarmSettings() {
    const needsPermission =
      Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION;
    return needsPermission
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null;
  },
};
