import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { AppLock } from '../app-lock.types';

const MAX_BLUR_INTENSITY = 1;

/** Sets FLAG_SECURE, which also blocks screenshots. A recreated activity's window lacks the flag. */
function secureAndroidWindows(): Promise<void> {
  let activationCount = 0;
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    activationCount += 1;
    // The library skips the native call for a key that it has seen.
    void preventScreenCaptureAsync(`activation-${activationCount}`);
  });
  return preventScreenCaptureAsync();
}

export const phoneAppLock: AppLock = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    return (await authenticateAsync({ promptMessage })).success ? 'authenticated' : 'refused';
  },
  maskAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : secureAndroidWindows(),
};
