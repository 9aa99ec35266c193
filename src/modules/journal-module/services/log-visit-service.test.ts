import { buildPlace } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { createTestDevice } from '@test/support/test-device';

import { findOrCreatePlace } from './log-visit-service';

test('a stored name in another case and without accents returns that place', async () => {
  const device = await createTestDevice({ places: [buildPlace({ name: 'Phở Sông' })] });

  expect(await findOrCreatePlace(device, ' pho  SONG ')).toBe('place-1');
});

test('a new name creates an idea', async () => {
  const device = await createTestDevice();

  const placeId = await findOrCreatePlace(device, 'Kaze');

  expect((await readAllRecords(device.database)).places).toMatchObject([
    { id: placeId, name: 'Kaze', status: 'idea' },
  ]);
});
