import * as fc from 'fast-check';

import { createDirectionsUrl, createPhoneUrl, normalizeWebUrl } from './urls';

describe('normalizeWebUrl', () => {
  test.each([
    ['harbournoodle.co.uk', 'https://harbournoodle.co.uk'],
    [' http://nove.example/menu?day=1#lunch ', 'http://nove.example/menu?day=1#lunch'],
    ['HTTPS://Nove.example/Menu', 'https://Nove.example/Menu'],
    ['nove.example:8080/menu', 'https://nove.example:8080/menu'],
    ['café.example', 'https://café.example'],
  ])('turns "%s" into %s', (text, expected) => {
    expect(normalizeWebUrl(text)).toBe(expected);
  });

  test.each([
    '',
    'nove',
    'two words.example',
    'www,nove.example',
    '4.5',
    'https://',
    'sam@nove.example',
    'javascript:alert(1)',
    'ftp://nove.example',
    'file:///etc/hosts',
    'mailto:sam@nove.example',
    'tel:0123',
  ])('refuses "%s"', (text) => {
    expect(normalizeWebUrl(text)).toBeNull();
  });

  test('returns null or an http(s) URL that it leaves unchanged', () => {
    const texts = fc.oneof(
      fc.webUrl(),
      fc.domain(),
      fc.string(),
      fc.stringMatching(/^[a-z]{1,9}:\/{0,2}a\.bc$/),
    );
    fc.assert(
      fc.property(texts, (text) => {
        const url = normalizeWebUrl(text);
        fc.pre(url !== null);
        expect(url).toMatch(/^https?:\/\//);
        expect(normalizeWebUrl(url)).toBe(url);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('createDirectionsUrl', () => {
  const NAME = { name: 'Crumb & Co' };
  const LINK = { ...NAME, mapUrl: 'https://maps.app.goo.gl/a' };
  const ADDRESS = { ...LINK, address: '1 Quay #2' };
  const POSITION = { ...ADDRESS, lat: 0, lng: -0.1276 };

  test.each([
    ['the coordinates first', POSITION, 'https://maps.apple.com/?daddr=0%2C-0.1276'],
    ['the address second', ADDRESS, 'https://maps.apple.com/?daddr=1%20Quay%20%232'],
    ['the map link third', LINK, 'https://maps.app.goo.gl/a'],
    ['the name last', NAME, 'https://maps.apple.com/?daddr=Crumb%20%26%20Co'],
  ])('uses %s', (_description, destination, expected) => {
    expect(createDirectionsUrl(destination, 'ios')).toBe(expected);
  });

  test('uses a geo: link on Android', () => {
    expect(createDirectionsUrl(NAME, 'android')).toBe('geo:0,0?q=Crumb%20%26%20Co');
  });
});

test.each([
  ['020 7946 0018', 'tel:02079460018'],
  ['+44 (0)20 7946-0018', 'tel:+442079460018'],
  ['(0)20 7946 0018', 'tel:02079460018'],
  ['020 7946 0018 ext. 12', 'tel:02079460018,12'],
  ['０３－１２３４－５６７８', 'tel:0312345678'],
  ['٢٢٢ ٣٣٣', 'tel:222333'],
])('createPhoneUrl("%s") is %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});
