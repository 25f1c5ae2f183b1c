import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { DeviceServices } from '@/lib/device';
import { getLanguage, i18n } from '@/lib/i18n';
import { startApp } from '@/shell/start-app';

import { loadDemoHousehold } from './load-household';

async function loadDemo(device: DeviceServices): Promise<void> {
  const startup = await startApp(device);
  if (startup.status !== 'ready') return;
  try {
    await i18n.changeLanguage(getLanguage());
    await loadDemoHousehold(startup.dependencies, new Date());
  } finally {
    await startup.dependencies.database.close();
  }
}

/** Renders `children` once the demo household is in the database. */
export function DemoLoader({
  device,
  children,
}: PropsWithChildren<{ device: DeviceServices }>): ReactNode {
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => void loadDemo(device).finally(() => setIsFinished(true)), [device]);
  return isFinished ? children : null;
}
