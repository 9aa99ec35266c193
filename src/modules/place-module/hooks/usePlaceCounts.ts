import type { UseQueryResult } from '@tanstack/react-query';

import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { countPlaces, type PlaceCounts } from '../repository/place-list-repository';

export function usePlaceCounts(): UseQueryResult<PlaceCounts> {
  return useDiaryQuery(['place-counts'], ({ database }) => countPlaces(database));
}
