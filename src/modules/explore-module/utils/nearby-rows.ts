import { couldShareLocation, getIdProvider } from '@/modules/place-module/utils/duplicate-places';
import type { Place } from '@/types/records';
import { calculateDistanceM, getCoordinates, type Coordinates } from '@/utils/distance';
import { createSearchKey } from '@/utils/text';

import type { SearchArea } from './search-area';
import type { SearchResult } from './search-replies';

export interface SavedPlace extends Pick<
  Place,
  'id' | 'name' | 'cuisine' | 'website' | 'lat' | 'lng' | 'externalId' | 'status'
> {
  searchName: string;
  searchCuisine: string | null;
  overallRating: number | null;
  coverFileName: string | null;
}

/** A search result, a saved place, or a result with the saved place that it matches. */
export interface NearbyRow extends Coordinates {
  id: string;
  name: string;
  category: string | null;
  website: string | null;
  distanceM: number;
  result: SearchResult | null;
  savedPlace: SavedPlace | null;
}

/**
 * Returns the results and saved places within `area`, nearest first. `cuisine` filters only saved
 * places that match no result: the provider has filtered `results`.
 */
export function mergeNearbyRows(
  { center, radiusM }: SearchArea,
  results: SearchResult[],
  savedPlaces: SavedPlace[],
  cuisine: string | null,
): NearbyRow[] {
  const findSavedPlace = createSavedPlaceFinder(savedPlaces);
  const resultRows = results
    .map((result) => createResultRow(center, result, findSavedPlace(result)))
    .filter((row) => row.distanceM <= radiusM);

  const matchedPlaces = new Set(resultRows.map((row) => row.savedPlace));
  const cuisineKey = cuisine === null ? null : createSearchKey(cuisine);
  const savedRows = savedPlaces
    .filter((place) => !matchedPlaces.has(place))
    .filter((place) => cuisineKey === null || place.searchCuisine === cuisineKey)
    .flatMap((place) => createSavedRow(center, place) ?? [])
    .filter((row) => row.distanceM <= radiusM);

  return [...resultRows, ...savedRows].sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns `selectedCuisine` and the categories of `rows` once each, in alphabetical order. */
export function listCuisines(rows: NearbyRow[], selectedCuisine: string | null): string[] {
  const spellings = new Set(rows.map((row) => row.category));
  const cuisinesByKey = new Map<string, string>();
  for (const cuisine of [selectedCuisine, ...spellings]) {
    if (cuisine === null) continue;
    const key = createSearchKey(cuisine);
    if (!cuisinesByKey.has(key)) cuisinesByKey.set(key, cuisine);
  }
  return [...cuisinesByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, cuisine]) => cuisine);
}

/** A result matches by `externalId`, or else by name within 100 m unless its provider's id differs. */
function createSavedPlaceFinder(
  savedPlaces: SavedPlace[],
): (result: SearchResult) => SavedPlace | null {
  const placesByExternalId = new Map<string, SavedPlace>();
  const placesByName = new Map<string, SavedPlace[]>();
  for (const place of savedPlaces) {
    if (place.externalId !== null) placesByExternalId.set(place.externalId, place);
    placesByName.set(place.searchName, [...(placesByName.get(place.searchName) ?? []), place]);
  }
  return (result) =>
    placesByExternalId.get(result.externalId) ??
    placesByName
      .get(createSearchKey(result.name))
      ?.find(
        (place) =>
          getIdProvider(place.externalId) !== getIdProvider(result.externalId) &&
          couldShareLocation(place, result),
      ) ??
    null;
}

function createResultRow(
  center: Coordinates,
  result: SearchResult,
  savedPlace: SavedPlace | null,
): NearbyRow {
  return {
    id: `result:${result.externalId}`,
    name: savedPlace?.name ?? result.name,
    category: result.category ?? savedPlace?.cuisine ?? null,
    website: savedPlace?.website ?? result.website,
    lat: result.lat,
    lng: result.lng,
    distanceM: calculateDistanceM(center, result),
    result,
    savedPlace,
  };
}

function createSavedRow(center: Coordinates, savedPlace: SavedPlace): NearbyRow | null {
  const coordinates = getCoordinates(savedPlace);
  if (!coordinates) return null;
  return {
    id: `place:${savedPlace.id}`,
    name: savedPlace.name,
    category: savedPlace.cuisine,
    website: savedPlace.website,
    lat: coordinates.lat,
    lng: coordinates.lng,
    distanceM: calculateDistanceM(center, coordinates),
    result: null,
    savedPlace,
  };
}
