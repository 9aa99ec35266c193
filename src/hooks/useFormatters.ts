import { useRuntime } from '@/context/runtime';
import {
  formatClockTime,
  formatLongDay,
  formatRelativeDay,
  formatShortDay,
  type LocalTime,
} from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { useToday } from './useToday';

interface Formatters {
  formatMoney(amountMinor: number, currency: string, fractionDigits?: number): string;
  formatRelativeDay(localTime: LocalTime): string;
  formatShortDay(localTime: LocalTime): string;
  formatLongDay(localTime: LocalTime): string;
  formatClockTime(localTime: LocalTime): string;
}

/** Binds the formatting utilities to the phone's locale and today's date. */
export function useFormatters(): Formatters {
  const { locale } = useRuntime();
  const now = new Date(`${useToday()}T12:00:00`);
  return {
    formatMoney: (amountMinor, currency, fractionDigits) =>
      formatMoney(amountMinor, currency, locale.languageTag, fractionDigits),
    formatRelativeDay: (localTime) => formatRelativeDay(localTime, now),
    formatShortDay: (localTime) => formatShortDay(localTime, now),
    formatLongDay: (localTime) => formatLongDay(localTime, now),
    formatClockTime: (localTime) => formatClockTime(localTime, locale.uses24HourClock),
  };
}
