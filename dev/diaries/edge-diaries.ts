import { MAX_NAME_LENGTH, MAX_PHOTOS_PER_VISIT } from '@/constants/limits';
import { MS_PER_DAY } from '@/utils/dates';

import { buildItem, buildPlace, buildVisit } from './record-builders';
import { addPicture, createEmptySample, PICTURE_NAMES, type SampleDiary } from './sample-diary';

const LONG_PLACE_NAME = padName(
  'The Extraordinarily Long-Named Riverside Brasserie, Oyster Counter and Late-Night Dessert Parlour ',
);
const LONG_DISH_NAME = padName(
  'Slow-braised heritage short rib with smoked celeriac purée, pickled walnuts and bone marrow gravy ',
);

/** One place with one unrated visit and no photo. */
export function createSingleVisitDiary(now: Date): SampleDiary {
  const visitedAt = new Date(now.getTime() - MS_PER_DAY).toISOString();
  return {
    ...createEmptySample(),
    places: [buildPlace({ createdAt: visitedAt })],
    visits: [buildVisit({ visitedAt })],
    items: [buildItem()],
  };
}

/** Names of the maximum length, very large amounts and a visit with ten photos. */
export function createExtremeDiary(now: Date): SampleDiary {
  const visitedAt = new Date(now.getTime() - MS_PER_DAY).toISOString();
  const placeFields = {
    cuisine: 'Modern European and Pan-Asian tasting menus',
    area: 'Saint Katharine and Wapping Riverside',
    website: 'https://brasserie.example',
    phone: '020 7946 0456',
    lat: 51.5075,
    lng: -0.127,
    createdAt: visitedAt,
  };
  const diary: SampleDiary = {
    ...createEmptySample(),
    places: [
      buildPlace({ ...placeFields, name: LONG_PLACE_NAME, notes: LONG_DISH_NAME }),
      buildPlace({ ...placeFields, id: 'place-2', name: LONG_DISH_NAME, status: 'idea' }),
    ],
    visits: [
      buildVisit({
        visitedAt,
        ratingFood: 5,
        ratingService: 4,
        ratingAtmosphere: 3,
        billMinor: 1_234_567_800,
        tipMinor: 123_456_700,
        currency: 'IDR',
        partySize: 50,
        notes: LONG_PLACE_NAME.repeat(3),
      }),
    ],
    items: [
      buildItem({
        name: LONG_DISH_NAME,
        priceMinor: 98_765_400,
        rating: 5,
        flag: 'orderAgain',
        notes: LONG_PLACE_NAME,
      }),
      buildItem({
        id: 'item-2',
        name: 'Tea',
        kind: 'drink',
        rating: 1,
        flag: 'avoid',
        sortIndex: 1,
      }),
    ],
  };
  [...PICTURE_NAMES, ...PICTURE_NAMES]
    .slice(0, MAX_PHOTOS_PER_VISIT)
    .forEach((picture, sortIndex) => addPicture(diary, picture, { sortIndex }));
  return diary;
}

function padName(name: string): string {
  return name.padEnd(MAX_NAME_LENGTH, name).replace(/ $/, '.');
}
