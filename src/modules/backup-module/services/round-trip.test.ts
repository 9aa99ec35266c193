import { generateDiary } from '@dev/diaries/generated-diary';
import {
  createArchive,
  OTHER_DIARY,
  readDiary,
  restoreArchive,
} from '@test/support/backup-fixtures';
import { createTestDevice } from '@test/support/test-device';
import * as fc from 'fast-check';
import { createHash } from 'node:crypto';

import { itemSchema, photoSchema, placeSchema, visitSchema } from '@/types/records';

const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 40 }), fc.string());
const optionalText = fc.option(text);
const name = text.map((value) => `N${value}`);
const rating = fc.option(fc.integer({ min: 1, max: 5 }));
const amount = fc.option(fc.maxSafeNat());
const instant = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const coordinate = fc.double({ min: -90, max: 90, noNaN: true }).map((value) => value + 0);

const photo = fc.record({
  bytes: fc.uint8Array({ maxLength: 200 }),
  hasDigest: fc.boolean(),
  width: fc.integer({ min: 1, max: 2048 }),
  height: fc.integer({ min: 1, max: 2048 }),
  takenAt: instant,
  sortIndex: fc.nat(9),
});
const item = fc.record({
  name,
  kind: fc.constantFrom('dish', 'drink'),
  priceMinor: amount,
  rating,
  flag: fc.constantFrom('none', 'orderAgain', 'avoid'),
  notes: optionalText,
  sortIndex: fc.nat(9),
  photos: fc.array(photo, { maxLength: 1 }),
});
const visit = fc.record({
  visitedAt: instant,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  ratingFood: rating,
  ratingService: rating,
  ratingAtmosphere: rating,
  ratingValue: rating,
  billMinor: amount,
  tipMinor: amount,
  currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
  partySize: fc.option(fc.integer({ min: 1, max: 50 })),
  notes: optionalText,
  createdAt: instant,
  updatedAt: instant,
  items: fc.array(item, { maxLength: 3 }),
  photos: fc.array(photo, { maxLength: 3 }),
});
const place = fc.record({
  name,
  cuisine: optionalText,
  area: optionalText,
  address: optionalText,
  website: fc.option(fc.webUrl()),
  phone: optionalText,
  mapUrl: fc.option(fc.webUrl({ withQueryParameters: true })),
  notes: optionalText,
  status: fc.constantFrom('idea', 'visited'),
  createdAt: instant,
  updatedAt: instant,
  position: fc.option(fc.record({ lat: coordinate, lng: coordinate })),
  hasExternalId: fc.boolean(),
  visits: fc.array(visit, { maxLength: 3 }),
});

/** Stores the nested `places` as the editors would: through the record schemas. */
async function createDeviceWithPlaces(places) {
  const records = { places: [], visits: [], items: [], photos: [] };
  const fileContents = new Map();

  function addRecord(table, schema, fields) {
    const id = `${table}-${records[table].length}`;
    records[table].push(schema.parse({ ...fields, id }));
    return id;
  }

  function addPhotos(photos, ownerType, ownerId) {
    for (const { bytes, hasDigest, ...fields } of photos) {
      const fileName = `${fileContents.size}.jpg`;
      const sha256 = hasDigest ? createHash('sha256').update(bytes).digest('hex') : null;
      addRecord('photos', photoSchema, { ...fields, ownerType, ownerId, fileName, sha256 });
      fileContents.set(fileName, bytes);
    }
  }

  for (const [index, { position, hasExternalId, visits, ...fields }] of places.entries()) {
    const externalId = hasExternalId ? `fake:${index}` : null;
    const placeId = addRecord('places', placeSchema, { ...fields, ...position, externalId });
    for (const visitFields of visits) {
      const visitId = addRecord('visits', visitSchema, { ...visitFields, placeId });
      addPhotos(visitFields.photos, 'visit', visitId);
      for (const itemFields of visitFields.items) {
        const itemId = addRecord('items', itemSchema, { ...itemFields, visitId, placeId });
        addPhotos(itemFields.photos, 'item', itemId);
      }
    }
  }

  const device = await createTestDevice(records);
  for (const [fileName, bytes] of fileContents)
    await device.files.photos.writeBytes(fileName, bytes);
  return device;
}

async function expectRoundTrip(source) {
  const target = await createTestDevice(OTHER_DIARY);
  await restoreArchive(target, await createArchive(source));
  expect(await readDiary(target)).toEqual(await readDiary(source));
}

test('any diary survives the round trip field for field and byte for byte', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(place, { maxLength: 4 }), async (places) =>
      expectRoundTrip(await createDeviceWithPlaces(places)),
    ),
    { seed: 20270110, numRuns: 60 },
  );
});

test('a diary of many batches, with a gap of deleted rows, survives the round trip', async () => {
  const source = await createTestDevice(generateDiary(60, new Date('2027-01-10T12:00:00Z')));
  await source.database.run('DELETE FROM items WHERE rowid BETWEEN 1 AND 1100');

  await expectRoundTrip(source);
});
