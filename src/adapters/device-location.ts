import * as Location from 'expo-location';

import type { Coordinates } from '@/utils/distance';

/** `blocked` is a denial that only the system settings can undo. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface DeviceLocation {
  readPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Services that are turned off are not a denial. */
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout of its own. */
  readPosition(): Promise<Coordinates>;
}

export const deviceLocation: DeviceLocation = {
  readPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: Location.hasServicesEnabledAsync,
  async readPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android would otherwise ask to turn on Google's network location, and fail if refused.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

function toPermission({ status, canAskAgain }: Location.PermissionResponse): LocationPermission {
  return status === Location.PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;
}
