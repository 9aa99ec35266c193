import type { DeviceLocation } from '@/adapters/device-location';
import type { Coordinates } from '@/utils/distance';
import { applyTimeout } from '@/utils/timeout';

type PositionResult =
  | { status: 'located'; position: Coordinates }
  | { status: 'denied' | 'blocked' | 'servicesOff' | 'timeout' };

const POSITION_TIMEOUT_MS = 10_000;

/** Asks for permission and takes one fix. The timeout starts once permission is granted. */
export async function requestPosition(location: DeviceLocation): Promise<PositionResult> {
  try {
    if (!(await location.hasServicesEnabled())) return { status: 'servicesOff' };
    const permission = await location.requestPermission();
    if (permission !== 'granted')
      return { status: permission === 'blocked' ? 'blocked' : 'denied' };
    return {
      status: 'located',
      position: await applyTimeout(location.readPosition(), POSITION_TIMEOUT_MS),
    };
  } catch {
    // A fix that fails has the same remedy as one that is late: retry.
    return { status: 'timeout' };
  }
}
