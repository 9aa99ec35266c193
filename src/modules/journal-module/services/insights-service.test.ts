import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

import { readYearInsights } from './insights-service';

const places = [
  buildPlace({ id: 'harbour', name: 'Harbour', cuisine: 'Noodles' }),
  buildPlace({ id: 'kaze', name: 'Kaze', cuisine: 'noodles' }),
  buildPlace({ id: 'forno', name: 'Forno', cuisine: 'Pizza' }),
  buildPlace({ id: 'diner', name: 'Diner' }),
  buildPlace({ id: 'idea', name: 'Idea', cuisine: 'Thai', status: 'idea' }),
];

/** Place, instant, UTC offset, currency, bill, tip, food rating, service rating. */
const VISIT_ROWS = [
  ['harbour', '2025-05-01T12:00', 0, 'GBP', 9900, 9900, 1, 1],
  ['harbour', '2026-01-15T12:00', 0, 'GBP', 4000, 500, 4, null],
  ['harbour', '2026-01-20T12:00', 0, 'GBP', 2000, 0, 5, 3],
  ['harbour', '2026-03-02T12:00', 0, 'GBP', 1050, null, null, null],
  ['forno', '2026-03-10T12:00', 60, 'EUR', 3000, 300, 5, null],
  ['forno', '2026-07-04T12:00', 60, 'KWD', null, null, 5, null],
  // 00:30 on 1 January 2026 in Tokyo.
  ['kaze', '2025-12-31T15:30', 540, 'JPY', 150_000, null, 3, null],
  // 23:30 on 31 December 2026 in New York.
  ['diner', '2027-01-01T04:30', -300, 'USD', 5000, 1000, null, null],
  // 00:30 on 1 January 2027 in Tokyo.
  ['kaze', '2026-12-31T15:30', 540, 'JPY', 8000, null, 5, null],
];

const visits = VISIT_ROWS.map(
  ([placeId, time, utcOffsetMinutes, currency, billMinor, tipMinor, food, service], index) =>
    buildVisit({
      id: `visit-${index}`,
      placeId,
      visitedAt: `${time}:00.000Z`,
      utcOffsetMinutes,
      currency,
      billMinor,
      tipMinor,
      ratingFood: food,
      ratingService: service,
    }),
);

async function readInsights(year: number, items = []) {
  return readYearInsights(await createTestDevice({ places, visits, items }), year);
}

/** Each entry is a visit index, a name, a rating and an optional flag. */
function buildItems(entries) {
  return entries.map(([visitIndex, name, rating, flag = 'none'], index) => {
    const { id: visitId, placeId } = visits[visitIndex];
    return buildItem({ id: `item-${index}`, visitId, placeId, name, rating, flag });
  });
}

test('counts the visits and places of the year', async () => {
  expect(await readInsights(2026)).toMatchObject({ visitCount: 7, placeCount: 4 });
});

test('a visit at New Year counts in the month in which it was eaten', async () => {
  const { monthlyVisitCounts } = await readInsights(2026);

  expect(monthlyVisitCounts).toEqual([3, 0, 2, 0, 0, 0, 1, 0, 0, 0, 0, 1]);
});

test('a visit after midnight in Tokyo belongs to the new year', async () => {
  const { spending } = await readInsights(2027);

  expect(spending).toMatchObject([{ currency: 'JPY', totalMinor: 8000 }]);
});

test('a place is new only in the year of its first visit', async () => {
  const years = await Promise.all([2025, 2026, 2027].map((year) => readInsights(year)));

  expect(years.map((insights) => insights.newPlaceCount)).toEqual([1, 3, 0]);
});

test('totals each currency apart, with the most used first', async () => {
  const { spending } = await readInsights(2026);

  expect(spending).toMatchObject([
    { currency: 'GBP', billCount: 3, totalMinor: 7550 },
    { currency: 'EUR', billCount: 1, totalMinor: 3300 },
    { currency: 'JPY', billCount: 1, totalMinor: 150_000 },
    { currency: 'USD', billCount: 1, totalMinor: 6000 },
  ]);
});

test('the monthly totals of a currency hold no other currency', async () => {
  const { spending } = await readInsights(2026);

  expect(spending[0].monthlyTotalsMinor).toEqual([6500, 0, 1050, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('the average tip counts a zero tip and skips a blank one', async () => {
  // (12.5 + 0 + 10 + 20) / 4
  expect((await readInsights(2026)).averageTipPercent).toBe(10.625);
});

test('a tip on a zero bill has no percentage', async () => {
  const device = await createTestDevice({
    places: [buildPlace()],
    visits: [buildVisit({ billMinor: 0, tipMinor: 500 })],
  });

  expect((await readYearInsights(device, 2026)).averageTipPercent).toBeNull();
});

test('ranks places by visits, rated from that year alone', async () => {
  expect((await readInsights(2026)).topPlaces).toMatchObject([
    // Food 4.5 and service 3.
    { name: 'Harbour', visitCount: 3, rating: 3.75 },
    { name: 'Forno', visitCount: 2, rating: 5 },
    { name: 'Kaze', visitCount: 1, rating: 3 },
    { name: 'Diner', visitCount: 1, rating: null },
  ]);
});

test('cuisines that differ in case count as one', async () => {
  expect((await readInsights(2026)).topCuisines).toEqual([
    { name: 'Noodles', visitCount: 4 },
    { name: 'Pizza', visitCount: 2 },
  ]);
});

test('ranks dishes by the ratings of that year alone', async () => {
  const items = buildItems([
    [0, 'Ramen', 1],
    [1, 'Ramen', 5],
    [2, 'ramen', 4],
    [4, 'Margherita', 4],
  ]);

  expect((await readInsights(2026, items)).bestDishes).toMatchObject([
    { name: 'ramen', placeName: 'Harbour', averageRating: 4.5 },
    { name: 'Margherita', placeName: 'Forno', averageRating: 4 },
  ]);
});

test('a dish rated below four is not among the best', async () => {
  expect((await readInsights(2026, buildItems([[1, 'Soup', 3]]))).bestDishes).toEqual([]);
});

test('a dish that is now flagged Avoid is not among the best', async () => {
  const items = buildItems([
    [6, 'Sushi', 5],
    [8, 'Sushi', null, 'avoid'],
  ]);

  expect((await readInsights(2026, items)).bestDishes).toEqual([]);
});
