import { requireOptionalNativeModule } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { DevSettings } from 'react-native';

export interface DevMenuItem {
  name: string;
  callback(): void;
}

/** Expo Go may lack the module behind Expo's menu API. The items then go in React Native's menu. */
export function addDevMenuItems(items: DevMenuItem[]): void {
  if (requireOptionalNativeModule('ExpoDevMenu')) {
    void registerDevMenuItems(items.map((item) => ({ ...item, shouldCollapse: true })));
  } else {
    items.forEach(({ name, callback }) => DevSettings.addMenuItem(name, callback));
  }
}
