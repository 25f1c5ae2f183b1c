import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { phoneAppLock } from './app-lock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test.each([
  ['authenticated', SecurityLevel.SECRET, { success: true }],
  ['refused', SecurityLevel.BIOMETRIC_STRONG, { success: false, error: 'not_available' }],
  ['unavailable', SecurityLevel.NONE, { success: false, error: 'not_enrolled' }],
])('reports %s', async (expectedResult, securityLevel, systemResult) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);
  authenticateAsync.mockResolvedValue(systemResult);

  expect(await phoneAppLock.authenticate('Unlock')).toBe(expectedResult);
});

test("masks the app switcher with the platform's own function", async () => {
  await phoneAppLock.maskAppSwitcher();

  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('secures the window again when the app returns to the foreground', async () => {
    await phoneAppLock.maskAppSwitcher();
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    handleChange('active');

    expect(preventScreenCaptureAsync).toHaveBeenLastCalledWith('activation-1');
  });
}
