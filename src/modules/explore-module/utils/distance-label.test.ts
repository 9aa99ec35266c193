import { formatDistanceLabel } from './distance-label';

test.each([
  [0, '0 m'],
  [116, '120 m'],
  [994, '990 m'],
  [996, '1 km'],
  [1250, '1.3 km'],
  [5000, '5 km'],
])('formats %i metres as %s', (distanceM, expected) => {
  expect(formatDistanceLabel(distanceM)).toBe(expected);
});
