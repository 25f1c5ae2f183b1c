import { loadAsync as loadFonts } from 'expo-font';

import { ICON_FONT_ASSETS } from '@/components/ui';
import type { Dependencies } from '@/lib/dependencies';
import type { DeviceServices } from '@/lib/device';
import { FONT_ASSETS } from '@/lib/theme';
import { useActiveProfileStore } from '@/store/active-profile';
import { usePreferences } from '@/store/preferences';

import { openDependencies } from './open-dependencies';

export type Startup =
  | { status: 'ready'; dependencies: Dependencies }
  | { status: 'database_unreadable'; error: unknown };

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
