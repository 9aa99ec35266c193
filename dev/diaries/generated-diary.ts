import { MS_PER_MINUTE } from '@/utils/dates';

import { createRandom, type Random } from './random';
import { buildItem, buildPhoto, buildPlace, buildVisit } from './record-builders';
import { createEmptySample, type SampleDiary } from './sample-diary';

export const HEAVY_PLACE_COUNT = 500;

const VISITS_PER_PLACE = 10;
const ITEMS_PER_VISIT = 4;
const SPAN_MINUTES = 10 * 365 * 24 * 60;

const NAME_WORDS =
  'Harbour Golden Little Café Forno Saffron Phở Ember Copper Maison Øst Joe’s 麺屋 Olive Garden Corner Blue Tandoor Bistro Kitchen'.split(
    ' ',
  );
const CUISINES =
  'Noodles Pizza Japanese Indian Café Chinese Vietnamese Pub Thai Burgers Italian French Spanish Korean Turkish'.split(
    ' ',
  );
const AREAS =
  'Soho Borough Hoxton Mayfair Dalston Brixton Camden Kreuzberg Trastevere Shibuya'.split(' ');
const DISH_STYLES = 'Spicy Grilled Crispy Miso Smoked Braised Lemon Garlic'.split(' ');
const DISH_NAMES = [
  'ramen',
  'dumplings',
  'chicken',
  'tofu',
  'crème brûlée',
  'prawns',
  'salad',
  'tea',
];
const NOTE_WORDS =
  'window table quiet loud birthday queue friendly slow terrace portions chilli cash booking sunny late again with the and was'.split(
    ' ',
  );

/**
 * Returns `placeCount` places, ten times as many visits and forty times as many items, over the
 * ten years before `now`. Visits are skewed towards the first places, as they are for a regular.
 * Each visit has a photo row without a file.
 */
export function generateDiary(placeCount: number, now: Date, seed = 1): SampleDiary {
  const diary = createEmptySample();
  const random = createRandom(seed);
  const createRating = (): number | null =>
    random.nextBoolean(0.85) ? random.nextInteger(1, 5) : null;

  for (let index = 0; index < placeCount; index++) {
    diary.places.push(
      buildPlace({
        id: createUuid(1, index),
        name: `${random.pickElement(NAME_WORDS)} ${random.pickElement(NAME_WORDS)} ${index}`,
        cuisine: random.pickElement(CUISINES),
        area: random.pickElement(AREAS),
        lat: 51.4 + random.nextInteger(0, 2000) / 10_000,
        lng: -0.3 + random.nextInteger(0, 3500) / 10_000,
        notes: createNotes(random, 0.2),
        status: index < placeCount * 0.9 ? 'visited' : 'idea',
      }),
    );
  }

  for (let index = 0; index < placeCount * VISITS_PER_PLACE; index++) {
    const visitId = createUuid(2, index);
    const placeId = createUuid(
      1,
      Math.floor((random.nextInteger(0, 9999) / 10_000) ** 2 * placeCount * 0.9),
    );
    const billMinor = random.nextInteger(500, 15_000);
    diary.visits.push(
      buildVisit({
        id: visitId,
        placeId,
        billMinor,
        visitedAt: new Date(
          now.getTime() - random.nextInteger(0, SPAN_MINUTES) * MS_PER_MINUTE,
        ).toISOString(),
        ratingFood: createRating(),
        ratingService: createRating(),
        ratingAtmosphere: createRating(),
        ratingValue: createRating(),
        tipMinor: Math.round(billMinor / 10),
        currency: random.pickElement(['GBP', 'GBP', 'GBP', 'EUR', 'JPY']),
        partySize: random.nextInteger(1, 6),
        notes: createNotes(random, 0.5),
      }),
    );
    diary.photos.push(buildPhoto({ id: createUuid(4, index), ownerId: visitId }));

    for (let sortIndex = 0; sortIndex < ITEMS_PER_VISIT; sortIndex++) {
      const dishName = random.pickElement(DISH_NAMES);
      diary.items.push(
        buildItem({
          id: createUuid(3, diary.items.length),
          visitId,
          placeId,
          sortIndex,
          name: `${random.pickElement(DISH_STYLES)} ${dishName}`,
          kind: dishName === 'tea' ? 'drink' : 'dish',
          priceMinor: random.nextInteger(300, 3000),
          rating: createRating(),
          flag: random.pickElement(['none', 'none', 'orderAgain', 'avoid'] as const),
          notes: createNotes(random, 0.1),
        }),
      );
    }
  }
  return diary;
}

function createNotes(random: Random, probability: number): string | null {
  if (!random.nextBoolean(probability)) return null;
  return Array.from({ length: random.nextInteger(4, 30) }, () =>
    random.pickElement(NOTE_WORDS),
  ).join(' ');
}

/** The hashed prefix scatters the ids across an index, as random ids are. */
function createUuid(tableNumber: number, index: number): string {
  const prefix = (Math.imul(index + 1, 2_654_435_761) >>> 0).toString(16).padStart(8, '0');
  return `${prefix}-000${tableNumber}-4000-8000-${String(index).padStart(12, '0')}`;
}
