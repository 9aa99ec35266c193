import { useRuntime } from '@/context/runtime';
import {
  formatClockTime,
  formatLongDay,
  formatRelativeDay,
  formatShortDay,
  type LocalTime,
} from '@/utils/dates';
import { formatMoney } from '@/utils/money';

export interface Formatters {
  formatMoney(amountMinor: number, currency: string, fractionDigits?: number): string;
  formatRelativeDay(localTime: LocalTime): string;
  formatShortDay(localTime: LocalTime): string;
  formatLongDay(localTime: LocalTime): string;
  formatClockTime(localTime: LocalTime): string;
}

/** Binds the formatting utilities to the phone's locale and clock. */
export function useFormatters(): Formatters {
  const { locale, getNow } = useRuntime();
  return {
    formatMoney: (amountMinor, currency, fractionDigits) =>
      formatMoney(amountMinor, currency, locale.languageTag, fractionDigits),
    formatRelativeDay: (localTime) => formatRelativeDay(localTime, getNow()),
    formatShortDay: (localTime) => formatShortDay(localTime, getNow()),
    formatLongDay: (localTime) => formatLongDay(localTime, getNow()),
    formatClockTime: (localTime) => formatClockTime(localTime, locale.uses24HourClock),
  };
}
