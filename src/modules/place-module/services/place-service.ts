import type { ServiceContext } from '@/context/runtime';
import { writeRecords } from '@/database/record-repository';
import { commitAndDeletePhotos } from '@/modules/photo-module/services/file-cleanup-service';
import { placeSchema, type Place, type PlaceFields } from '@/types/records';

import {
  deletePlaceRow,
  findPlaceIdByExternalId,
  findPlacesByName,
  readPlaceFileNames,
  readPlaceSummary,
} from '../repository/place-repository';
import { couldShareLocation } from '../utils/duplicate-places';

export type NewPlaceFields = Partial<PlaceFields> & Pick<PlaceFields, 'name' | 'status'>;

/** Returns the id of the new place, or of the stored one that has `fields.externalId`. */
export function createPlace(
  { database, createId, getNow }: ServiceContext,
  fields: NewPlaceFields,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const storedId =
      fields.externalId && (await findPlaceIdByExternalId(transaction, fields.externalId));
    if (storedId) return storedId;

    const now = getNow().toISOString();
    const place = placeSchema.parse({ ...fields, id: createId(), createdAt: now, updatedAt: now });
    await writeRecords(transaction, { places: [place] });
    return place.id;
  });
}

export function updatePlace(
  { database, getNow }: ServiceContext,
  placeId: string,
  changes: Partial<PlaceFields>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedPlace = await readPlaceSummary(transaction, placeId);
    if (!storedPlace) throw new Error(`No place has id ${placeId}`);
    const place = placeSchema.parse({
      ...storedPlace,
      ...changes,
      updatedAt: getNow().toISOString(),
    });
    await writeRecords(transaction, { places: [place] });
  });
}

/** Returns a stored place other than `excludedPlaceId` that `fields` probably duplicates. */
export async function findDuplicatePlace(
  { database }: ServiceContext,
  fields: Pick<NewPlaceFields, 'name' | 'lat' | 'lng' | 'externalId'>,
  excludedPlaceId?: string,
): Promise<Place | null> {
  const storedId =
    fields.externalId && (await findPlaceIdByExternalId(database, fields.externalId));
  if (storedId && storedId !== excludedPlaceId) return readPlaceSummary(database, storedId);

  const sameNamePlaces = await findPlacesByName(database, fields.name);
  return (
    sameNamePlaces.find(
      (place) => place.id !== excludedPlaceId && couldShareLocation(place, fields),
    ) ?? null
  );
}

export function deletePlace(context: ServiceContext, placeId: string): Promise<void> {
  return commitAndDeletePhotos(context, async (transaction) => {
    const fileNames = await readPlaceFileNames(transaction, placeId);
    await deletePlaceRow(transaction, placeId);
    return fileNames;
  });
}
