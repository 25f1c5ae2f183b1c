import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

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
  useEffect(() => void startApp(device).then(setStartup), [device]);

  if (!startup) return null;
  if (startup.status === 'database_unreadable') {
    return (
      <AppFrame>
        <DatabaseRecoveryScreen device={device} />
      </AppFrame>
    );
  }
  return (
    <AppProviders dependencies={startup.dependencies}>
      <AppFrame>
        <ExpoRoot context={routeContext} />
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
