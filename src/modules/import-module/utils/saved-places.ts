import {
  couldBeSameBranch,
  createExactKey,
  createIdentity,
  MAX_BRANCH_COMPARISONS,
  type IdentifyingFields,
  type PlaceIdentity,
} from './place-identity';

interface MatchRule {
  /** Only places with an equal key are compared. An empty key matches nothing. */
  getKey(identity: PlaceIdentity): string;
  isMatch?: (place: PlaceIdentity, savedPlace: PlaceIdentity) => boolean;
}

export const EXACT_RULES: MatchRule[] = [
  { getKey: ({ externalId }) => externalId },
  { getKey: createExactKey },
];

/** In order of certainty. */
const ALL_RULES: MatchRule[] = [
  ...EXACT_RULES,
  // These two find a place that the user named during an earlier import, or renamed since.
  { getKey: ({ locationKey }) => locationKey, isMatch: ({ name }) => name === '' },
  { getKey: ({ mapUrl }) => mapUrl, isMatch: couldBeSameBranch },
  { getKey: ({ name }) => name, isMatch: couldBeSameBranch },
];

/**
 * Returns, for each of `places`, the saved place that it is, or undefined. A saved place matches
 * at most once, so that one saved branch of a chain does not hide the others.
 */
export function matchSavedPlaces(
  places: IdentifyingFields[],
  savedPlaces: IdentifyingFields[],
  rules = ALL_RULES,
): (IdentifyingFields | undefined)[] {
  const matches: (IdentifyingFields | undefined)[] = places.map(() => undefined);
  if (savedPlaces.length === 0) return matches;

  const identities = places.map(createIdentity);
  const unmatchedPlaces = new Map(savedPlaces.map((place) => [createIdentity(place), place]));
  for (const { getKey, isMatch = () => true } of rules) {
    const groups = groupByKey(unmatchedPlaces.keys(), getKey);
    identities.forEach((identity, index) => {
      const group = matches[index] ? undefined : groups.get(getKey(identity));
      const candidates = group?.slice(0, MAX_BRANCH_COMPARISONS);
      const match = candidates?.find((candidate) => isMatch(identity, candidate));
      if (!group || !match) return;
      matches[index] = unmatchedPlaces.get(match);
      unmatchedPlaces.delete(match);
      group.splice(group.indexOf(match), 1);
    });
  }
  return matches;
}

function groupByKey(
  identities: Iterable<PlaceIdentity>,
  getKey: MatchRule['getKey'],
): Map<string, PlaceIdentity[]> {
  const groups = new Map<string, PlaceIdentity[]>();
  for (const identity of identities) {
    const key = getKey(identity);
    const group = groups.get(key);
    if (group) group.push(identity);
    else if (key) groups.set(key, [identity]);
  }
  return groups;
}
