import { createRandom } from '@dev/diaries/random';
import { readAllRecords } from '@test/support/record-reader';
import { createTestDevice } from '@test/support/test-device';

import { readPlaceSummary } from '@/modules/place-module/repository/place-repository';
import { readDishes } from '@/modules/visit-module/repository/dish-repository';

import { roundMean, sortByKey, summarizeModel } from './diary-model';
import { OPERATIONS, type Simulation } from './diary-operations';

const STEP_COUNT = 150;
/** Extra entries make the diary grow. */
const OPERATION_NAMES = [
  ...Object.keys(OPERATIONS),
  'addVisit',
  'addVisit',
  'addVisit',
  'writeBackup',
];

/** Returns the stored rows, files and summaries in the shape of `summarizeModel`. */
async function summarizeDevice({ database, photoFiles }) {
  const { places, visits, items, photos } = await readAllRecords(database);
  const readContent = ({ fileName }) => Buffer.from(photoFiles.get(fileName).bytes).toString();
  const summarizeVisit = ({ id, placeId, visitedAt, ratingFood, ratingService }) => ({
    ...{ id, placeId, visitedAt, ratingFood, ratingService },
    photos: sortByKey(
      photos.filter((photo) => photo.ownerId === id),
      'sortIndex',
    ).map(readContent),
    items: sortByKey(
      items.filter((item) => item.visitId === id),
      'sortIndex',
    ).map(({ name, rating, flag }) => ({ name, rating, flag })),
  });

  return Promise.all(
    sortByKey(places, 'name').map(async ({ id, name, status }) => {
      const { visitCount, ratingFood, ratingService, overallRating } = await readPlaceSummary(
        database,
        id,
      );
      const dishes = sortByKey(await readDishes(database, id), 'nameKey');
      return {
        name,
        status,
        visitCount,
        averages: [ratingFood, ratingService, overallRating].map(roundMean),
        dishes: dishes.map(({ nameKey, orderCount, flag, averageRating }) => ({
          nameKey,
          orderCount,
          flag,
          averageRating: roundMean(averageRating),
        })),
        visits: sortByKey(
          visits.filter((visit) => visit.placeId === id),
          'visitedAt',
        ).map(summarizeVisit),
      };
    }),
  );
}

test.each([11, 2027, 90_210, 7_654_321])(
  'rows, files and averages agree with the model after every operation of seed %i',
  async (seed) => {
    const simulation: Simulation = {
      device: await createTestDevice(),
      model: { places: [], visits: [] },
      random: createRandom(seed),
      stepIndex: 0,
    };
    const { device, model, random } = simulation;

    for (; simulation.stepIndex < STEP_COUNT; simulation.stepIndex++) {
      const operationName = random.pickElement(OPERATION_NAMES);
      await OPERATIONS[operationName](simulation);

      const step = `${simulation.stepIndex}: ${operationName}`;
      expect({
        step,
        places: await summarizeDevice(device),
        fileCount: device.photoFiles.size,
      }).toEqual({
        step,
        places: summarizeModel(model),
        fileCount: model.visits.flatMap((visit) => visit.photos).length,
      });
    }
  },
);
