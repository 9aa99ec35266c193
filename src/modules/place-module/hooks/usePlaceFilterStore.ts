import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { INITIAL_PLACE_FILTER, type PlaceFilter } from '../utils/place-filter';

export type PlaceFilterStore = StoreApi<PlaceFilter>;

/** One store per screen, so that typing re-renders only the search input and the list. */
export function usePlaceFilterStore(status: PlaceFilter['status']): PlaceFilterStore {
  const [store] = useState(() =>
    createStore<PlaceFilter>(() => ({ ...INITIAL_PLACE_FILTER, status })),
  );
  return store;
}
