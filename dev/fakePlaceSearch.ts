import type { GeocodedLocation, PlaceSearch } from '@/adapters/place-search';
import { calculateDistanceM } from '@/utils/distance';
import { createSearchKey } from '@/utils/text';

import restaurants from './fake-restaurants.json';

export const SEARCH_MODES = ['normal', 'slow', 'failing', 'empty'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

/** Longer than the app's 10 s timeout. */
const SLOW_REPLY_DELAY_MS = 12_000;

const LOCATIONS: GeocodedLocation[] = [
  { label: 'WC2N 5DU', lat: 51.5074, lng: -0.1278 },
  { label: 'SW1A 1AA', lat: 51.501, lng: -0.1416 },
  { label: 'W1D 3QU', lat: 51.5134, lng: -0.1316 },
  { label: 'SE1 9TG', lat: 51.5076, lng: -0.0994 },
  { label: 'M1 1AE', lat: 53.4812, lng: -2.2355 },
  { label: 'London', lat: 51.5074, lng: -0.1278 },
  { label: 'Covent Garden', lat: 51.5117, lng: -0.124 },
  { label: 'Manchester', lat: 53.4808, lng: -2.2426 },
  { label: 'Edinburgh', lat: 55.9533, lng: -3.1883 },
  { label: 'Brighton', lat: 50.8225, lng: -0.1372 },
];

/** Serves invented restaurants. `getMode` is read on each call; `empty` affects only `nearby`. */
export function createFakePlaceSearch(getMode: () => SearchMode = () => 'normal'): PlaceSearch {
  async function simulateRequest(): Promise<void> {
    if (getMode() === 'failing') throw new Error('Simulated provider failure');
    if (getMode() === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_DELAY_MS));
  }

  return {
    async nearby(lat, lng, radiusM, cuisine) {
      await simulateRequest();
      if (getMode() === 'empty') return [];
      return restaurants
        .filter((restaurant) => calculateDistanceM({ lat, lng }, restaurant) <= radiusM)
        .filter(({ category }) => !cuisine || createMatchKey(category) === createMatchKey(cuisine));
    },
    async geocode(text) {
      await simulateRequest();
      return LOCATIONS.find(({ label }) => createMatchKey(label) === createMatchKey(text)) ?? null;
    },
  };
}

function createMatchKey(text: string): string {
  return createSearchKey(text).replaceAll(' ', '');
}
