import { calculateDistanceM } from '@/utils/distance';

import { roundSearchArea } from './search-area';

test('the rounded area contains the original one where rounding moves the centre furthest', () => {
  const center = { lat: 0.000499, lng: 0.000499 };

  const roundedArea = roundSearchArea({ center, radiusM: 500 });

  expect(roundedArea.radiusM - calculateDistanceM(center, roundedArea.center)).toBeGreaterThan(500);
});
