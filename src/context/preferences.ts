import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/palette';
import type { Settings } from '@/types/records';

export const SettingsContext = createContext<Settings | null>(null);

/** Separate from the settings, so that a change of another setting re-renders no component. */
export const AppearanceContext = createContext<Settings['appearance']>('system');

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings requires a SettingsContext provider');
  return settings;
}

export function useIsDark(): boolean {
  const systemScheme = useColorScheme();
  const appearance = use(AppearanceContext);
  return (appearance === 'system' ? systemScheme : appearance) === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? DARK_PALETTE : LIGHT_PALETTE;
}
