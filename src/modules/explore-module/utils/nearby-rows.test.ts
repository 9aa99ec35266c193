import { listCuisines, mergeNearbyRows } from './nearby-rows';

/** 0.001 degrees of latitude are 111 m. */
const AREA = { center: { lat: 0, lng: 0 }, radiusM: 500 };
const RESULT = { externalId: 'a', name: 'Café Linde', category: 'Café', lat: 0.001, lng: 0 };
const PLACE = {
  id: 'place-1',
  name: 'cafe linde',
  searchName: 'cafe linde',
  cuisine: 'Café',
  searchCuisine: 'cafe',
  externalId: null,
  lat: 0.001,
  lng: 0,
};

function listRowIds(results, places, cuisine = null) {
  return mergeNearbyRows(AREA, results, places, cuisine).map((row) => [
    row.result?.externalId,
    row.savedPlace?.id,
  ]);
}

test('a result and the place with its id share a row, whatever the name and position', () => {
  const place = { ...PLACE, externalId: 'a', searchName: 'renamed', lat: null, lng: null };

  expect(listRowIds([RESULT], [place])).toEqual([['a', 'place-1']]);
});

test('a result and a place of its name 89 m away share a row', () => {
  expect(listRowIds([RESULT], [{ ...PLACE, lat: 0.0018 }])).toEqual([['a', 'place-1']]);
});

test.each([
  ['111 m away', { lat: 0.002 }],
  ['with another external id', { externalId: 'b' }],
])('a place of the same name %s has its own row', (_description, fields) => {
  expect(listRowIds([RESULT], [{ ...PLACE, ...fields }])).toEqual([
    ['a', undefined],
    [undefined, 'place-1'],
  ]);
});

test('results and places outside the radius are dropped', () => {
  expect(listRowIds([{ ...RESULT, lat: 0.0046 }], [{ ...PLACE, lat: -0.0046 }])).toEqual([]);
});

test('a place in range is listed although its result is out of range', () => {
  expect(listRowIds([{ ...RESULT, lat: 0.0046 }], [{ ...PLACE, externalId: 'a' }])).toEqual([
    [undefined, 'place-1'],
  ]);
});

test('the cuisine filter ignores case and accents', () => {
  expect(listRowIds([], [PLACE], 'CAFE')).toEqual([[undefined, 'place-1']]);
});

test('cuisines are sorted and listed once whatever their spelling', () => {
  const rows = ['Pizza', 'Café', null, 'cafe'].map((category) => ({ category }));

  expect(listCuisines(rows, null)).toEqual(['Café', 'Pizza']);
});

test('the selected cuisine is listed although no row has it', () => {
  expect(listCuisines([{ category: 'Pizza' }], 'Thai')).toEqual(['Pizza', 'Thai']);
});
