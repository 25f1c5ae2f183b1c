import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { restartApp } from '@/store/app-run';
import { selectSharedProfile } from '@/store/shared-profile';

/** Lets the screen catalogue move between screens without reloading the bundle. */
export function exposeTestHooks(): void {
  Object.assign(window, {
    testHooks: {
      navigate: router.navigate,
      restartApp(fontScale: number): void {
        // A browser has no system font scale, so `useWindowDimensions` would always report 1.
        Dimensions.get('window').fontScale = fontScale;
        selectSharedProfile(null);
        restartApp();
      },
    },
  });
}
