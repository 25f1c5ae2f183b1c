import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { PortalHost, ToastHost } from '@/components/ui';
import { AppLockGate } from '@/features/settings';
import type { AppLock } from '@/lib/device';
import { useDirection } from '@/lib/i18n';
import { usePalette, useResolvedColorScheme } from '@/lib/theme';

/** Sets the layout direction and hosts sheets, toasts and, above them, the lock screen. */
export function AppFrame({
  appLock,
  children,
}: PropsWithChildren<{ appLock: AppLock }>): ReactElement {
  const direction = useDirection();
  const backgroundColor = usePalette().page;
  const colorScheme = useResolvedColorScheme();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={{ flex: 1, direction, backgroundColor }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <AppLockGate appLock={appLock}>
        <PortalHost>{children}</PortalHost>
        <ToastHost />
      </AppLockGate>
    </View>
  );
}
