import type { GeocodedLocation, PlaceSearch } from '@/adapters/place-search';
import { applyTimeout } from '@/utils/timeout';

import type { SearchArea } from '../utils/search-area';
import { geocodeReplySchema, parseNearbyReply, type SearchResult } from '../utils/search-replies';

export interface NearbyQuery extends SearchArea {
  cuisine: string | null;
}

const PROVIDER_TIMEOUT_MS = 10_000;

export async function fetchNearbyResults(
  placeSearch: PlaceSearch,
  { center, radiusM, cuisine }: NearbyQuery,
): Promise<SearchResult[]> {
  const request = placeSearch.nearby(center.lat, center.lng, radiusM, cuisine ?? undefined);
  return parseNearbyReply(await applyTimeout(request, PROVIDER_TIMEOUT_MS));
}

/** Resolves to null for an unknown postcode or town. */
export async function fetchTownLocation(
  placeSearch: PlaceSearch,
  text: string,
): Promise<GeocodedLocation | null> {
  return geocodeReplySchema.parse(
    await applyTimeout(placeSearch.geocode(text), PROVIDER_TIMEOUT_MS),
  );
}
