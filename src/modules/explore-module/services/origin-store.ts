import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceLocation, LocationPermission } from '@/adapters/device-location';
import type { PlaceSearch } from '@/adapters/place-search';
import { requestPosition } from '@/hooks/position-request';
import { MS_PER_MINUTE } from '@/utils/dates';
import type { Coordinates } from '@/utils/distance';

import { fetchTownLocation } from './search-service';

/** The point that distances are measured from. `label` is null for the phone's own position. */
export interface Origin extends Coordinates {
  label: string | null;
}

export type LocationProblem = 'undetermined' | 'denied' | 'blocked' | 'servicesOff' | 'timeout';
export type LocationStatus = 'idle' | 'locating' | LocationProblem;
export type TownSearchError = 'blank' | 'unknown' | 'failed';

export interface OriginState {
  origin: Origin | null;
  locationStatus: LocationStatus;
  /** Takes a fix if permission is granted and the origin is missing or an old fix. Never prompts. */
  refreshPosition(): Promise<void>;
  /** Asks for permission if necessary and takes a fix. */
  locateDevice(): Promise<void>;
  /** Resolves to null on success. */
  searchTown(placeSearch: PlaceSearch, text: string): Promise<TownSearchError | null>;
}

const FIX_LIFETIME_MS = 2 * MS_PER_MINUTE;

export function isLocationProblem(status: LocationStatus): status is LocationProblem {
  return status !== 'idle' && status !== 'locating';
}

export function createOriginStore(
  location: DeviceLocation,
  getNow: () => Date,
): StoreApi<OriginState> {
  let requestCount = 0;
  let appliedRequestId = 0;
  let fixedAtMs = 0;

  return createStore<OriginState>((set, get) => {
    /** Returns a setter that does nothing once a later request has changed the state. */
    function startRequest(): (changes: Partial<OriginState>) => void {
      const requestId = (requestCount += 1);
      return (changes) => {
        if (requestId < appliedRequestId) return;
        appliedRequestId = requestId;
        set(changes);
      };
    }

    /** A town stays as the origin, but an earlier fix no longer says where the phone is. */
    function describeProblem(locationStatus: LocationProblem): Partial<OriginState> {
      const { origin } = get();
      return { locationStatus, origin: origin?.label ? origin : null };
    }

    function isFixNeeded(): boolean {
      const { origin, locationStatus } = get();
      if (locationStatus === 'locating' || origin?.label) return false;
      return !origin || getNow().getTime() - fixedAtMs >= FIX_LIFETIME_MS;
    }

    return {
      origin: null,
      locationStatus: 'idle',
      async refreshPosition() {
        if (!isFixNeeded()) return;
        const access = await readLocationAccess(location).catch(() => 'timeout' as const);
        if (!isFixNeeded()) return;
        if (access === 'granted') await get().locateDevice();
        else set(describeProblem(access));
      },
      async locateDevice() {
        const applyChanges = startRequest();
        applyChanges({ locationStatus: 'locating' });
        const result = await requestPosition(location);
        if (result.status !== 'located') return applyChanges(describeProblem(result.status));
        fixedAtMs = getNow().getTime();
        applyChanges({ locationStatus: 'idle', origin: { ...result.position, label: null } });
      },
      async searchTown(placeSearch, text) {
        if (text.trim() === '') return 'blank';
        const applyChanges = startRequest();
        const [outcome] = await Promise.allSettled([fetchTownLocation(placeSearch, text.trim())]);
        if (outcome.status === 'rejected') return 'failed';
        if (!outcome.value) return 'unknown';
        applyChanges({ locationStatus: 'idle', origin: outcome.value });
        return null;
      },
    };
  });
}

/** Services come first, because iOS reports a denial while they are off. */
async function readLocationAccess(
  location: DeviceLocation,
): Promise<LocationPermission | 'servicesOff'> {
  return (await location.hasServicesEnabled()) ? location.readPermission() : 'servicesOff';
}
