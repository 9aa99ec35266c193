import { calculateDistanceM, getCoordinates, type OptionalCoordinates } from '@/utils/distance';

export const DUPLICATE_RADIUS_M = 100;

/** Two places of the same name are likely one if they are within 100 m or either has no position. */
export function couldShareLocation(
  first: OptionalCoordinates,
  second: OptionalCoordinates,
): boolean {
  const from = getCoordinates(first);
  const to = getCoordinates(second);
  return !from || !to || calculateDistanceM(from, to) <= DUPLICATE_RADIUS_M;
}

/** Returns the part of `externalId` before the colon. Ids of two providers cannot be compared. */
export function getIdProvider(externalId: string | null): string | null {
  return externalId === null ? null : externalId.slice(0, Math.max(0, externalId.indexOf(':')));
}
