import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import type { DeviceServices } from '@/lib/device';
import { observeConnectivity } from '@/lib/query';

import { AppRoot } from './app-root';

/** `Wrapper` lets an entry point render its own views around the app. */
export function registerApp(
  device: DeviceServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  observeConnectivity(device.apiUrl);
  device.files.deleteTemporaryFiles();
  void device.appLock.maskAppSwitcher();
  registerRootComponent(() => (
    <Wrapper>
      <AppRoot device={device} />
    </Wrapper>
  ));
}
