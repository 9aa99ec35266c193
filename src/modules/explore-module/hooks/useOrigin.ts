import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { readLatestPlaceLocation } from '../repository/saved-place-repository';
import { createOriginStore, isLocationProblem, type OriginState } from '../services/origin-store';
import { useIsActive } from './useIsActive';

/**
 * Refreshes the position whenever the screen becomes active. With neither a position nor a search
 * for a town, the origin is the diary's latest place, so that saved places still appear.
 */
export function useOrigin(isSearchUnavailable: boolean): OriginState {
  const { location, getNow } = useRuntime();
  const [store] = useState(() => createOriginStore(location, getNow));
  const state = useStore(store);

  const isActive = useIsActive();
  useEffect(() => {
    if (isActive) void store.getState().refreshPosition();
  }, [isActive, store]);

  const latestPlace = useDiaryQuery(['latestPlaceLocation'], ({ database }) =>
    readLatestPlaceLocation(database),
  );
  const isFallbackNeeded = isSearchUnavailable && isLocationProblem(state.locationStatus);
  const fallbackOrigin = isFallbackNeeded ? latestPlace.data : null;
  return { ...state, origin: state.origin ?? fallbackOrigin ?? null };
}
