import * as fc from 'fast-check';

import { formatAverage, normalizeDigits, parseDecimal, roundToTenth } from './number';

test.each(['１２', '١٢', '۱۲', '१२', '১২', '๑๒', '၁၂'])('normalizeDigits converts %s', (text) => {
  expect(normalizeDigits(text)).toBe('12');
});

test.each([
  ['51.5072', 51.5072],
  [' 52,5201 ', 52.5201],
  ['−0.1276', -0.1276],
  ['+.5', 0.5],
  ['٣٫٥', 3.5],
  ['', null],
  ['1e3', null],
  ['0x10', null],
  ['1,234.5', null],
  ['Infinity', null],
])('parseDecimal("%s") is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  [4.35, '4.4'],
  [4.349, '4.3'],
  [4, '4.0'],
  [null, '—'],
])('formatAverage(%s) is %s', (average, expected) => {
  expect(formatAverage(average)).toBe(expected);
});

test('roundToTenth rounds the exact mean of any ratings half up', () => {
  const ratingLists = fc.array(fc.integer({ min: 1, max: 5 }), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(ratingLists, (ratings) => {
      const sum = ratings.reduce((total, rating) => total + rating);
      const expectedTenths = Math.floor((20 * sum + ratings.length) / (2 * ratings.length));
      expect(roundToTenth(sum / ratings.length)).toBe(expectedTenths / 10);
    }),
    { seed: 1, numRuns: 500 },
  );
});
