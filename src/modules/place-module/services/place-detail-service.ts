import type { ServiceContext } from '@/context/runtime';
import {
  countDishes,
  readMenuPage,
  readRepeatNameKeys,
  type MenuDish,
} from '@/modules/visit-module/repository/dish-repository';
import {
  readVisitNotePage,
  readVisitPage,
  type VisitListEntry,
  type VisitNote,
} from '@/modules/visit-module/repository/visit-list-repository';
import type { PlaceDetailTab } from '@/types/routes';

import {
  countPlacePhotos,
  readPlaceSummary,
  type PlaceSummary,
} from '../repository/place-repository';

export interface PlaceDetail extends PlaceSummary {
  dishCount: number;
  photoCount: number;
  /** The dishes that "Same as last time" starts with. */
  repeatNameKeys: string[];
}

export type PlaceDetailRow = { key: string } & (
  | { type: 'visit'; visit: VisitListEntry }
  | { type: 'dish'; dish: MenuDish }
  | { type: 'note'; note: VisitNote }
);

export async function readPlaceDetail(
  { database }: ServiceContext,
  placeId: string,
): Promise<PlaceDetail | null> {
  const place = await readPlaceSummary(database, placeId);
  return (
    place && {
      ...place,
      dishCount: await countDishes(database, placeId),
      photoCount: await countPlacePhotos(database, placeId),
      repeatNameKeys: await readRepeatNameKeys(database, placeId),
    }
  );
}

/** `searchText` filters the menu only. */
export async function readPlaceDetailRows(
  { database }: ServiceContext,
  { placeId, tab, searchText }: { placeId: string; tab: PlaceDetailTab; searchText: string },
  offset: number,
): Promise<PlaceDetailRow[]> {
  switch (tab) {
    case 'visits':
      return (await readVisitPage(database, placeId, offset)).map((visit) => ({
        key: `visit/${visit.id}`,
        type: 'visit',
        visit,
      }));
    case 'menu':
      return (await readMenuPage(database, placeId, searchText, offset)).map((dish) => ({
        key: `dish/${dish.nameKey}`,
        type: 'dish',
        dish,
      }));
    case 'notes':
      return (await readVisitNotePage(database, placeId, offset)).map((note) => ({
        key: `note/${note.id}`,
        type: 'note',
        note,
      }));
  }
}
