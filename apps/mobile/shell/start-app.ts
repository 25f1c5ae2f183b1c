import { loadAsync as loadFonts } from 'expo-font';

import { ICON_FONT_ASSETS } from '@/components/ui';
import { createApiClient } from '@/lib/api';
import { createDatabase, MIGRATIONS } from '@/lib/database';
import type { Dependencies } from '@/lib/dependencies';
import type { DeviceServices } from '@/lib/device';
import { FONT_ASSETS } from '@/lib/theme';
import { useActiveProfileStore } from '@/store/active-profile';
import { usePreferences } from '@/store/preferences';

export type Startup =
  | { status: 'ready'; dependencies: Dependencies }
  | { status: 'database_unreadable'; error: unknown };

async function openDependencies(device: DeviceServices): Promise<Dependencies> {
  const connection = await device.databaseFile.open();
  try {
    return {
      device,
      database: await createDatabase(connection, MIGRATIONS),
      api: createApiClient(device),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Loads what the first screen needs. Needs no connection. */
export async function startApp(device: DeviceServices): Promise<Startup> {
  const [startup] = await Promise.all([
    openDependencies(device).then(
      (dependencies): Startup => ({ status: 'ready', dependencies }),
      (error: unknown): Startup => ({ status: 'database_unreadable', error }),
    ),
    loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS }),
    usePreferences.persist.rehydrate(),
    useActiveProfileStore.persist.rehydrate(),
  ]);
  return startup;
}
