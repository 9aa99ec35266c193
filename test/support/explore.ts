import { FakeMapView } from '@dev/FakeMapView';
import { createFakePlaceSearch, type SearchMode } from '@dev/fakePlaceSearch';
import { createSimulatedLocation, type LocationMode } from '@dev/simulated-location';
import { act, screen } from '@testing-library/react-native';

import type { AppDependencies } from '@/adapters/app-dependencies';
import type { Place, Visit } from '@/types/records';

import { flushUpdates, pressTab, renderApp } from './render-app';

interface ExploreOptions {
  places?: Place[];
  visits?: Visit[];
  search?: SearchMode;
  location?: LocationMode;
  isOnline?: boolean;
  overrides?: Partial<AppDependencies>;
}

/** The fields of the result `fake:42` as a saved place. */
export const HARBOUR_FIELDS = {
  externalId: 'fake:42',
  cuisine: 'Noodles',
  lat: 51.5072,
  lng: -0.1276,
};

/** Starts the app with the Explore stand-ins. A test can change the returned `modes`. */
export async function renderAppWithExplore({
  places = [],
  visits = [],
  search = 'normal',
  location = 'london',
  isOnline = true,
  overrides,
}: ExploreOptions = {}) {
  const modes = { search, location };
  const placeSearch = createFakePlaceSearch(() => modes.search);
  const deviceLocation = createSimulatedLocation(() => modes.location, null);
  jest.spyOn(placeSearch, 'nearby');
  jest.spyOn(placeSearch, 'geocode');
  jest.spyOn(deviceLocation, 'requestPermission');
  const listeners = new Set<(isOnline: boolean) => void>();

  const device = await renderApp(
    { places, visits },
    {
      placeSearch,
      location: deviceLocation,
      MapView: FakeMapView,
      connectivity: {
        readIsOnline: async () => isOnline,
        addListener(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      ...overrides,
    },
  );

  async function setOnline(value: boolean) {
    isOnline = value;
    act(() => listeners.forEach((listener) => listener(value)));
    await flushUpdates();
  }

  return { ...device, modes, setOnline };
}

export async function openExplore(options?: ExploreOptions) {
  const device = await renderAppWithExplore(options);
  await pressTab('Explore');
  // The fix, the search and the read of saved places each wait for the one before.
  await flushUpdates();
  return device;
}

/** Returns the names in the list. FlashList recycles rows, so the order holds only at first. */
export function listRowNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Directions: / })
    .map((button) => button.props.accessibilityLabel.replace('Directions: ', ''));
}

export async function countPlaces({ database }): Promise<number> {
  const [{ placeCount }] = await database.query('SELECT count(*) AS placeCount FROM places');
  return placeCount;
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
