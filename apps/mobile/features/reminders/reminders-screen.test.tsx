import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReminderBanner } from '@/features/medications';
import { createTestDependencies, renderWithDependencies } from '@/test/dependencies';

import { RemindersScreen } from './reminders-screen';

// A finished mutation leaves a garbage collection timer, which would keep Jest running.
jest.useFakeTimers();

test('explains exact alarms on Android until the user has opened their settings', async () => {
  const notifications = { getPermission: async () => 'granted', openExactAlarmSettings: jest.fn() };
  renderWithDependencies(
    <>
      <ReminderBanner />
      <RemindersScreen />
    </>,
    await createTestDependencies({ device: { notifications } }),
  );
  await screen.findByText(/Android may deliver reminders late/);

  fireEvent.press(await screen.findByText("Open the phone's settings"));

  await waitFor(() => expect(screen.queryByText(/Android may deliver/)).not.toBeOnTheScreen());
  expect(notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
