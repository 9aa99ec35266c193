import { strings } from '@/constants/translations/en';

import {
  calculateTipMinor,
  formatPlainAmount,
  getMinorDigits,
  parseMinorUnits,
  parseTipPercent,
} from '@/utils/money';

interface TipFields {
  tipMode: 'preset' | 'percent' | 'amount';
  tipText: string;
}

interface BillFields extends TipFields {
  billText: string;
  currency: string;
}

/** `amountMinor` is null for blank text and for text that has an `error`. */
export interface ParsedAmount {
  amountMinor: number | null;
  error?: string;
}

const COMMON_TIP_PERCENTS = [10, 15];
const EXAMPLE_AMOUNT = 12.5;

/** Returns 0, the default tip and one common tip, in ascending order. */
export function listTipPresets(defaultTipPercent: number): number[] {
  const presets = [...new Set([0, defaultTipPercent, ...COMMON_TIP_PERCENTS])].slice(0, 3);
  return presets.sort((first, second) => first - second);
}

export function parseAmountField(text: string, currency: string, locale: string): ParsedAmount {
  if (text.trim() === '') return { amountMinor: null };
  const amountMinor = parseMinorUnits(text, currency, locale);
  if (amountMinor !== null) return { amountMinor };
  return {
    amountMinor,
    error: strings.validation.formatAmountExample(EXAMPLE_AMOUNT.toFixed(getMinorDigits(currency))),
  };
}

/** Unlike a bill, the price of an item can be negative, as for a discount. */
export function parsePriceField(text: string, currency: string, locale: string): ParsedAmount {
  const unsignedText = text.replace(/^\s*-(?=\d)/, '');
  const price = parseAmountField(unsignedText, currency, locale);
  return unsignedText !== text && price.amountMinor ? { amountMinor: -price.amountMinor } : price;
}

export function parseTipField(
  { billText, tipMode, tipText, currency }: BillFields,
  locale: string,
): ParsedAmount {
  if (tipMode === 'amount' || tipText.trim() === '')
    return parseAmountField(tipText, currency, locale);

  const tipPercent = parseTipPercent(tipText);
  if (tipPercent === null) return { amountMinor: null, error: strings.validation.tipPercent };
  if (tipPercent === 0) return { amountMinor: 0 };

  const bill = parseAmountField(billText, currency, locale);
  if (bill.amountMinor !== null)
    return { amountMinor: calculateTipMinor(bill.amountMinor, tipPercent) };
  return { amountMinor: null, error: bill.error ? undefined : strings.validation.tipNeedsBill };
}

/** A stored tip reopens as an amount, so that correcting the bill does not change what was paid. */
export function toTipFields(tipMinor: number | null, currency: string): TipFields {
  if (tipMinor) return { tipMode: 'amount', tipText: formatPlainAmount(tipMinor, currency) };
  return { tipMode: 'preset', tipText: tipMinor === 0 ? '0' : '' };
}

/** Returns each person's share to the nearest minor unit, or null for a party of one or none. */
export function calculateShareMinor(
  totalMinor: number | null,
  partySize: number | null,
): number | null {
  return totalMinor !== null && partySize !== null && partySize > 1
    ? Math.round(totalMinor / partySize)
    : null;
}
