import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

const olderVisit = buildVisit({ updatedAt: '2027-01-01T00:00:00.000Z' });
const newerVisit = buildVisit({
  id: 'visit-2',
  visitedAt: '2026-07-01T12:00:00.000Z',
  currency: 'EUR',
});

async function readDishes(items) {
  const { database } = await createTestDevice({
    places: [buildPlace()],
    visits: [newerVisit, olderVisit],
    items,
  });
  return database.query('SELECT * FROM dishes');
}

test('the overall rating is the mean of the category averages, not of all ratings', async () => {
  const visits = [
    buildVisit({ ratingFood: 5, ratingService: 2 }),
    buildVisit({ id: 'visit-2', ratingFood: 5 }),
  ];
  const { database } = await createTestDevice({ places: [buildPlace()], visits });

  expect(await database.query('SELECT overallRating FROM places')).toEqual([
    { overallRating: 3.5 },
  ]);
});

test('a dish has the flag of its latest visit, not of the last edited one', async () => {
  const dishes = await readDishes([
    buildItem({ id: 'item-2', visitId: 'visit-2', flag: 'avoid' }),
    buildItem({ flag: 'orderAgain' }),
  ]);

  expect(dishes).toMatchObject([{ flag: 'avoid', orderCount: 2 }]);
});

test('within one visit, the later item sets the flag', async () => {
  const dishes = await readDishes([
    buildItem({ flag: 'avoid', sortIndex: 1 }),
    buildItem({ id: 'item-2', flag: 'orderAgain' }),
  ]);

  expect(dishes).toMatchObject([{ flag: 'avoid' }]);
});

test('an entry without a rating or price keeps the earlier ones, in their own currency', async () => {
  const dishes = await readDishes([
    buildItem({ rating: 4, priceMinor: 900 }),
    buildItem({ id: 'item-2', visitId: 'visit-2' }),
  ]);

  expect(dishes).toMatchObject([
    { latestRating: 4, averageRating: 4, lastPriceMinor: 900, lastPriceCurrency: 'GBP' },
  ]);
});
