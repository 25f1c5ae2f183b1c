import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErasureScreen } from '@/features/settings';
import type { DeviceServices } from '@/lib/device';
import { synchronizeLanguage } from '@/lib/i18n';
import { useAppRun } from '@/store/app-run';

import { AppFrame } from './app-frame';
import { AppProviders } from './app-providers';
import { DatabaseRecoveryScreen } from './database-recovery-screen';
import { startApp, type Startup } from './start-app';

const routeContext = require.context('../app', true, /\.tsx$/);

function AppRun({ device }: { device: DeviceServices }): ReactElement | null {
  const [startup, setStartup] = useState<Startup | null>(null);
  const isErasing = useAppRun((state) => state.isErasing);
  useEffect(() => void startApp(device).then(setStartup), [device]);

  if (!startup) return null;
  if (startup.status === 'database_unreadable') {
    return (
      <AppFrame appLock={device.appLock}>
        <DatabaseRecoveryScreen device={device} />
      </AppFrame>
    );
  }
  return (
    <AppProviders dependencies={startup.dependencies}>
      <AppFrame appLock={device.appLock}>
        {isErasing ? (
          <ErasureScreen dependencies={startup.dependencies} />
        ) : (
          <ExpoRoot context={routeContext} />
        )}
      </AppFrame>
    </AppProviders>
  );
}

export function AppRoot({ device }: { device: DeviceServices }): ReactElement {
  const runIndex = useAppRun((state) => state.runIndex);
  useEffect(synchronizeLanguage, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRun key={runIndex} device={device} />
    </SafeAreaProvider>
  );
}
