import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Billing, DeviceServices } from '@/lib/device';
import { phoneSpeech } from '@/lib/device/phone/speech';
import { createSqliteConnection } from '@/lib/device/sqlite-connection';

import { BrowserDateTimePicker } from './date-time-picker';
import { browserFiles } from './files';
import { browserAppLock } from './app-lock';
import { browserNotifications } from './notifications';
import { browserPrinter } from './printer';
import { browserScanner } from './scanner';

const DATABASE_NAME = 'klarblatt.db';

/** Stand-ins for the device APIs that the browser preview lacks. Nothing here is encrypted. */
export function createBrowserServices(apiUrl: string, billing: Billing): DeviceServices {
  return {
    apiUrl,
    billing,
    databaseFile: {
      open: async () => createSqliteConnection(await openDatabaseAsync(DATABASE_NAME)),
      erase: () => deleteDatabaseAsync(DATABASE_NAME),
    },
    files: browserFiles,
    appLock: browserAppLock,
    notifications: browserNotifications,
    printer: browserPrinter,
    scanner: browserScanner,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure.${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
      deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
    },
    speech: phoneSpeech,
    DateTimePicker: BrowserDateTimePicker,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  };
}
