import * as fc from 'fast-check';

import { CURRENCY_NAMES } from '@/constants/currencies';

import {
  calculateTipMinor,
  calculateTipPercent,
  calculateTotalMinor,
  formatMoney,
  formatPlainAmount,
  getMinorDigits,
  isKnownCurrency,
  parseMinorUnits,
  parseTipPercent,
} from './money';

const LOCALES = ['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ja-JP', 'ar-KW'];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const amounts = fc.integer({ min: 0, max: 999_999_999_999 });
const currencies = fc.constantFrom(...Object.keys(CURRENCY_NAMES));
const locales = fc.constantFrom(...LOCALES);

test.each([
  ['JPY', 0],
  ['GBP', 2],
  ['HUF', 2],
  ['KWD', 3],
  ['IQD', 3],
])('%s has %i minor digits, as in ISO 4217', (currency, expected) => {
  expect(getMinorDigits(currency)).toBe(expected);
});

test.each([
  ['GBP', true],
  ['gbp', false],
  ['toString', false],
])('isKnownCurrency(%s) is %s', (currency, expected) => {
  expect(isKnownCurrency(currency)).toBe(expected);
});

describe('parseMinorUnits', () => {
  test.each([
    ['40', 'GBP', 'en-GB', 4000],
    ['£40.00', 'GBP', 'en-GB', 4000],
    [' 40. ', 'GBP', 'en-GB', 4000],
    ['.5', 'GBP', 'en-GB', 50],
    ['0', 'GBP', 'en-GB', 0],
    ['40 gbp', 'GBP', 'en-GB', 4000],
    ['1,23', 'EUR', 'en-GB', 123],
    ['12.50', 'EUR', 'de-DE', 1250],
    ['12,50 €', 'EUR', 'de-DE', 1250],
    ['1.234', 'EUR', 'de-DE', 123400],
    ['1,234', 'GBP', 'en-GB', 123400],
    ['1,23,456.50', 'INR', 'en-IN', 12345650],
    ['1’234.50', 'CHF', 'de-CH', 123450],
    ['1,500', 'JPY', 'ja-JP', 1500],
    ['１５００', 'JPY', 'ja-JP', 1500],
    ['1500円', 'JPY', 'ja-JP', 1500],
    ['3.750', 'KWD', 'ar-KW', 3750],
    ['٣٫٧٥٠', 'KWD', 'ar-KW', 3750],
  ])('reads "%s" of %s in %s as %i', (text, currency, locale, expected) => {
    expect(parseMinorUnits(text, currency, locale)).toBe(expected);
  });

  describe.each(LOCALES)('in %s', (locale) => {
    test.each(['1.234,56', '1 234,56', '1\u202f234,56', '1,234.56'])('reads "%s"', (text) => {
      expect(parseMinorUnits(text, 'EUR', locale)).toBe(123456);
    });

    test.each(['-5', '1e3', '12.3.4', 'abc', '', '.'])('rejects "%s"', (text) => {
      expect(parseMinorUnits(text, 'GBP', locale)).toBeNull();
    });
  });

  test.each([
    ['three decimals', '12.345', 'GBP'],
    ['a fraction of a yen', '12.5', 'JPY'],
    ['grouping after a zero', '0,500', 'GBP'],
    ['two numbers', '12 50', 'GBP'],
    ['a currency code between digits', '12GBP50', 'GBP'],
    ['a superscript digit', '12²', 'GBP'],
    ['an amount past the limit', '10000000000', 'GBP'],
  ])('rejects %s', (_description, text, currency) => {
    expect(parseMinorUnits(text, currency, 'en-GB')).toBeNull();
  });

  test('reads what formatPlainAmount writes, in every currency and locale', () => {
    fc.assert(
      fc.property(amounts, currencies, locales, (amount, currency, locale) => {
        expect(parseMinorUnits(formatPlainAmount(amount, currency), currency, locale)).toBe(amount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reads what formatMoney writes in the home locale of a currency', () => {
    const pairs = fc.constantFrom(
      ['GBP', 'en-GB'],
      ['EUR', 'de-DE'],
      ['EUR', 'fr-FR'],
      ['JPY', 'ja-JP'],
      ['INR', 'en-IN'],
      ['CHF', 'de-CH'],
    );
    fc.assert(
      fc.property(amounts, pairs, (amount, [currency, locale]) => {
        expect(parseMinorUnits(formatMoney(amount, currency, locale), currency, locale)).toBe(
          amount,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns null or a non-negative integer for any text', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,' £-]{0,16}$/));
    fc.assert(
      fc.property(texts, currencies, locales, (text, currency, locale) => {
        expect(String(parseMinorUnits(text, currency, locale))).toMatch(/^(null|\d{1,12})$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['12.5', 12.5],
  ['12,5 %', 12.5],
  ['１０％', 10],
  ['١٠٪', 10],
  ['0', 0],
  ['100', 100],
  ['100.1', null],
  ['-1', null],
  ['1%5', null],
  ['', null],
])('parseTipPercent("%s") is %s', (text, expected) => {
  expect(parseTipPercent(text)).toBe(expected);
});

describe('calculateTipMinor', () => {
  test.each([
    [4000, 12.5, 500],
    [1500, 10.7, 161],
    [4, 10, 0],
    [5, 10, 1],
    [999_999_999_999, 100, 999_999_999_999],
  ])('gives a bill of %i at %d percent a tip of %i', (billMinor, tipPercent, expected) => {
    expect(calculateTipMinor(billMinor, tipPercent)).toBe(expected);
  });

  test('is the exact tip rounded half up', () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), fc.nat(1000), (billMinor, permille) => {
        const expected = Math.floor((billMinor * permille + 500) / 1000);
        expect(calculateTipMinor(billMinor, permille / 10)).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [4000, 500, 12.5],
  [2000, 87, 4.4],
  [4000, 0, 0],
  [4000, null, null],
  [0, 500, null],
  [null, 500, null],
])('calculateTipPercent(%s, %s) is %s', (billMinor, tipMinor, expected) => {
  expect(calculateTipPercent(billMinor, tipMinor)).toBe(expected);
});

test.each([
  [4000, 500, 4500],
  [4000, null, 4000],
  [null, 0, 0],
  [null, null, null],
])('calculateTotalMinor(%s, %s) is %s', (billMinor, tipMinor, expected) => {
  expect(calculateTotalMinor(billMinor, tipMinor)).toBe(expected);
});

describe('formatMoney', () => {
  test.each([
    [123450, 'GBP', 'en-GB', '£1,234.50'],
    [123450, 'EUR', 'de-DE', '1.234,50\u00a0€'],
    [1500, 'JPY', 'en-US', '¥1,500'],
    [3750, 'KWD', 'en-GB', 'KWD\u00a03.750'],
    [3750, 'IQD', 'en-GB', 'IQD\u00a03.750'],
  ])('formats %i of %s in %s', (amountMinor, currency, locale, expected) => {
    expect(formatMoney(amountMinor, currency, locale)).toBe(expected);
  });

  test('rounds to a whole figure with 0 fraction digits', () => {
    expect(formatMoney(321350, 'GBP', 'en-GB', 0)).toBe('£3,214');
  });
});
