import { Appearance } from 'react-native';

/** Makes the keyboard, pickers and share sheet follow the app's appearance setting. */
export function setNativeAppearance(appearance: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
