import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaceSearch } from '@/adapters/place-search';
import { MS_PER_MINUTE } from '@/utils/dates';

import type { SearchResult } from '../utils/search-replies';
import { fetchNearbyResults, type NearbyQuery } from './search-service';

export interface CacheEntry {
  status: 'loading' | 'loaded' | 'failed';
  results: SearchResult[];
  requestedAtMs: number;
}

export interface NearbyCache {
  /** Keyed by `createCacheKey`, so a reply can reach only the query that asked for it. */
  entries: Record<string, CacheEntry>;
  /** Drops expired entries, then sends `query` unless its results are cached. */
  loadResults(placeSearch: PlaceSearch, query: NearbyQuery): Promise<void>;
}

const CACHE_LIFETIME_MS = 10 * MS_PER_MINUTE;

export function createCacheKey({ center, radiusM, cuisine }: NearbyQuery): string {
  return JSON.stringify([center.lat, center.lng, radiusM, cuisine]);
}

export function createNearbyCache(getNow: () => Date): StoreApi<NearbyCache> {
  return createStore<NearbyCache>((set, get) => ({
    entries: {},
    async loadResults(placeSearch, query) {
      const key = createCacheKey(query);
      const requestedAtMs = getNow().getTime();
      const freshEntries = Object.fromEntries(
        Object.entries(get().entries).filter(
          ([, entry]) => requestedAtMs - entry.requestedAtMs < CACHE_LIFETIME_MS,
        ),
      );
      if (freshEntries[key]?.status === 'loaded') return;

      const pendingEntry: CacheEntry = { status: 'loading', results: [], requestedAtMs };
      set({ entries: { ...freshEntries, [key]: pendingEntry } });
      const settledEntry = await fetchNearbyResults(placeSearch, query).then(
        (results): CacheEntry => ({ ...pendingEntry, status: 'loaded', results }),
        (): CacheEntry => ({ ...pendingEntry, status: 'failed' }),
      );
      const isLatestRequest = get().entries[key] === pendingEntry;
      if (isLatestRequest) set({ entries: { ...get().entries, [key]: settledEntry } });
    },
  }));
}
