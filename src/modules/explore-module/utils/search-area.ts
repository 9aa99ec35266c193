import type { Coordinates } from '@/utils/distance';

export interface SearchArea {
  center: Coordinates;
  radiusM: number;
}

export const RADII_M = [500, 1000, 2000, 5000];
export const DEFAULT_RADIUS_M = 1000;

const COORDINATE_DECIMALS = 3;
/** The furthest that rounding to `COORDINATE_DECIMALS` moves a point. */
const ROUNDING_ERROR_M = 80;

/** Returns an area with a rounded centre that contains all of `area`. */
export function roundSearchArea({ center, radiusM }: SearchArea): SearchArea {
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(COORDINATE_DECIMALS));
  return {
    center: { lat: roundDegrees(center.lat), lng: roundDegrees(center.lng) },
    radiusM: radiusM + ROUNDING_ERROR_M,
  };
}
