import { buildPlace } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { createPickedFile, IMPORT_FIXTURES, readImportFixture } from '@test/support/import-files';
import { createTestDevice } from '@test/support/test-device';
import * as fc from 'fast-check';

import { importPlaces, previewImport } from './place-import-service';

const HEADER = 'Name;Address;Lat;Lng;URL';

function previewText(device, text) {
  return previewImport(device, createPickedFile(text));
}

async function importText(device, text) {
  const { newPlaces, unnamedPlaces } = await previewText(device, text);
  const namedPlaces = unnamedPlaces.map((place, index) => ({ ...place, name: `Typed ${index}` }));
  return importPlaces(device, [...newPlaces, ...namedPlaces]);
}

async function readPlaces(device) {
  return (await readAllRecords(device.database)).places;
}

test('stores the fields of an imported place', async () => {
  const device = await createTestDevice();
  await importText(device, readImportFixture('spreadsheet.csv'));
  expect((await readPlaces(device))[0]).toMatchObject({
    name: 'Café Linde',
    cuisine: 'Café',
    address: 'Beispielweg 4, Berlin',
    lat: 52.5201,
    lng: 13.4049,
    notes: '=ask for the corner table',
    status: 'idea',
  });
});

test('imports reviews as visited places without visits', async () => {
  const device = await createTestDevice();
  await importText(device, readImportFixture('reviews.json'));
  expect(await readAllRecords(device.database)).toMatchObject({
    places: [{ status: 'visited' }, { status: 'visited' }],
    visits: [],
  });
});

test.each(IMPORT_FIXTURES)('a second preview of %s offers nothing', async (fileName) => {
  const device = await createTestDevice();
  await importText(device, readImportFixture(fileName));
  expect(await previewText(device, readImportFixture(fileName))).toMatchObject({
    newPlaces: [],
    unnamedPlaces: [],
  });
});

test('a second import of any file adds nothing, whatever the diary held', async () => {
  const row = fc.tuple(
    fc.constantFrom('', 'Pret', 'PRET', 'Nove'),
    fc.constantFrom('', '1 High St', '1 High St, Leeds', '2 Low St'),
    fc.constantFrom(';', '51.5;0.1', '51.5005;0.1', '52;0.1'),
    fc.constantFrom(
      '',
      'maps.google.com/?cid=1',
      'maps.google.com/?cid=2',
      'maps.app.goo.gl/a',
      'a.example',
      'b.example',
      'geo:3,4',
    ),
  );
  const file = fc
    .array(row, { maxLength: 8 })
    .map((rows) => [HEADER, 'Zinc', ...rows.map((cells) => cells.join(';'))].join('\n'));
  const device = await createTestDevice();
  await fc.assert(
    fc.asyncProperty(file, file, async (earlierText, text) => {
      await device.database.run('DELETE FROM places');
      await importText(device, earlierText);
      await importText(device, text);
      expect(await previewText(device, text)).toMatchObject({ newPlaces: [], unnamedPlaces: [] });
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('recognizes all of 200 imported branches of one name', async () => {
  const device = await createTestDevice();
  const rows = Array.from({ length: 200 }, (_value, index) => `Pret;${index} High St`);
  await importText(device, [HEADER, ...rows].join('\n'));
  expect((await previewText(device, [HEADER, ...rows].join('\n'))).savedMatches).toHaveLength(200);
});

test.each([
  ['its name, without a position', { name: 'Café Linde' }, 'cafe linde;;52.5;13.4'],
  ['its name within 100 m', { name: 'Nove', lat: 41.9, lng: 12.5 }, 'Nove;;41.9005;12.5'],
  ['a longer address', { name: 'Nove', address: 'Via Esempio 9' }, 'Nove;Via Esempio 9, Roma'],
  [
    'its id, after a rename',
    { name: 'Ours', externalId: 'google:7' },
    'Nove;;;;maps.google.com/?cid=7',
  ],
  [
    'its link, after a rename',
    { name: 'Ours', mapUrl: 'https://maps.app.goo.gl/a' },
    'Dropped pin;;;;maps.app.goo.gl/a',
  ],
  [
    'its name, with the id of another provider',
    { name: 'Nove', externalId: 'fake:1' },
    'Nove;;;;maps.google.com/?cid=7',
  ],
])('recognizes a saved place by %s', async (_description, fields, row) => {
  const device = await createTestDevice({ places: [buildPlace(fields)] });
  const { savedMatches } = await previewText(device, `${HEADER}\n${row}`);
  expect(savedMatches).toMatchObject([{ savedName: fields.name }]);
});

test.each([
  ['id', { externalId: 'google:8' }, 'Pret;;;;maps.google.com/?cid=7'],
  ['address', { address: '1 High St' }, 'Pret;2 Low St'],
  ['position', { lat: 51.5, lng: 0.1 }, 'Pret;;51.502;0.1'],
])('offers a branch with another %s', async (_description, fields, row) => {
  const device = await createTestDevice({ places: [buildPlace({ name: 'Pret', ...fields })] });
  expect((await previewText(device, `${HEADER}\n${row}`)).newPlaces).toHaveLength(1);
});

test('one saved place without a location hides only one branch', async () => {
  const device = await createTestDevice({ places: [buildPlace({ name: 'Pret' })] });
  await importText(device, `${HEADER}\nPret;1 High St\nPret;2 Low St`);
  expect((await readPlaces(device)).map((place) => place.address)).toEqual([null, '2 Low St']);
});

test('adds nothing when one preview is confirmed twice', async () => {
  const device = await createTestDevice();
  const { newPlaces } = await previewText(device, readImportFixture('saved-list.csv'));
  await importPlaces(device, newPlaces);
  expect(await importPlaces(device, newPlaces)).toEqual({ ideaCount: 0, visitedCount: 0 });
});

test('adds no place when a late statement of the import fails', async () => {
  const device = await createTestDevice();
  await device.database.executeScript(
    `CREATE TRIGGER fail BEFORE INSERT ON places WHEN NEW.name = 'Place 599'
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  const rows = Array.from({ length: 600 }, (_value, index) => `Place ${index}`);
  await expect(importText(device, ['Name', ...rows].join('\n'))).rejects.toThrow('disk full');
  expect(await readPlaces(device)).toEqual([]);
});

test.each(['Name,Address', '{"type":"FeatureCollection","features":[]}', '{"user":"sam"}'])(
  'refuses %s, which has no places',
  async (text) => {
    await expect(previewText(await createTestDevice(), text)).rejects.toThrow('no places');
  },
);
