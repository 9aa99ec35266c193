import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

import { INITIAL_PLACE_FILTER } from '../utils/place-filter';
import { listPlaces } from './place-list-service';

const records = {
  places: [
    buildPlace({ name: 'Phở Sông', cuisine: 'Vietnamese', area: 'Hoxton' }),
    buildPlace({ id: 'place-2', name: 'écluse', notes: 'Ask for the 50% lunch deal' }),
    buildPlace({ id: 'place-3', name: 'Joe’s', status: 'idea', address: '4 Ramen Street' }),
    buildPlace({ id: 'place-4', name: 'Ramen Kaze' }),
  ],
  visits: [
    buildVisit({ ratingFood: 5, notes: 'It was a long wait but we got the terrace in the end' }),
    buildVisit({
      id: 'visit-2',
      placeId: 'place-2',
      ratingFood: 3,
      visitedAt: '2026-08-01T12:00:00.000Z',
    }),
    buildVisit({ id: 'visit-3', placeId: 'place-4', visitedAt: '2026-01-01T12:00:00.000Z' }),
  ],
  items: [
    buildItem({ name: 'Miso ramen', notes: 'Too salty' }),
    buildItem({ id: 'item-2', visitId: 'visit-3', placeId: 'place-4', name: '醤油拉麺' }),
  ],
};

async function listEntries(filter, diary = records, offset = 0) {
  return listPlaces(await createTestDevice(diary), { ...INITIAL_PLACE_FILTER, ...filter }, offset);
}

const listNames = async (filter) => (await listEntries(filter)).map((place) => place.name);

test.each([
  ['name', ['écluse', 'Joe’s', 'Phở Sông', 'Ramen Kaze']],
  ['rating', ['Phở Sông', 'écluse', 'Joe’s', 'Ramen Kaze']],
  ['lastVisit', ['écluse', 'Phở Sông', 'Ramen Kaze', 'Joe’s']],
])('sorts by %s', async (sort, names) => {
  expect(await listNames({ sort })).toEqual(names);
});

test.each([
  ['pho', ['Phở Sông']],
  ['joes', ['Joe’s']],
  ['拉麺', ['Ramen Kaze']],
  ['%', ['écluse']],
  ['_', []],
  ["'; DROP TABLE places", []],
  ['hoxton ramen', ['Phở Sông']],
])('a search for %s finds %j', async (searchText, names) => {
  expect(await listNames({ searchText })).toEqual(names);
});

test('a match by name comes before other matches', async () => {
  expect(await listNames({ searchText: 'ramen' })).toEqual(['Ramen Kaze', 'Phở Sông', 'Joe’s']);
});

test.each([
  ['song', null],
  ['miso', { field: 'dish', excerpt: 'Miso ramen' }],
  ['song miso', { field: 'dish', excerpt: 'Miso ramen' }],
  ['viet', { field: 'cuisine', excerpt: 'Vietnamese' }],
  ['hoxton', { field: 'area', excerpt: 'Hoxton' }],
  ['street', { field: 'address', excerpt: '4 Ramen Street' }],
  ['salty', { field: 'note', excerpt: 'Too salty' }],
  ['terrace', { field: 'note', excerpt: '…got the terrace in the end' }],
])('a search for %s gives the reason %j', async (searchText, match) => {
  expect(await listEntries({ searchText })).toMatchObject([{ match }]);
});

test('the second page continues the first', async () => {
  const places = Array.from({ length: 32 }, (_, index) =>
    buildPlace({ id: `place-${index}`, name: `Place ${index + 10}` }),
  );

  expect(await listEntries({ sort: 'name' }, { places }, 30)).toMatchObject([
    { name: 'Place 40' },
    { name: 'Place 41' },
  ]);
});
