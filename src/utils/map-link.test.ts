import * as fc from 'fast-check';

import { findUrl, parseMapLink } from './map-link';

describe('parseMapLink', () => {
  test.each([
    [
      'https://www.google.com/maps/place/Osteria+Nove/@41.8,12.4,15z/data=!4m6!3m5!1s0x132f:0x3e9!8m2!3d41.8986!4d12.4768',
      { name: 'Osteria Nove', lat: 41.8986, lng: 12.4768, externalId: 'google:1001' },
    ],
    ['https://www.google.co.uk/maps/place/Salt,+Fat+&+Co%2B/', { name: 'Salt, Fat & Co+' }],
    ['https://www.google.de/maps/place/%E9%BA%BA%E5%B1%8B+%E9%A2%A8', { name: '麺屋 風' }],
    ['maps.google.com/?q=38.7101,-9.1402', { lat: 38.7101, lng: -9.1402 }],
    ['https://www.google.com/maps/search/25.0501,+121.5772', { lat: 25.0501, lng: 121.5772 }],
    ['https://www.google.com/maps/search/?api=1&query=47.5%2C-122.3', { lat: 47.5, lng: -122.3 }],
    [
      'http://maps.google.com/?q=Caf%C3%A9+Linde,+Beispielweg+4,+Berlin&ftid=0x47a851e000000001:0x2a',
      { name: 'Café Linde', address: 'Beispielweg 4, Berlin', externalId: 'google:42' },
    ],
    [
      'https://maps.apple.com/?ll=51.5072,-0.1276&q=Harbour%20Noodle%20Bar',
      { name: 'Harbour Noodle Bar', lat: 51.5072, lng: -0.1276 },
    ],
    [
      'https://maps.apple.com/place?coordinate=45.764,4.8357&name=Bouchon&address=3%20Rue%20Exemple,%20Lyon',
      { name: 'Bouchon', address: '3 Rue Exemple, Lyon', lat: 45.764, lng: 4.8357 },
    ],
    ['https://www.openstreetmap.org/?mlat=52.52&mlon=13.4#map=9/52/13', { lat: 52.52, lng: 13.4 }],
    ['https://www.openstreetmap.org/#map=19/-33.86/151.2', { lat: -33.86, lng: 151.2 }],
    ['geo:48.2,16.37', { lat: 48.2, lng: 16.37 }],
    ['geo:48.2,16.37,180;u=30?z=17', { lat: 48.2, lng: 16.37 }],
    ['geo:0,0?q=40.4,-3.7(Bar Almendra)', { name: 'Bar Almendra', lat: 40.4, lng: -3.7 }],
  ])('reads %s', (link, expected) => {
    expect(parseMapLink(link)).toStrictEqual(expected);
  });

  test.each([
    ['a short link', 'https://maps.app.goo.gl/AbCdEf123'],
    ['the viewport', 'https://www.google.com/maps/@51.5,-0.12,15z'],
    ['a place id', 'https://www.google.com/maps/place/?q=place_id:ChIJexample'],
    ['a latitude out of range', 'https://maps.google.com/?q=95,10'],
    ['the position 0,0', 'geo:0,0'],
    ['a name that is not UTF-8', 'https://maps.google.com/?q=Caf%E9'],
    ['a path that is not UTF-8', 'https://www.google.com/maps/place/Caf%E9'],
    ['a position as the title', "https://www.google.com/maps/place/51%C2%B030'26.0%22N+0%C2%B007"],
  ])('takes no field from %s', (_description, link) => {
    expect(parseMapLink(link)).toStrictEqual({});
  });

  test.each([
    '',
    'Harbour Noodle Bar',
    'https://harbournoodle.example/maps?q=1,2',
    'https://www.google.com/search?q=noodles',
    'https://maps.google.com.example.org/?q=1,2',
    'https://maps.google.com@example.org/?q=1,2',
    'javascript:alert(1)',
  ])('returns null for "%s"', (text) => {
    expect(parseMapLink(text)).toBeNull();
  });

  test.each([
    'http://maps.google.com/?cid=18446744073709551001',
    'https://www.google.com/maps/place//data=!4m2!3m1!1s0x0:0xfffffffffffffd99',
  ])('keeps all 64 bits of the id in %s', (link) => {
    expect(parseMapLink(link)).toStrictEqual({ externalId: 'google:18446744073709551001' });
  });

  test('takes the last of several places in a Google link', () => {
    const link = 'https://google.com/maps/place/B/data=!1s0x1:0x1!3d1!4d2!1s0x2:0x2!3d3!4d4';
    expect(parseMapLink(link)).toStrictEqual({ name: 'B', lat: 3, lng: 4, externalId: 'google:2' });
  });

  test('reads the link inside shared text', () => {
    const text = 'Lunch here?\nhttps://maps.apple.com/?ll=1.5,2.5&q=Nove. See you at 1';
    expect(parseMapLink(text)).toStrictEqual({ name: 'Nove', lat: 1.5, lng: 2.5 });
  });

  test('never throws, and returns coordinates only as a pair in range', () => {
    const prefix = fc.constantFrom(
      '',
      'geo:',
      'geo:0,0?q=',
      'https://maps.google.com/?q=',
      'https://maps.google.com/?cid=',
      'https://www.google.com/maps/place/',
      'https://maps.apple.com/?ll=',
      'https://osm.org/#map=1/',
    );
    const degrees = fc.integer({ min: -2000, max: 2000 }).map((tenths) => tenths / 10);
    const position = fc.tuple(degrees, fc.constantFrom(',', '/', '!4d'), degrees);
    const part = fc.oneof(
      position.map((parts) => parts.join('')),
      fc.constantFrom('!3d', '%', '%E9', '(', ')', '0x1:0x', '&q='),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    fc.assert(
      fc.property(prefix, fc.array(part, { maxLength: 4 }), (start, parts) => {
        const { lat, lng } = parseMapLink(start + parts.join('')) ?? {};
        expect(lat === undefined).toBe(lng === undefined);
        expect(Math.abs(lat ?? 0)).toBeLessThanOrEqual(90);
        expect(Math.abs(lng ?? 0)).toBeLessThanOrEqual(180);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('findUrl', () => {
  test.each([
    ['Nove\nhttps://maps.app.goo.gl/Ab1?g_st=ic', 'https://maps.app.goo.gl/Ab1?g_st=ic'],
    ['Try it (https://a.example/menu).', 'https://a.example/menu'],
    ['See http://a.example, or https://b.example', 'http://a.example'],
    ['Here: geo:0,0?q=1,2(Bar Almendra) at 8', 'geo:0,0?q=1,2(Bar Almendra)'],
    ['geo: no link here', null],
  ])('finds the link in "%s"', (text, expected) => {
    expect(findUrl(text)).toBe(expected);
  });
});
