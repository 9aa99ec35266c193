import { useState } from 'react';

import type { ImportPreview } from '../services/place-import-service';
import type { ImportedPlace } from '../utils/imported-place';

export interface PlaceSelection {
  selectedPlaces: ReadonlySet<ImportedPlace>;
  /** The names that the user gave to unnamed places. */
  typedNames: ReadonlyMap<ImportedPlace, string>;
  setSelected(places: ImportedPlace[], isSelected: boolean): void;
  /** Also selects `place`, or deselects it if `name` is blank. */
  setName(place: ImportedPlace, name: string): void;
  /** Returns the selected places under their final names. */
  listChosenPlaces(): ImportedPlace[];
}

export function usePlaceSelection({ newPlaces }: ImportPreview): PlaceSelection {
  const [selectedPlaces, setSelectedPlaces] = useState(
    () => new Set(newPlaces.filter((place) => place.isPreselected)),
  );
  const [typedNames, setTypedNames] = useState(() => new Map<ImportedPlace, string>());

  function setSelected(places: ImportedPlace[], isSelected: boolean): void {
    setSelectedPlaces((previousPlaces) => {
      const nextPlaces = new Set(previousPlaces);
      places.forEach((place) => (isSelected ? nextPlaces.add(place) : nextPlaces.delete(place)));
      return nextPlaces;
    });
  }

  return {
    selectedPlaces,
    typedNames,
    setSelected,
    setName(place, name) {
      const trimmedName = name.trim();
      const nextNames = new Map(typedNames).set(place, trimmedName);
      if (trimmedName === '') nextNames.delete(place);
      setTypedNames(nextNames);
      setSelected([place], trimmedName !== '');
    },
    listChosenPlaces: () =>
      [...selectedPlaces].map((place) => ({ ...place, name: typedNames.get(place) ?? place.name })),
  };
}
