import type { Item, ItemFlag, ItemKind, Place } from '@/types/records';
import { MS_PER_DAY, getLocalDate, toInstant, toLocalTime } from '@/utils/dates';
import { calculateTipMinor } from '@/utils/money';

import demoPlaces from './demo-places.json';
import { createRandom, type Random } from './random';
import { buildItem, buildPlace, buildVisit } from './record-builders';
import { addPicture, createEmptySample, type PictureName, type SampleDiary } from './sample-diary';

interface DemoPlace {
  fields: Partial<Place>;
  visitCount: number;
  /** Days since the last visit, or since an idea was saved. */
  daysAgo: number;
  currency: string;
  utcOffsetMinutes: number;
  menu: {
    name: string;
    kind: ItemKind;
    priceMinor: number;
    rating: number;
    picture: PictureName | null;
  }[];
}

const VISIT_NOTES = [
  'Window table. Get there before seven to skip the queue.',
  'Quiet on a weeknight, and the staff remembered us.',
  'Birthday dinner. They brought out a candle without being asked.',
  'Busy and loud, but the food came quickly.',
  'Big portions. Two dishes between two is plenty.',
];

/** Returns an invented diary of about two years that ends the day before `now`. */
export function createDemoDiary(now: Date): SampleDiary {
  const diary = createEmptySample();
  const random = createRandom(20_270_110);

  (demoPlaces as DemoPlace[]).forEach((demoPlace, placeIndex) => {
    const { fields, visitCount, currency, utcOffsetMinutes } = demoPlace;
    const placeId = `place-${placeIndex}`;
    let daysAgo = demoPlace.daysAgo;
    let createdAt = new Date(now.getTime() - daysAgo * MS_PER_DAY).toISOString();

    for (let visitIndex = 0; visitIndex < visitCount; visitIndex++) {
      const date = getLocalDate(toLocalTime(new Date(now.getTime() - daysAgo * MS_PER_DAY)));
      createdAt = toInstant(
        `${date}T${random.pickElement(['12:45', '19:30', '20:15'])}`,
        utcOffsetMinutes,
      );
      addVisit(diary, random, demoPlace, {
        placeId,
        visitedAt: createdAt,
        isLatest: visitIndex === 0,
      });
      // Visits abroad fall on consecutive days of one trip.
      daysAgo += currency === 'GBP' ? Math.round(random.nextInteger(450, 750) / visitCount) : 1;
    }
    diary.places.push(
      buildPlace({
        ...fields,
        id: placeId,
        status: visitCount > 0 ? 'visited' : 'idea',
        createdAt,
        updatedAt: createdAt,
      }),
    );
  });
  return diary;
}

function addVisit(
  diary: SampleDiary,
  random: Random,
  { menu, currency, utcOffsetMinutes }: DemoPlace,
  { placeId, visitedAt, isLatest }: { placeId: string; visitedAt: string; isLatest: boolean },
): void {
  const visitId = `visit-${diary.visits.length}`;
  const order = menu.filter(
    (dish, index) => index === 0 || isLatest || random.nextBoolean(dish.rating / 8),
  );

  const items: Item[] = order.map(({ picture, ...dish }, sortIndex) => {
    const id = `${visitId}-item-${sortIndex}`;
    if (picture && isLatest)
      addPicture(diary, picture, { ownerType: 'item', ownerId: id, takenAt: visitedAt });
    if (picture && (isLatest || random.nextBoolean(0.5)))
      addPicture(diary, picture, { ownerId: visitId, sortIndex, takenAt: visitedAt });
    const rating = Math.max(1, dish.rating - Number(!isLatest && random.nextBoolean(0.3)));
    return buildItem({
      ...dish,
      id,
      visitId,
      placeId,
      sortIndex,
      rating,
      flag: selectFlag(dish.rating),
    });
  });
  diary.items.push(...items);

  const partySize = random.pickElement([1, 2, 2, 2, 3, 4]);
  const billMinor =
    items.reduce((sum, item) => sum + (item.priceMinor ?? 0), 0) * Math.ceil(partySize / 2);
  diary.visits.push(
    buildVisit({
      id: visitId,
      placeId,
      visitedAt,
      utcOffsetMinutes,
      currency,
      partySize,
      billMinor,
      tipMinor:
        currency === 'JPY'
          ? null
          : calculateTipMinor(billMinor, random.pickElement([10, 12.5, 12.5])),
      ratingFood: items[0]?.rating ?? null,
      ratingService: random.nextInteger(4, 5),
      ratingAtmosphere: random.nextInteger(3, 5),
      ratingValue: random.nextInteger(3, 5),
      notes:
        isLatest || random.nextBoolean(0.3)
          ? (VISIT_NOTES[diary.visits.length % VISIT_NOTES.length] ?? null)
          : null,
    }),
  );
}

function selectFlag(rating: number): ItemFlag {
  if (rating === 5) return 'orderAgain';
  return rating <= 2 ? 'avoid' : 'none';
}
