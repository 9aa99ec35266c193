import * as fc from 'fast-check';

import {
  createNameKey,
  createSearchKey,
  filterBySearch,
  joinDetails,
  splitSearchTerms,
} from './text';

function searchNames(names, searchText) {
  return filterBySearch(names, searchText, createSearchKey);
}

describe('createNameKey', () => {
  test.each([
    ['Pad Thai ', 'pad thai'],
    ['CRÈME  Brûlée ', 'crème brûlée'],
    ['cre\u0300me', 'crème'],
    ['\u3000БОРЩ\u00a0\tзелёный', 'борщ зелёный'],
  ])('gives "%s" the key "%s"', (name, expected) => {
    expect(createNameKey(name)).toBe(expected);
  });

  test('keeps names that differ by an accent apart', () => {
    expect(createNameKey('Pâté')).not.toBe(createNameKey('Pâte'));
  });

  test('gives composed and decomposed text one key', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        expect(createNameKey(name.normalize('NFD'))).toBe(createNameKey(name.normalize('NFC')));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('search', () => {
  test.each([
    ['pho', 'Phở'],
    ['smorrebrod', 'Smørrebrød'],
    ['joes', 'Joe’s'],
    ["joe's", 'Joe’s'],
    ['joes', 'Ｊｏｅ＇ｓ'],
    ['da nang', 'Đà Nẵng'],
    ['weisswurst', 'Weißwurst'],
    ['iskender', 'İskender'],
    ['ΓΥΡΟΣ', 'γυρος'],
    ['ｶﾞ', 'ガスト'],
    ['拉麺', '東京拉麺'],
    ['bar harbour', 'Harbour Noodle Bar'],
  ])('"%s" finds "%s"', (searchText, name) => {
    expect(searchNames([name, 'Other'], searchText)).toEqual([name]);
  });

  test.each([
    ['カ', 'ガ'],
    ['и', 'й'],
    ['%', 'Nove'],
    ['N_ve', 'Nove'],
    ['harbour pizza', 'Harbour Noodle Bar'],
  ])('"%s" does not find "%s"', (searchText, name) => {
    expect(searchNames([name], searchText)).toEqual([]);
  });

  test('a blank search keeps every value', () => {
    expect(searchNames(['A', 'B'], '  ')).toEqual(['A', 'B']);
  });

  test('splitSearchTerms drops repeated words', () => {
    expect(splitSearchTerms(' Phở  pho 100% ')).toEqual(['pho', '100%']);
  });

  test('search keys sort without regard to case and accents', () => {
    expect(['Zinc', 'Éclair', 'apero'].map(createSearchKey).sort()).toEqual([
      'apero',
      'eclair',
      'zinc',
    ]);
  });

  test('any name finds itself', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        expect(searchNames([name], name.normalize('NFD'))).toEqual([name]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('joinDetails leaves out empty parts', () => {
  expect(joinDetails(['Noodles', null, '', false, undefined, 'Soho'])).toBe('Noodles · Soho');
});
