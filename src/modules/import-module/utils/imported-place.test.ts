import { createImportedPlace } from './imported-place';
import { identifyColumn } from './source-row';

const NOVE = { name: 'Nove', status: 'idea', isPreselected: true };

function createPlace(values) {
  const cells = Object.entries({ Name: 'Nove', ...values }).map(([header, value]) => ({
    column: identifyColumn(header),
    value,
  }));
  return createImportedPlace({ rowNumber: 2, cells });
}

test('adds a scheme to a website', () => {
  expect(createPlace({ Website: 'nove.example' }).website).toBe('https://nove.example');
});

test('keeps a link that is no map as the website', () => {
  expect(createPlace({ URL: 'https://blog.example/nove' })).toStrictEqual({
    ...NOVE,
    website: 'https://blog.example/nove',
  });
});

test('reads a map link whose spaces are decoded', () => {
  expect(createPlace({ Name: '', URL: 'https://maps.google.com/?q=Bar Nove, Roma' })).toMatchObject(
    {
      name: 'Bar Nove',
      address: 'Roma',
    },
  );
});

test('takes no address from a link that starts with the street', () => {
  expect(
    createPlace({ URL: 'https://maps.google.com/?q=Via+Esempio+9,+Roma' }).address,
  ).toBeUndefined();
});

test('takes the position of a geo: link without storing the link', () => {
  expect(createPlace({ Link: 'geo:1.5,2.5' })).toStrictEqual({ ...NOVE, lat: 1.5, lng: 2.5 });
});

test.each(['ask Sam', 'javascript:alert(1)'])('moves the website "%s" to the notes', (Website) => {
  expect(createPlace({ Website })).toStrictEqual({
    ...NOVE,
    notes: `Website: ${Website}`,
    warnings: ['link'],
  });
});

test.each([
  [{ Lat: '95', Lng: '10' }, 'Lat: 95\nLng: 10'],
  [{ Lat: '52.5', Lng: '' }, 'Lat: 52.5'],
  [{ Lat: '52.520.100', Lng: '13.404.900' }, 'Lat: 52.520.100\nLng: 13.404.900'],
  [{ Coordinates: '52,52' }, 'Coordinates: 52,52'],
])('moves the position %j to the notes', (values, notes) => {
  expect(createPlace(values)).toStrictEqual({ ...NOVE, notes, warnings: ['position'] });
});

test.each(['-', 'N/A', '?', '```'])('takes the placeholder %s as an empty cell', (value) => {
  expect(createPlace({ Cuisine: value, Website: value, Lat: value })).toStrictEqual(NOVE);
});

test('takes 0,0 as no position', () => {
  expect(createPlace({ Lat: '0', Lng: '0.0' })).toStrictEqual(NOVE);
});

test('shortens an overlong name and keeps all of it in the notes', () => {
  expect(createPlace({ Name: 'a'.repeat(121) })).toMatchObject({
    name: `${'a'.repeat(119)}…`,
    notes: `Full name: ${'a'.repeat(121)}`,
    warnings: ['name'],
  });
});

test('does not cut a name inside an emoji', () => {
  expect(createPlace({ Name: '🍜'.repeat(61) }).name).toBe(`${'🍜'.repeat(59)}…`);
});

test('keeps an unknown column in the notes', () => {
  expect(createPlace({ 'Tip from': 'Sam', Notes: 'Book' }).notes).toBe('Book\nTip from: Sam');
});

test.each([
  [{ Status: 'Visited' }, 'visited'],
  [{ 'Visited?': 'Yes' }, 'visited'],
  [{ Visited: 'no' }, 'idea'],
])('reads %j as %s', (values, status) => {
  expect(createPlace(values)).toStrictEqual({ ...NOVE, status });
});

test('keeps an unknown status in the notes', () => {
  expect(createPlace({ Status: 'Closed' })).toStrictEqual({ ...NOVE, notes: 'Status: Closed' });
});
