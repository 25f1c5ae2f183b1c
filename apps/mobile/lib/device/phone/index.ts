import { Linking } from 'react-native';

import type { Billing } from '../billing.types';
import type { DeviceServices } from '../device.types';
import { createPhoneBilling } from './billing';
import { createPhoneDatabaseFile } from './database-file';
import { PhoneDateTimePicker } from './date-time-picker';
import { phoneFiles } from './files';
import { phoneAppLock } from './app-lock';
import { phoneNotifications } from './notifications';
import { phonePrinter } from './printer';
import { phoneScanner } from './scanner';
import { phoneSecureStorage } from './secure-storage';
import { phoneSpeech } from './speech';

export function createPhoneServices(apiUrl: string, billing: Billing): DeviceServices {
  return {
    apiUrl,
    billing,
    databaseFile: createPhoneDatabaseFile(phoneSecureStorage),
    files: phoneFiles,
    appLock: phoneAppLock,
    notifications: phoneNotifications,
    printer: phonePrinter,
    scanner: phoneScanner,
    secureStorage: phoneSecureStorage,
    speech: phoneSpeech,
    DateTimePicker: PhoneDateTimePicker,
    openSystemSettings: () => Linking.openSettings(),
  };
}

/** The release's services. */
export function createDeviceServices(): DeviceServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL at build time, but is ${apiUrl}`);
  }
  return createPhoneServices(apiUrl.replace(/\/$/, ''), createPhoneBilling());
}
