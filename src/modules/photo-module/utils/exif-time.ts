import { toLocalTime, type LocalTime } from '@/utils/dates';

const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d)/;

/** Parses "2027:01:09 19:30:00". A camera without a clock writes zeros, which give null. */
export function parseExifTime(exifDateTime: string | null): LocalTime | null {
  const match = EXIF_TIME.exec(exifDateTime ?? '');
  if (!match) return null;
  const [, year, month, day, time] = match;
  const timeMs = Date.parse(`${year}-${month}-${day}T${time}:00Z`);
  return timeMs > 0 ? toLocalTime(new Date(timeMs), 0) : null;
}
