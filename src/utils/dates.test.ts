import * as fc from 'fast-check';

import {
  formatClockTime,
  formatLongDay,
  formatRelativeDay,
  formatShortDay,
  getLocalDate,
  getUtcOffsetMinutes,
  MS_PER_MINUTE,
  toInstant,
  toLocalTime,
} from './dates';

/** 00:30 on Sunday 10 January 2027 in Asia/Kuwait, the zone of the tests. */
const NOW = new Date('2027-01-09T21:30:00Z');
const TOKYO_NEW_YEAR = '2026-12-31T15:30:00.000Z';
const TOKYO_OFFSET_MINUTES = 540;

test('the offset of a zone east of UTC is positive', () => {
  expect(getUtcOffsetMinutes(NOW)).toBe(180);
});

test("toLocalTime uses the phone's zone by default", () => {
  expect(toLocalTime(NOW)).toBe('2027-01-10T00:30');
});

test('a visit at 00:30 on 1 January in Tokyo keeps that time in Kuwait', () => {
  expect(toLocalTime(TOKYO_NEW_YEAR, TOKYO_OFFSET_MINUTES)).toBe('2027-01-01T00:30');
});

test('a visit at 00:30 on 1 January in Tokyo has a date in that January', () => {
  expect(getLocalDate(toLocalTime(TOKYO_NEW_YEAR, TOKYO_OFFSET_MINUTES))).toBe('2027-01-01');
});

test('toInstant subtracts the offset', () => {
  expect(toInstant('2027-01-01T00:30', TOKYO_OFFSET_MINUTES)).toBe(TOKYO_NEW_YEAR);
});

test('any instant is unchanged after two conversions to local time and back', () => {
  const minutes = fc.integer({ min: 0, max: 60_000_000 });
  const offsets = fc.integer({ min: -720, max: 840 });
  fc.assert(
    fc.property(minutes, offsets, (minute, offset) => {
      const instant = new Date(minute * MS_PER_MINUTE).toISOString();
      const convertInstant = (value) => toInstant(toLocalTime(value, offset), offset);
      expect(convertInstant(convertInstant(instant))).toBe(instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2027-01-10T23:59', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-11T12:00', '11 Jan'],
  ['2027-01-02T12:00', '2 Jan'],
  ['2026-12-19T12:00', '19 Dec 2026'],
])('formatRelativeDay(%s) is "%s"', (localTime, expected) => {
  expect(formatRelativeDay(localTime, NOW)).toBe(expected);
});

test('formatShortDay includes the year when it has no current time', () => {
  expect(formatShortDay('2027-01-02T12:00')).toBe('2 Jan 2027');
});

test.each([
  ['2027-01-09T23:30', 'Saturday 9 January'],
  ['2024-02-29T00:00', 'Thursday 29 February 2024'],
])('formatLongDay(%s) is "%s"', (localTime, expected) => {
  expect(formatLongDay(localTime, NOW)).toBe(expected);
});

test.each([
  ['19:30', true, '19:30'],
  ['19:30', false, '7:30 pm'],
  ['00:05', false, '12:05 am'],
  ['12:00', false, '12:00 pm'],
])('formatClockTime of %s with uses24HourClock %s is "%s"', (time, uses24HourClock, expected) => {
  expect(formatClockTime(`2027-01-09T${time}`, uses24HourClock)).toBe(expected);
});
