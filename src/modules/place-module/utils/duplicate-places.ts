import { calculateDistanceM, getCoordinates, type OptionalCoordinates } from '@/utils/distance';

const DUPLICATE_RADIUS_M = 100;

/** Two places of the same name are likely one if they are within 100 m or either has no position. */
export function couldShareLocation(
  first: OptionalCoordinates,
  second: OptionalCoordinates,
): boolean {
  const from = getCoordinates(first);
  const to = getCoordinates(second);
  return !from || !to || calculateDistanceM(from, to) <= DUPLICATE_RADIUS_M;
}
