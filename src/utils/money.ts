import { CURRENCY_NAMES, MINOR_DIGIT_EXCEPTIONS } from '@/constants/currencies';

import { normalizeDigits, parseDecimal, roundToTenth } from './number';

/** Keeps sums of amounts far below `Number.MAX_SAFE_INTEGER`. */
const MAX_AMOUNT_MINOR = 999_999_999_999;
const TIP_PERCENT_SCALE = 10_000;
const CURRENCY_SYMBOL = /^[A-Z]{0,2}[$¢-¥฿\u20a0-\u20c0]|[$¢-¥฿円元\u20a0-\u20c0]$/;
const WHOLE_NUMBER = /^\d*$|^[1-9]\d{0,2}([.,' ’٬])(\d{2,3}\1)*\d{3}$/;

const numberFormats = new Map<string, Intl.NumberFormat>();

export function isKnownCurrency(currency: string): boolean {
  return Object.hasOwn(CURRENCY_NAMES, currency);
}

export function getMinorDigits(currency: string): number {
  return MINOR_DIGIT_EXCEPTIONS[currency] ?? 2;
}

/**
 * Returns the amount in `text` in minor units of `currency`, or null if it is not an amount.
 * A dot or a comma can be the decimal mark in any `locale`, since keyboards offer either.
 */
export function parseMinorUnits(text: string, currency: string, locale: string): number | null {
  const minorDigits = getMinorDigits(currency);
  const amountText = normalizeDigits(text)
    .toUpperCase()
    .trim()
    .replace(new RegExp(`^${currency}|${currency}$`), '')
    .trim()
    .replace(CURRENCY_SYMBOL, '')
    .trim();
  if (!/\d/.test(amountText)) return null;

  const { whole, fraction } = splitAtDecimalMark(amountText, minorDigits, locale);
  if (!WHOLE_NUMBER.test(whole) || !/^\d*$/.test(fraction)) return null;
  // "40.00" is a valid amount of yen, but "12.340" could mean 12.34 or 12,340.
  const hasExcessDigits = fraction.length > minorDigits;
  if (hasExcessDigits && (fraction.length > 2 || /[1-9]/.test(fraction))) return null;

  const amountMinor = Number(
    whole.replace(/\D/g, '') + fraction.padEnd(minorDigits, '0').slice(0, minorDigits),
  );
  return amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : null;
}

/** Returns the percentage from 0 to 100 in `text`, which may carry a percent sign; otherwise null. */
export function parseTipPercent(text: string): number | null {
  const percent = parseDecimal(text.trim().replace(/^[%％٪]|[%％٪]$/, ''));
  return percent !== null && percent >= 0 && percent <= 100 ? percent : null;
}

/** Rounds half up in integer arithmetic: floating point gives 160 for (1500, 10.7), not 161. */
export function calculateTipMinor(billMinor: number, tipPercent: number): number {
  const scaledTip = BigInt(billMinor) * BigInt(Math.round(tipPercent * TIP_PERCENT_SCALE));
  const divisor = BigInt(100 * TIP_PERCENT_SCALE);
  return Number((scaledTip + divisor / 2n) / divisor);
}

/** Returns the tip as a percentage to one decimal place; null without a tip or a positive bill. */
export function calculateTipPercent(
  billMinor: number | null,
  tipMinor: number | null,
): number | null {
  return billMinor && tipMinor !== null ? roundToTenth((tipMinor * 100) / billMinor) : null;
}

/** Returns bill plus tip, or null when both are blank. */
export function calculateTotalMinor(
  billMinor: number | null,
  tipMinor: number | null,
): number | null {
  return billMinor === null && tipMinor === null ? null : (billMinor ?? 0) + (tipMinor ?? 0);
}

/** Formats for display: "£1,234.50". `fractionDigits` of 0 gives a rounded headline figure. */
export function formatMoney(
  amountMinor: number,
  currency: string,
  locale: string,
  fractionDigits = getMinorDigits(currency),
): string {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amountMinor / 10 ** getMinorDigits(currency));
}

/** Formats without symbol or grouping, as `parseMinorUnits` reads it in every locale: "1234.50". */
export function formatPlainAmount(amountMinor: number, currency: string): string {
  const minorDigits = getMinorDigits(currency);
  return (amountMinor / 10 ** minorDigits).toFixed(minorDigits);
}

function splitAtDecimalMark(
  text: string,
  minorDigits: number,
  locale: string,
): { whole: string; fraction: string } {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[markIndex];
  if (mark === undefined) return { whole: text, fraction: '' };

  const whole = text.slice(0, markIndex);
  const fraction = text.slice(markIndex + 1);
  const isOnlyMarkBeforeThreeDigits = /^\d+$/.test(whole) && fraction.length === 3;
  const isGrouping =
    whole.includes(mark) ||
    (isOnlyMarkBeforeThreeDigits &&
      (minorDigits === 0 || (minorDigits === 2 && isGroupingMark(mark, locale))));
  return isGrouping ? { whole: text, fraction: '' } : { whole, fraction };
}

function isGroupingMark(mark: string, locale: string): boolean {
  return getNumberFormat(locale, {}).format(1_000_000).includes(mark);
}

/** Constructing a formatter is slow in Hermes, so each one is cached. */
function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = `${locale}/${options.currency}/${options.maximumFractionDigits}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}
