import { RADIANS_PER_DEGREE, type Coordinates } from './distance';

const METRES_PER_DEGREE = 111_195;

/** Returns how many degrees a circle extends from `center`. Around a pole, `lng` is 180. */
export function calculateDegreeSpan(center: Coordinates, radiusM: number): Coordinates {
  const lat = radiusM / METRES_PER_DEGREE;
  const lngSine = Math.sin(lat * RADIANS_PER_DEGREE) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return { lat, lng: lngSine < 1 ? Math.asin(lngSine) / RADIANS_PER_DEGREE : 180 };
}
