const PRINTABLE_ASCII = /^[ -~]*$/;
const APOSTROPHES = /['’‘ʼʻ`´＇]/g;
const LATIN_LETTER_WITH_ACCENTS = /([a-zæø])[\u0300-\u036f]+/g;

/** Letters that Unicode normalization does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Returns the key that groups items: NFC, lower case, trimmed, with whitespace collapsed. */
export function createNameKey(name: string): string {
  return collapseWhitespace(name.toLowerCase().normalize('NFC'));
}

/** Returns the key for search and sorting, which also ignores Latin accents and apostrophes. */
export function createSearchKey(text: string): string {
  const plainText = text.replace(APOSTROPHES, '');
  // Normalization dominates the cost of a bulk insert, and ASCII text needs none.
  return collapseWhitespace(
    PRINTABLE_ASCII.test(plainText) ? plainText.toLowerCase() : foldLetters(plainText),
  );
}

/** Returns the search keys of the words in `searchText`. A match must contain all of them. */
export function splitSearchTerms(searchText: string): string[] {
  return [...new Set(createSearchKey(searchText).split(' '))].filter(Boolean);
}

export function filterBySearch<Value>(
  values: readonly Value[],
  searchText: string,
  getSearchKey: (value: Value) => string,
): Value[] {
  const terms = splitSearchTerms(searchText);
  return values.filter((value) => terms.every((term) => getSearchKey(value).includes(term)));
}

/** Joins the non-empty `parts` of a subtitle: "Noodles · Soho". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_LETTER_WITH_ACCENTS, '$1')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter)
    .normalize('NFC');
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
