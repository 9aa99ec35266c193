import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

import { readLatestPlaceLocation, readSavedPlaces } from './saved-place-repository';

async function countPlacesInRange(center, placeFields, externalIds = []) {
  const { database } = await createTestDevice({ places: [buildPlace(placeFields)] });
  return (await readSavedPlaces(database, { center, radiusM: 1000 }, externalIds)).length;
}

test.each([
  [
    'across the antimeridian to the east',
    { lat: -16.8, lng: 179.998 },
    { lat: -16.8, lng: -179.998 },
  ],
  [
    'across the antimeridian to the west',
    { lat: -16.8, lng: -179.998 },
    { lat: -16.8, lng: 179.998 },
  ],
  ['across a pole', { lat: -89.998, lng: 10 }, { lat: -89.998, lng: -170 }],
  ['where degrees of longitude are short', { lat: 78.22, lng: 15.6 }, { lat: 78.22, lng: 15.64 }],
])('finds a place in range %s', async (_description, center, position) => {
  expect(await countPlacesInRange(center, position)).toBe(1);
});

test.each([
  { lat: 51.52, lng: 0 },
  { lat: 51.5, lng: 0.02 },
  { lat: 51.5, lng: 180 },
  { lat: null, lng: null },
])('omits a place at %j', async (position) => {
  expect(await countPlacesInRange({ lat: 51.5, lng: 0 }, position)).toBe(0);
});

test('finds a place without coordinates by its external id', async () => {
  expect(await countPlacesInRange({ lat: 0, lng: 0 }, { externalId: `o'"1` }, [`o'"1`])).toBe(1);
});

test('the latest place is the last visited one that has coordinates', async () => {
  const { database } = await createTestDevice({
    places: [
      buildPlace({ id: 'idea', lat: 1, lng: 1, createdAt: '2027-01-01T00:00:00.000Z' }),
      buildPlace({ id: 'located', name: 'Kaze', lat: 2, lng: 3 }),
      buildPlace({ id: 'unlocated' }),
    ],
    visits: [
      buildVisit({ placeId: 'located' }),
      buildVisit({ id: 'visit-2', placeId: 'unlocated', visitedAt: '2026-12-01T00:00:00.000Z' }),
    ],
  });

  expect(await readLatestPlaceLocation(database)).toEqual({ lat: 2, lng: 3, label: 'Kaze' });
});
