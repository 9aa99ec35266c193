import { buildItem, buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

import {
  readAnniversaryVisits,
  readJournalOverview,
  readTimelinePage,
} from './timeline-repository';

async function openDiary(records) {
  return (await createTestDevice({ places: [buildPlace()], ...records })).database;
}

const NEW_YEAR_VISITS = [
  buildVisit({ id: 'tokyo', visitedAt: '2025-12-31T15:30:00.000Z', utcOffsetMinutes: 540 }),
  buildVisit({ id: 'new-york', visitedAt: '2026-01-01T04:30:00.000Z', utcOffsetMinutes: -300 }),
];

test('orders visits by the wall-clock time at which they were eaten', async () => {
  const database = await openDiary({ visits: NEW_YEAR_VISITS });

  expect(await readTimelinePage(database, 0)).toMatchObject([
    { id: 'tokyo', localTime: '2026-01-01T00:30' },
    { id: 'new-york', localTime: '2025-12-31T23:30' },
  ]);
});

test('pages hold each of 45 simultaneous visits once', async () => {
  const visits = Array.from({ length: 45 }, (_, index) => buildVisit({ id: `visit-${index}` }));
  const database = await openDiary({ visits });

  const rows = [
    ...(await readTimelinePage(database, 0)),
    ...(await readTimelinePage(database, 30)),
  ];

  expect(rows.map((row) => row.id).sort()).toEqual(visits.map((visit) => visit.id).sort());
});

test("a visit's own photos come before those of its items", async () => {
  const database = await openDiary({
    visits: [buildVisit()],
    items: [buildItem()],
    photos: [
      buildPhoto({ id: 'dish', ownerType: 'item', ownerId: 'item-1' }),
      buildPhoto({ id: 'second', sortIndex: 1 }),
      buildPhoto({ id: 'first', sortIndex: 0 }),
    ],
  });

  const [visit] = await readTimelinePage(database, 0);

  expect(visit.photoFileNames).toEqual(['first.jpg', 'second.jpg', 'dish.jpg']);
});

test("a visit's rating is the mean of the categories that were rated", async () => {
  const database = await openDiary({ visits: [buildVisit({ ratingFood: 5, ratingValue: 2 })] });

  expect(await readTimelinePage(database, 0)).toMatchObject([{ rating: 3.5 }]);
});

test('anniversaries are the same local day in earlier years', async () => {
  const database = await openDiary({
    visits: [...NEW_YEAR_VISITS, buildVisit({ visitedAt: '2027-01-01T09:00:00.000Z' })],
  });

  expect(await readAnniversaryVisits(database, '2027-01-01')).toMatchObject([{ id: 'tokyo' }]);
});

test('the overview counts visits by local month and lists the latest year first', async () => {
  const database = await openDiary({ visits: NEW_YEAR_VISITS });

  expect(await readJournalOverview(database)).toEqual({
    visitCountsByMonth: { '2026-01': 1, '2025-12': 1 },
    visitCount: 2,
    years: [2026, 2025],
    hasDishes: false,
  });
});
