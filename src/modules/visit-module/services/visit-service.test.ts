import { buildItem, buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { collectFaultOutcomes, FAULT_KINDS } from '@test/support/fault-injection';
import { createTestDevice } from '@test/support/test-device';

import { readVisit } from '../repository/visit-repository';
import { toFormValues } from '../utils/visit-form-values';
import { storeDraft } from './draft-service';
import { deleteVisit, saveVisit } from './visit-service';

const target = { placeId: 'place-1', visitId: 'visit-1' };
const records = {
  places: [buildPlace()],
  visits: [buildVisit({ ratingFood: 4 })],
  items: [buildItem()],
  photos: [buildPhoto(), buildPhoto({ id: 'photo-2', ownerType: 'item', ownerId: 'item-1' })],
};

/** Replaces the visit's photo and its item. */
const editedContent = {
  ...buildVisit({ ratingFood: 5 }),
  photos: [buildPhoto({ id: 'photo-3' })],
  items: [{ ...buildItem({ id: 'item-2', name: 'Soup' }), photo: null }],
};

async function createDeviceWithDraft() {
  const device = await createTestDevice(records);
  await device.files.photos.writeBytes('photo-3.jpg', new Uint8Array([3]));
  await storeDraft(device, target, {
    values: toFormValues(editedContent),
    pendingPhotoOwner: null,
  });
  return device;
}

describe.each(FAULT_KINDS)(
  'a %s at any operation leaves the diary wholly old or wholly new',
  (kind) => {
    test.each([
      ['editing a visit', (context) => saveVisit(context, target, editedContent)],
      ['deleting a visit', (context) => deleteVisit(context, target)],
    ])('while %s', async (_name, operation) => {
      const outcomes = await collectFaultOutcomes(kind, createDeviceWithDraft, operation);

      expect(new Set(outcomes)).toEqual(new Set(['old', 'new']));
    });

    test("while saving an idea's first visit", async () => {
      const outcomes = await collectFaultOutcomes(
        kind,
        () => createTestDevice({ places: [buildPlace({ status: 'idea' })] }),
        (context) => saveVisit(context, { placeId: 'place-1' }, { ...editedContent, photos: [] }),
      );

      expect(new Set(outcomes)).toEqual(new Set(['old', 'new']));
    });
  },
);

test('an edit deletes the files of the photos that it drops', async () => {
  const device = await createDeviceWithDraft();

  await saveVisit(device, target, editedContent);

  expect([...device.photoFiles.keys()]).toEqual(['photo-3.jpg']);
});

test('an edit keeps the files of the photos that it keeps', async () => {
  const device = await createTestDevice(records);

  await saveVisit(device, target, await readVisit(device.database, 'visit-1'));

  expect([...device.photoFiles.keys()]).toEqual(['photo-1.jpg', 'photo-2.jpg']);
});

test('deleting the only visit clears the averages and leaves the place visited', async () => {
  const device = await createTestDevice(records);

  await deleteVisit(device, target);

  expect(
    await device.database.query(
      'SELECT status, visitCount, overallRating, lastVisitAt, coverFileName FROM places',
    ),
  ).toEqual([
    {
      status: 'visited',
      visitCount: 0,
      overallRating: null,
      lastVisitAt: null,
      coverFileName: null,
    },
  ]);
});
