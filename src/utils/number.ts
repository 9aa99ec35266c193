import { strings } from '@/constants/translations/en';

/** Code points of the digit zero in Arabic, Persian, Devanagari, Bengali, Thai and Burmese. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Only these are normalized: NFKC of the whole text would also turn "12²" into "122". */
const SPACE_OR_FULL_WIDTH = /[\s\uff00-\uffef]/g;

/** Absorbs the binary error in a mean such as 4.35, which is stored as 4.3499999999999996. */
const ROUNDING_EPSILON = 1e-9;

/** Converts the digits and marks that keyboards of any locale produce to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(SPACE_OR_FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/٫/g, '.')
    .replace(/−/g, '-')
    .replace(/[^ -~]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
      return zero === undefined ? character : String(codePoint - zero);
    });
}

/** Parses a signed, ungrouped number whose decimal mark is a dot or a comma; otherwise null. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeDigits(text).trim().replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Rounds half up to one decimal place. */
export function roundToTenth(value: number): number {
  return Math.round(value * 10 + ROUNDING_EPSILON) / 10;
}

/** Returns "4.4" for 4.35, and a dash for null. */
export function formatAverage(average: number | null): string {
  return average === null ? strings.common.noValue : roundToTenth(average).toFixed(1);
}
