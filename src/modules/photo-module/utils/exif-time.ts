import { toLocalTime, type LocalTime } from '@/utils/dates';

/** Parses "2027:01:09 19:30:00". A camera without a clock writes zeros, which give null. */
export function parseExifTime(exifDateTime: string | null): LocalTime | null {
  const localTime = exifDateTime?.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T').slice(0, 16);
  const timeMs = Date.parse(`${localTime}:00Z`);
  return timeMs > 0 ? toLocalTime(new Date(timeMs), 0) : null;
}
