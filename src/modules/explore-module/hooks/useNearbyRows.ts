import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { PlaceSearch } from '@/adapters/place-search';
import { useRuntime } from '@/context/runtime';
import { DIARY_QUERY_KEY } from '@/hooks/useDiaryQuery';

import { readSavedPlaces } from '../repository/saved-place-repository';
import type { NearbyCache } from '../services/nearby-cache';
import { listCuisines, mergeNearbyRows, type NearbyRow } from '../utils/nearby-rows';
import { roundSearchArea, type SearchArea } from '../utils/search-area';
import { useSearchResults, type SearchResults } from './useSearchResults';

export interface NearbyRows {
  rows: NearbyRow[];
  cuisines: string[];
  search: SearchResults;
  savedPlacesQuery: UseQueryResult;
}

/** Combines the search results in `area` with the diary's places there. */
export function useNearbyRows(
  cache: StoreApi<NearbyCache>,
  placeSearch: PlaceSearch | null,
  area: SearchArea,
  cuisine: string | null,
): NearbyRows {
  const { database } = useRuntime();
  const roundedArea = roundSearchArea(area);
  // The unfiltered search always runs, because it supplies the choice of cuisines.
  const unfilteredSearch = useSearchResults(cache, placeSearch, { ...roundedArea, cuisine: null });
  const filteredSearch = useSearchResults(cache, cuisine === null ? null : placeSearch, {
    ...roundedArea,
    cuisine,
  });
  const search = cuisine === null ? unfilteredSearch : filteredSearch;

  const externalIds = search.results.map((result) => result.externalId);
  const savedPlacesQuery = useQuery({
    queryKey: [DIARY_QUERY_KEY, 'savedPlaces', area, externalIds],
    queryFn: () => readSavedPlaces(database, area, externalIds),
    placeholderData: keepPreviousData,
  });
  const savedPlaces = savedPlacesQuery.data ?? [];

  const unfilteredRows = mergeNearbyRows(area, unfilteredSearch.results, savedPlaces, null);
  return {
    rows:
      cuisine === null
        ? unfilteredRows
        : mergeNearbyRows(area, search.results, savedPlaces, cuisine),
    cuisines: listCuisines(unfilteredRows, cuisine),
    search,
    savedPlacesQuery,
  };
}
