import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LanguageCode } from '@/lib/i18n/languages';

export type ThemeMode = 'system' | 'light' | 'dark';

/** Stored unencrypted, so no field may hold health data. */
export interface Preferences {
  /** `null` follows the device's language. */
  language: LanguageCode | null;
  themeMode: ThemeMode;
  isColorVisionMode: boolean;
  /** The last target language of a translation; `null` follows the interface language. */
  targetLanguage: LanguageCode | null;
  areMedicationNamesInReminders: boolean;
  isAppLockEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  themeMode: 'system',
  isColorVisionMode: false,
  targetLanguage: null,
  areMedicationNamesInReminders: false,
  isAppLockEnabled: false,
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
