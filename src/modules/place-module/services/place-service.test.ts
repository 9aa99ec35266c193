import { buildPlace } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

import { createPlace, findDuplicatePlace } from './place-service';

const places = [buildPlace({ lat: 51.5, lng: -0.1, externalId: 'fake:42' })];

test.each([
  ['the same name 89 m away', { name: 'harbour  noodle bar', lat: 51.5008, lng: -0.1 }, 'place-1'],
  ['the same name without coordinates', { name: 'Harbour Noodle Bar' }, 'place-1'],
  ['the same external id', { name: 'Other', externalId: 'fake:42' }, 'place-1'],
  ['the same name 111 m away', { name: 'Harbour Noodle Bar', lat: 51.501, lng: -0.1 }, undefined],
  ['another name at the same position', { name: 'Other', lat: 51.5, lng: -0.1 }, undefined],
])('the duplicate of %s', async (_description, fields, placeId) => {
  const duplicate = await findDuplicatePlace(await createTestDevice({ places }), fields);

  expect(duplicate?.id).toBe(placeId);
});

test('a stored external id gives the existing place', async () => {
  const device = await createTestDevice({ places });

  expect(await createPlace(device, { name: 'Other', status: 'idea', externalId: 'fake:42' })).toBe(
    'place-1',
  );
});
