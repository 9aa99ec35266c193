import type { Random } from '@dev/diaries/random';
import { buildItem, buildVisit } from '@dev/diaries/record-builders';
import { createArchive, restoreArchive } from '@test/support/backup-fixtures';
import { createPickedFile } from '@test/support/import-files';
import type { TestDevice } from '@test/support/test-device';

import { openDatabase } from '@/database/open-database';
import { importPlaces, previewImport } from '@/modules/import-module/services/place-import-service';
import { deleteStaleFiles } from '@/modules/photo-module/services/file-cleanup-service';
import { importPhotos } from '@/modules/photo-module/services/photo-import-service';
import { findPlacesByName } from '@/modules/place-module/repository/place-repository';
import {
  createPlace,
  deletePlace,
  updatePlace,
} from '@/modules/place-module/services/place-service';
import { readVisit } from '@/modules/visit-module/repository/visit-repository';
import { renameDish } from '@/modules/visit-module/services/dish-service';
import { deleteVisit, saveVisit } from '@/modules/visit-module/services/visit-service';

import type { DiaryModel } from './diary-model';

export interface Simulation {
  device: TestDevice;
  model: DiaryModel;
  random: Random;
  /** Unique within a run. */
  stepIndex: number;
  backup?: { bytes: Uint8Array; modelJson: string };
}

const DISH_NAMES = ['Pad Thai', 'pad thai', 'Phở', 'Tea', 'Soup'];
const RATINGS = [null, 1, 2, 3, 4, 5];

/** Saves random content to the visit, keeping its first photo if it has one. */
async function saveRandomVisit(
  { device, model, random, stepIndex }: Simulation,
  placeId,
  oldVisit?,
) {
  const keptPhotos = oldVisit
    ? (await readVisit(device.database, oldVisit.id)).photos.slice(0, 1)
    : [];
  const images = Array.from({ length: random.nextInteger(0, 2) }, () => ({
    uri: device.addCachedCopy(''),
    exifDateTime: null,
  }));
  const photos = [...keptPhotos];
  await importPhotos(device, images, (photo) => photos.push(photo));

  const fields = {
    visitedAt: new Date(Date.UTC(2026, 0, random.nextInteger(1, 365), 0, stepIndex)).toISOString(),
    ratingFood: random.pickElement(RATINGS),
    ratingService: random.pickElement(RATINGS),
  };
  const items = Array.from({ length: random.nextInteger(0, 3) }, () => ({
    name: random.pickElement(DISH_NAMES),
    rating: random.pickElement(RATINGS),
    flag: random.pickElement(['none', 'orderAgain', 'avoid']),
  }));
  const content = {
    ...buildVisit(fields),
    photos,
    items: items.map((item) => ({ ...buildItem({ ...item, id: device.createId() }), photo: null })),
  };
  const id = await saveVisit(device, { placeId, visitId: oldVisit?.id }, content);

  const photoContents = [
    ...(oldVisit?.photos.slice(0, 1) ?? []),
    ...images.map(({ uri }) => `JPEG of ${uri}`),
  ];
  model.visits = [
    ...model.visits.filter((visit) => visit !== oldVisit),
    { id, placeId, ...fields, items, photos: photoContents },
  ];
}

/** Each operation changes the app and the model alike, and does nothing if it has no subject. */
export const OPERATIONS: Record<string, (simulation: Simulation) => Promise<void>> = {
  async addPlace({ device, model, stepIndex }) {
    const fields = { name: `Place ${stepIndex}`, status: 'idea' } as const;
    model.places.push({ ...fields, id: await createPlace(device, fields) });
  },
  async editPlace({ device, model, random, stepIndex }) {
    const place = random.pickElement(model.places);
    if (!place) return;
    place.name = `Renamed ${stepIndex}`;
    await updatePlace(device, place.id, { name: place.name });
  },
  async deletePlace({ device, model, random }) {
    const place = random.pickElement(model.places);
    if (!place) return;
    await deletePlace(device, place.id);
    model.places = model.places.filter((other) => other !== place);
    model.visits = model.visits.filter((visit) => visit.placeId !== place.id);
  },
  async addVisit(simulation) {
    const place = simulation.random.pickElement(simulation.model.places);
    if (!place) return;
    await saveRandomVisit(simulation, place.id);
    place.status = 'visited';
  },
  async editVisit(simulation) {
    const visit = simulation.random.pickElement(simulation.model.visits);
    if (visit) await saveRandomVisit(simulation, visit.placeId, visit);
  },
  async deleteVisit({ device, model, random }) {
    const visit = random.pickElement(model.visits);
    if (!visit) return;
    await deleteVisit(device, { placeId: visit.placeId, visitId: visit.id });
    model.visits = model.visits.filter((other) => other !== visit);
  },
  async renameDish({ device, model, random }) {
    const placeId = random.pickElement(model.visits)?.placeId;
    if (!placeId) return;
    const nameKey = random.pickElement(DISH_NAMES).toLowerCase();
    const newName = random.pickElement(DISH_NAMES);
    await renameDish(device, { placeId, nameKey, newName });
    const items = model.visits
      .filter((visit) => visit.placeId === placeId)
      .flatMap((visit) => visit.items);
    for (const item of items) if (item.name.toLowerCase() === nameKey) item.name = newName;
  },
  async importPlace({ device, model, random }) {
    const name = `Imported ${random.nextInteger(1, 4)}`;
    await importPlaces(
      device,
      (await previewImport(device, createPickedFile(`Name,Notes\n${name},`))).newPlaces,
    );
    if (model.places.some((place) => place.name === name)) return;
    model.places.push({
      id: (await findPlacesByName(device.database, name))[0].id,
      name,
      status: 'idea',
    });
  },
  async restartApp({ device }) {
    device.clock.nowMs += 60_000;
    device.database = (await openDatabase(device.connection, 'GBP')).database;
    await deleteStaleFiles(device, device.getNow());
  },
  async writeBackup(simulation) {
    simulation.backup = {
      bytes: await createArchive(simulation.device),
      modelJson: JSON.stringify(simulation.model),
    };
  },
  async restoreBackup({ device, model, backup }) {
    if (!backup) return;
    await restoreArchive(device, backup.bytes);
    Object.assign(model, JSON.parse(backup.modelJson));
  },
};
