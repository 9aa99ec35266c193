import { readImportFixture } from '@test/support/import-files';
import * as fc from 'fast-check';

import { placeFieldsSchema } from '@/types/records';

import { PlaceFileError } from './place-file-error';
import { parsePlaceFile } from './place-file-parser';

const IDEA = { status: 'idea', isPreselected: true };

function parseFixture(fileName) {
  return parsePlaceFile(readImportFixture(fileName));
}

describe('sample files', () => {
  test('reads Google saved places, with the gaps filled from their links', () => {
    expect(parseFixture('saved-places.json')).toStrictEqual({
      places: [
        {
          ...IDEA,
          name: 'Harbour Noodle Bar',
          address: '1 Example Quay, London',
          lat: 51.5072,
          lng: -0.1276,
          externalId: 'google:18446744073709551001',
          mapUrl: 'http://maps.google.com/?cid=18446744073709551001',
        },
        {
          ...IDEA,
          name: '',
          lat: 38.7101,
          lng: -9.1402,
          mapUrl: 'http://maps.google.com/?q=38.7101,-9.1402',
        },
        {
          ...IDEA,
          name: 'Café Linde',
          address: 'Beispielweg 4, Berlin',
          externalId: 'google:42',
          mapUrl: expect.stringContaining('?q=Caf%C3%A9+Linde'),
        },
      ],
      skippedRows: [],
    });
  });

  test('reads the older layout of Google saved places', () => {
    expect(parseFixture('saved-places-old-layout.json').places).toStrictEqual([
      {
        ...IDEA,
        name: 'Osteria Nove',
        address: 'Via Esempio 9, Roma',
        lat: 41.8986,
        lng: 12.4768,
        externalId: 'google:9007199254740993',
        mapUrl: 'http://maps.google.com/?cid=9007199254740993',
      },
      {
        ...IDEA,
        name: 'Churros stand',
        lat: 41.3802,
        lng: 2.1701,
        mapUrl: 'http://maps.google.com/?q=41.3802,2.1701',
      },
    ]);
  });

  test('reads Google reviews as visited places with the review in their notes', () => {
    expect(parseFixture('reviews.json').places).toMatchObject([
      {
        name: 'Saffron Yard',
        status: 'visited',
        externalId: 'google:500',
        notes: '★★★★☆ 4/5 on Google Maps\nOrder the dal.',
      },
      {
        name: 'Forno Vecchio',
        status: 'visited',
        externalId: 'google:501',
        notes: '★★★★★ 5/5 on Google Maps\nBest crust in town.',
      },
    ]);
  });

  test('reads a Google list and skips its repeated place', () => {
    expect(parseFixture('saved-list.csv')).toMatchObject({
      places: [
        {
          name: '麺屋 風',
          externalId: 'google:1001',
          notes: 'Ticket machine, cash only.\nClosed on Mondays.',
        },
        { name: 'Phở Sông', externalId: 'google:1002' },
        { name: 'Dropped pin', notes: 'Night market', lat: 25.0501, lng: 121.5772 },
      ],
      skippedRows: [{ rowNumber: 8, name: 'Phở Sông', reason: 'repeat', originalRowNumber: 6 }],
    });
  });

  test('reads a European spreadsheet', () => {
    expect(parseFixture('spreadsheet.csv')).toStrictEqual({
      places: [
        {
          ...IDEA,
          name: 'Café Linde',
          cuisine: 'Café',
          address: 'Beispielweg 4, Berlin',
          lat: 52.5201,
          lng: 13.4049,
          notes: '=ask for the corner table',
        },
        { ...IDEA, name: 'Bar Almendra', cuisine: 'Spanish' },
      ],
      skippedRows: [],
    });
  });

  test('reads Mapstr GeoJSON and preselects only the restaurant', () => {
    expect(parseFixture('mapstr.geojson').places).toMatchObject([
      {
        name: 'Le Petit Bouchon',
        lat: 45.764,
        lng: 4.8357,
        notes: 'Quenelles\nTags: Dîner',
        isPreselected: true,
      },
      { name: 'Musée des Exemples', isPreselected: false },
    ]);
  });

  test('reads Mapstr CSV', () => {
    const text = 'name,address,icon,userComment,tags\nLe Zinc,Lyon,bar,Natural wine,Apéro#Terrasse';
    expect(parsePlaceFile(text).places).toStrictEqual([
      { ...IDEA, name: 'Le Zinc', address: 'Lyon', notes: 'Natural wine\nTags: Apéro, Terrasse' },
    ]);
  });
});

describe('GeoJSON', () => {
  test('ignores a byte-order mark', () => {
    const text = readImportFixture('mapstr.geojson');
    expect(parsePlaceFile(`\ufeff${text}`)).toStrictEqual(parsePlaceFile(text));
  });

  test('takes the position from the properties when the geometry has none', () => {
    const feature = {
      type: 'Feature',
      properties: { Location: { Latitude: '1.5', Longitude: '2.5' } },
    };
    expect(parsePlaceFile(JSON.stringify(feature)).places).toMatchObject([{ lat: 1.5, lng: 2.5 }]);
  });

  test('lists a feature without content as skipped', () => {
    expect(parsePlaceFile('{"features":[null]}').skippedRows).toStrictEqual([
      { rowNumber: 1, name: '', reason: 'unidentified' },
    ]);
  });

  test('refuses a file that starts with a comment as damaged JSON', () => {
    const text = `// My places\n${readImportFixture('reviews.json')}`;
    expect(() => parsePlaceFile(text)).toThrow('That JSON file is damaged');
  });

  test('refuses a truncated file', () => {
    const text = readImportFixture('reviews.json').slice(0, 300);
    expect(() => parsePlaceFile(text)).toThrow('That JSON file is damaged');
  });
});

describe('properties', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.double().map(String),
    fc.integer({ min: -200, max: 200 }).map(String),
    fc.constantFrom(
      '',
      'geo:95,1',
      'geo:5,1',
      'https://maps.google.com/?cid=7',
      'a.example',
      '😀'.repeat(70),
    ),
  );
  const HEADER = 'Name,Latitude,Longitude,URL,Website,Notes';
  const table = fc.array(fc.array(cell, { minLength: 6, maxLength: 6 }));
  const formatCsv = (rows) =>
    [
      HEADER,
      ...rows.map((row) => row.map((value) => `"${value.replaceAll('"', '""')}"`).join()),
    ].join('\n');

  function expectValidPlacesOrRefusal(text) {
    let places = [];
    try {
      places = parsePlaceFile(text).places;
    } catch (error) {
      if (!(error instanceof PlaceFileError)) throw error;
    }
    for (const place of places) {
      expect(
        placeFieldsSchema.safeParse({ ...place, name: place.name || 'Typed' }).error,
      ).toBeUndefined();
    }
  }

  test('any text gives valid places or a PlaceFileError', () => {
    const part = fc.oneof(cell, fc.constantFrom(HEADER, '\n', '\r', ',', ';', '"', '{"', '[{'));
    const text = fc.array(part, { maxLength: 30 }).map((parts) => parts.join(''));
    fc.assert(fc.property(fc.oneof(text, table.map(formatCsv)), expectValidPlacesOrRefusal), {
      seed: 1,
      numRuns: 500,
    });
  });

  test('any GeoJSON feature gives a valid place or a skipped row', () => {
    const value = fc.oneof(cell, fc.jsonValue({ maxDepth: 2 }));
    const key = fc.constantFrom(
      'name',
      'location',
      'tags',
      'url',
      'Star Rating',
      'lat',
      'lng',
      'icon',
    );
    const coordinates = fc.oneof(
      value,
      fc.array(fc.oneof(fc.integer({ min: -200, max: 200 }), value)),
    );
    const feature = fc.record({
      geometry: fc.record({ type: fc.constant('Point'), coordinates }),
      properties: fc.dictionary(key, value),
    });
    const text = fc.array(feature).map((features) => JSON.stringify({ features }));
    fc.assert(fc.property(text, expectValidPlacesOrRefusal), { seed: 1, numRuns: 300 });
  });

  test('every data row is a place or a skipped row', () => {
    fc.assert(
      fc.property(table, (rows) => {
        const { places, skippedRows } = parsePlaceFile(formatCsv(rows));
        const dataRows = rows.filter((row) => row.some((value) => value.trim() !== ''));
        expect(places.length + skippedRows.length).toBe(dataRows.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
