import type { PlaceStatus } from '@/types/records';

export type PlaceSort = 'lastVisit' | 'rating' | 'name';

export interface PlaceFilter {
  searchText: string;
  status: PlaceStatus | 'all';
  cuisine: string | null;
  sort: PlaceSort;
}

export const INITIAL_PLACE_FILTER: PlaceFilter = {
  searchText: '',
  status: 'all',
  cuisine: null,
  sort: 'lastVisit',
};
