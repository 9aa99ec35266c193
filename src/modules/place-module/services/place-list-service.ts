import type { ServiceContext } from '@/context/runtime';
import { splitSearchTerms } from '@/utils/text';

import {
  readMatchingTexts,
  readPlacePage,
  type PlaceListRow,
} from '../repository/place-list-repository';
import type { PlaceFilter } from '../utils/place-filter';
import { selectBestMatch, type SearchMatch } from '../utils/search-match';

export interface PlaceListEntry extends PlaceListRow {
  match: SearchMatch | null;
}

/** Returns one page of places, each with the reason why it matched unless its name explains it. */
export async function listPlaces(
  { database }: ServiceContext,
  filter: PlaceFilter,
  offset: number,
): Promise<PlaceListEntry[]> {
  const terms = splitSearchTerms(filter.searchText);
  const listTermsOutsideName = (place: PlaceListRow): string[] =>
    terms.filter((term) => !place.searchName.includes(term));

  const places = await readPlacePage(database, filter, offset);
  const unexplainedIds = places
    .filter((place) => listTermsOutsideName(place).length > 0)
    .map((place) => place.id);
  const matchingTexts =
    unexplainedIds.length > 0 ? await readMatchingTexts(database, unexplainedIds, terms) : [];

  return places.map((place) => {
    const texts = matchingTexts.find(({ placeId }) => placeId === place.id);
    if (!texts) return { ...place, match: null };
    const match = selectBestMatch(
      [
        ['dish', texts.dishName],
        ['cuisine', place.cuisine],
        ['area', place.area],
        ['address', place.address],
        ['note', place.notes],
        ['note', texts.visitNotes],
        ['note', texts.itemNotes],
      ],
      listTermsOutsideName(place),
    );
    return { ...place, match };
  });
}
