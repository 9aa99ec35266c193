import type { ImportedPlace } from './imported-place';
import {
  couldBeSameBranch,
  createExactKey,
  createIdentity,
  MAX_BRANCH_COMPARISONS,
  type PlaceIdentity,
} from './place-identity';

const LOCATION_FIELDS = ['externalId', 'address', 'area', 'lat', 'mapUrl'] as const;

interface Entry {
  rowNumber: number;
  place: ImportedPlace;
  identity: PlaceIdentity;
  notes: Set<string | undefined>;
}

interface PlaceCollector {
  /** Returns null for a new place. Merges a repeat, and returns the row number of the original. */
  addPlace(place: ImportedPlace, rowNumber: number): number | null;
  listPlaces(): ImportedPlace[];
}

export function createPlaceCollector(): PlaceCollector {
  const entries: Entry[] = [];
  const entriesByKey = new Map<string, Entry>();
  const branchesByName = new Map<string, Entry[]>();

  return {
    addPlace(place, rowNumber) {
      const identity = createIdentity(place);
      const key = identity.externalId || createExactKey(identity);
      const branches = branchesByName.get(identity.name) ?? [];
      const original =
        entriesByKey.get(key) ?? branches.find((branch) => isRepeatOf(branch, place, identity));
      if (original) {
        mergeRepeat(original, place);
        return original.rowNumber;
      }

      const entry = { rowNumber, place, identity, notes: new Set([place.notes]) };
      entries.push(entry);
      entriesByKey.set(key, entry);
      if (identity.name && branches.length < MAX_BRANCH_COMPARISONS) {
        branchesByName.set(identity.name, [...branches, entry]);
      }
      return null;
    },
    listPlaces: () =>
      entries.map(({ place, notes }) =>
        notes.size > 1 ? { ...place, notes: [...notes].filter(Boolean).join('\n') } : place,
      ),
  };
}

/** A row with a location field that `original` lacks could be another branch, and is kept. */
function isRepeatOf(original: Entry, place: ImportedPlace, identity: PlaceIdentity): boolean {
  return (
    couldBeSameBranch(original.identity, identity) &&
    LOCATION_FIELDS.every((field) => field in original.place || !(field in place))
  );
}

function mergeRepeat(original: Entry, repeat: ImportedPlace): void {
  const { place } = original;
  original.notes.add(repeat.notes);
  original.place = {
    ...repeat,
    ...place,
    name: place.name || repeat.name,
    status: repeat.status === 'visited' ? 'visited' : place.status,
    isPreselected: place.isPreselected || repeat.isPreselected,
  };
}
