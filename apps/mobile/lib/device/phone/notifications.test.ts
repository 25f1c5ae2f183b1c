import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { phoneNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';

function createResponse(actionIdentifier) {
  const request = { identifier: 'dose_1', content: { data: { payload: '{}' } } };
  return { actionIdentifier, notification: { request } };
}

beforeEach(() => jest.clearAllMocks());

test('creates a channel on Android only', async () => {
  await phoneNotifications.configure('Reminders', []);

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('registers actions that open the app', async () => {
  await phoneNotifications.configure('Reminders', [
    { id: 'dose', actions: [{ id: 'taken', title: 'Taken' }] },
  ]);

  expect(ExpoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
    { identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
  ]);
});

test('shows notifications while the app is in the foreground', async () => {
  await phoneNotifications.configure('Reminders', []);

  const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ canAskAgain: true, status: 'granted' }, 'granted'],
  [{ canAskAgain: true, status: 'denied' }, 'requestable'],
  [{ canAskAgain: false, status: 'denied' }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await phoneNotifications.getPermission()).toBe(expectedPermission);
});

test('schedules under the given id, whether or not exact alarms are allowed', async () => {
  const request = { id: 'dose_1', fireAt: 1_000, title: 'Anna', body: 'Text', payload: '{}' };

  await phoneNotifications.schedule({ ...request, categoryId: 'dose' });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'dose_1',
    content: expect.objectContaining({ categoryIdentifier: 'dose', data: { payload: '{}' } }),
    trigger: { type: 'date', date: 1_000, channelId: 'reminders' },
  });
});

test('delivers the response that launched the app, and clears it', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('taken'));
  const listener = jest.fn();

  phoneNotifications.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([
    [{ notificationId: 'dose_1', actionId: 'taken', payload: '{}' }],
  ]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap on the notification as no action', () => {
  const listener = jest.fn();
  phoneNotifications.subscribeToResponses(listener);

  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse(ExpoNotifications.DEFAULT_ACTION_IDENTIFIER));

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ actionId: null }));
});

test.each([
  [30, false],
  [34, isAndroid],
])('at system version %d, opens the exact-alarm settings: %s', async (version, isExpected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await phoneNotifications.openExactAlarmSettings?.();

  expect(sendIntent.mock.calls).toEqual(
    isExpected ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
  );
});
