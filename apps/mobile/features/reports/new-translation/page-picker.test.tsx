import { screen, userEvent } from '@testing-library/react-native';

import { createTestDependencies, renderWithDependencies } from '@/test/dependencies';

import { PagePicker } from './page-picker';
import { usePages } from './use-pages';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false, status: 'denied' }),
}));

function PagePickerWithState() {
  return <PagePicker pageList={usePages()} />;
}

async function renderWithDeniedCamera() {
  const openSystemSettings = jest.fn();
  renderWithDependencies(
    <PagePickerWithState />,
    await createTestDependencies({ device: { openSystemSettings } }),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Camera' }));
  return {
    openSystemSettings,
    settingsButton: await screen.findByRole('button', { name: "Open the phone's settings" }),
  };
}

test('offers the system settings when the camera is denied', async () => {
  const { openSystemSettings, settingsButton } = await renderWithDeniedCamera();

  await userEvent.press(settingsButton);

  expect(openSystemSettings).toHaveBeenCalled();
});

test('keeps files available when the camera is denied', async () => {
  await renderWithDeniedCamera();

  expect(screen.getByRole('button', { name: 'File' })).toBeEnabled();
});
