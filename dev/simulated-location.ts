import type { DeviceLocation, LocationPermission } from '@/adapters/device-location';

export const LOCATION_MODES = [
  'device',
  'london',
  'prompt',
  'denied',
  'blocked',
  'off',
  'timeout',
] as const;
export type LocationMode = (typeof LOCATION_MODES)[number];

const TRAFALGAR_SQUARE = { lat: 51.508, lng: -0.1281 };

/** `device` uses `deviceLocation`. `prompt` is `london` with a permission that is not yet granted. */
export function createSimulatedLocation(
  getMode: () => LocationMode,
  deviceLocation: DeviceLocation,
): DeviceLocation {
  let wasPrompted = false;

  async function readPermission(): Promise<LocationPermission> {
    const mode = getMode();
    if (mode === 'denied' || mode === 'blocked') return mode;
    return mode === 'prompt' && !wasPrompted ? 'undetermined' : 'granted';
  }

  const simulatedLocation: DeviceLocation = {
    readPermission,
    requestPermission() {
      wasPrompted = true;
      return readPermission();
    },
    hasServicesEnabled: async () => getMode() !== 'off',
    readPosition: async () =>
      getMode() === 'timeout' ? new Promise(() => undefined) : TRAFALGAR_SQUARE,
  };

  const getSource = (): DeviceLocation =>
    getMode() === 'device' ? deviceLocation : simulatedLocation;
  return {
    readPermission: () => getSource().readPermission(),
    requestPermission: () => getSource().requestPermission(),
    hasServicesEnabled: () => getSource().hasServicesEnabled(),
    readPosition: () => getSource().readPosition(),
  };
}
