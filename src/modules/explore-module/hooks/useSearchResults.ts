import { useEffect, useEffectEvent } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { PlaceSearch } from '@/adapters/place-search';

import { createCacheKey, type CacheEntry, type NearbyCache } from '../services/nearby-cache';
import type { NearbyQuery } from '../services/search-service';
import type { SearchResult } from '../utils/search-replies';
import { useIsActive } from './useIsActive';

export interface SearchResults {
  status: CacheEntry['status'] | 'disabled';
  results: SearchResult[];
  retrySearch(): void;
}

const NO_RESULTS: SearchResult[] = [];

/** Sends `query` only while the screen is active. A null `placeSearch` disables the search. */
export function useSearchResults(
  cache: StoreApi<NearbyCache>,
  placeSearch: PlaceSearch | null,
  query: NearbyQuery,
): SearchResults {
  const key = createCacheKey(query);
  const entry = useStore(cache, ({ entries }) => entries[key]);

  function loadResults(): void {
    if (placeSearch) void cache.getState().loadResults(placeSearch, query);
  }

  const isActive = useIsActive();
  const loadCurrentResults = useEffectEvent(loadResults);
  useEffect(() => {
    if (isActive) loadCurrentResults();
  }, [isActive, key, placeSearch]);

  // Loading another query evicts this one's entry once it has expired.
  const hasEntry = entry !== undefined;
  useEffect(() => {
    if (isActive && !hasEntry && !cache.getState().entries[key]) loadCurrentResults();
  }, [isActive, hasEntry, cache, key]);

  if (!placeSearch) return { status: 'disabled', results: NO_RESULTS, retrySearch: loadResults };
  return {
    status: entry?.status ?? 'loading',
    results: entry?.results ?? NO_RESULTS,
    retrySearch: loadResults,
  };
}
