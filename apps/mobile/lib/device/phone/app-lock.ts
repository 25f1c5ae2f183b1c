import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppLock } from '../app-lock.types';

const MAX_BLUR_INTENSITY = 1;

export const phoneAppLock: AppLock = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    return (await authenticateAsync({ promptMessage })).success ? 'authenticated' : 'refused';
  },
  // Android masks the app switcher through FLAG_SECURE, which also blocks screenshots.
  maskAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
};
