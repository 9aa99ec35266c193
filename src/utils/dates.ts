import { strings } from '@/constants/translations/en';

/** A wall-clock time without a zone, "2027-01-09T19:30". Its text order is chronological. */
export type LocalTime = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** Returns the offset of the phone's zone at `instant`, positive east of UTC. */
export function getUtcOffsetMinutes(instant: Date): number {
  return 0 - Math.round(instant.getTimezoneOffset());
}

/** Returns the wall-clock time of `instant` at `utcOffsetMinutes`, by default in the phone's zone. */
export function toLocalTime(
  instant: Date | string,
  utcOffsetMinutes = getUtcOffsetMinutes(new Date(instant)),
): LocalTime {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 16);
}

/** Returns the ISO instant at which a clock at `utcOffsetMinutes` shows `localTime`. */
export function toInstant(localTime: LocalTime, utcOffsetMinutes: number): string {
  return new Date(parseAsUtc(localTime).getTime() - utcOffsetMinutes * MS_PER_MINUTE).toISOString();
}

/** Returns the "YYYY-MM-DD" part. */
export function getLocalDate(localTime: LocalTime): string {
  return localTime.slice(0, 10);
}

/** Returns "Today", "Yesterday", "2 Jan" in the year of `now`, or "19 Dec 2026". */
export function formatRelativeDay(localTime: LocalTime, now: Date): string {
  const today = getLocalDate(toLocalTime(now));
  const dayCount = (Date.parse(today) - Date.parse(getLocalDate(localTime))) / MS_PER_DAY;
  if (dayCount === 0) return strings.dates.today;
  if (dayCount === 1) return strings.dates.yesterday;
  return formatShortDay(localTime, now);
}

/** Returns "2 Jan", with the year unless it is that of `now`. */
export function formatShortDay(localTime: LocalTime, now?: Date): string {
  const date = parseAsUtc(localTime);
  return `${date.getUTCDate()} ${strings.dates.shortMonths[date.getUTCMonth()]}${formatYearSuffix(date, now)}`;
}

/** Returns "Saturday 9 January", with the year unless it is that of `now`. */
export function formatLongDay(localTime: LocalTime, now?: Date): string {
  const date = parseAsUtc(localTime);
  const { weekdays, months } = strings.dates;
  return `${weekdays[date.getUTCDay()]} ${date.getUTCDate()} ${months[date.getUTCMonth()]}${formatYearSuffix(date, now)}`;
}

/** Returns "19:30" or "7:30 pm". */
export function formatClockTime(localTime: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return localTime.slice(11);
  const hour = Number(localTime.slice(11, 13));
  const period = hour < 12 ? strings.dates.beforeNoon : strings.dates.afterNoon;
  return `${hour % 12 || 12}${localTime.slice(13)} ${period}`;
}

function formatYearSuffix(date: Date, now?: Date): string {
  return date.getUTCFullYear() === now?.getFullYear() ? '' : ` ${date.getUTCFullYear()}`;
}

function parseAsUtc(localTime: LocalTime): Date {
  return new Date(`${localTime}:00Z`);
}
