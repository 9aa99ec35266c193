import * as fc from 'fast-check';

import { calculateDistanceM, getCoordinates } from './distance';

const positions = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('getCoordinates keeps a latitude of 0', () => {
  expect(getCoordinates({ lat: 0, lng: 9 })).toEqual({ lat: 0, lng: 9 });
});

test.each([{}, { lat: 1 }, { lat: null, lng: 2 }])('getCoordinates(%j) is null', (place) => {
  expect(getCoordinates(place)).toBeNull();
});

test.each([
  ['the same position', { lat: 51.5, lng: -0.1 }, { lat: 51.5, lng: -0.1 }, 0],
  ['0.001° of latitude', { lat: 51.5, lng: 0 }, { lat: 51.501, lng: 0 }, 111],
  ['0.001° of longitude at 60° north', { lat: 60, lng: 0 }, { lat: 60, lng: 0.001 }, 56],
  ['a step across the antimeridian', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
  ['antipodes', { lat: 0, lng: 0 }, { lat: 0, lng: 180 }, 20_015_114],
])('calculateDistanceM measures %s', (_description, from, to, expectedM) => {
  expect(Math.round(calculateDistanceM(from, to))).toBe(expectedM);
});

test('calculateDistanceM is the same in both directions', () => {
  fc.assert(
    fc.property(positions, positions, (from, to) => {
      expect(calculateDistanceM(from, to)).toBeCloseTo(calculateDistanceM(to, from), 3);
    }),
    { seed: 1, numRuns: 500 },
  );
});
