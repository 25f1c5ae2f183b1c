import { useColorScheme } from 'react-native';

import { usePreferences } from '@/store/preferences';

import { PALETTES, type ColorScheme, type Palette } from './palettes';

export function useResolvedColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  const themeMode = usePreferences((state) => state.themeMode);
  if (themeMode !== 'system') return themeMode;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  const palettes = PALETTES[useResolvedColorScheme()];
  const isColorVisionMode = usePreferences((state) => state.isColorVisionMode);
  return isColorVisionMode ? palettes.colorVision : palettes.standard;
}
