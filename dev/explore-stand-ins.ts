import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppDependencies } from '@/adapters/app-dependencies';

import { addDevMenuItems, type DevMenuItem } from './dev-menu';
import { FakeMapView } from './FakeMapView';
import { createFakePlaceSearch, SEARCH_MODES } from './fakePlaceSearch';
import { LazyMapView } from './LazyMapView';
import { readUrlParameter } from './preview/url-parameters';
import { createSimulatedLocation, LOCATION_MODES } from './simulated-location';

interface ModeSetting<Mode> {
  getMode(): Mode;
  menuItems: DevMenuItem[];
}

const isPreview = Platform.OS === 'web';

/** Modes come from the URL in the preview, and from the dev menu on a phone. */
export function createExploreStandIns({ location }: AppDependencies): Partial<AppDependencies> {
  const searchSetting = createModeSetting('search', SEARCH_MODES, 'normal');
  const locationSetting = createModeSetting(
    'location',
    LOCATION_MODES,
    isPreview ? 'prompt' : 'device',
  );
  if (!isPreview) addDevMenuItems([...searchSetting.menuItems, ...locationSetting.menuItems]);

  return {
    placeSearch: isRemoved('search') ? null : createFakePlaceSearch(searchSetting.getMode),
    location: createSimulatedLocation(locationSetting.getMode, location),
    MapView: isRemoved('map') ? null : selectMapView(),
  };
}

function createModeSetting<Mode extends string>(
  name: string,
  modes: readonly Mode[],
  defaultMode: Mode,
): ModeSetting<Mode> {
  let currentMode =
    modes.find((mode) => isPreview && mode === readUrlParameter(name)) ?? defaultMode;
  return {
    getMode: () => currentMode,
    menuItems: modes.map((mode) => ({
      name: `Explore ${name}: ${mode}`,
      callback: () => (currentMode = mode),
    })),
  };
}

function isRemoved(parameterName: string): boolean {
  return isPreview && readUrlParameter(parameterName) === 'none';
}

/** Expo Go on iOS has no Google provider, whatever the key. */
function selectMapView(): AppDependencies['MapView'] {
  const hasGoogleProvider =
    Platform.OS === 'android' || (Platform.OS === 'ios' && !isRunningInExpoGo());
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey;
  return hasGoogleProvider && hasApiKey ? LazyMapView : FakeMapView;
}
