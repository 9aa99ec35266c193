import { buildItem, buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { collectFaultOutcomes, FAULT_KINDS } from '@test/support/fault-injection';
import { createTestDevice } from '@test/support/test-device';

import { deletePlace } from '@/modules/place-module/services/place-service';

const records = {
  places: [buildPlace(), buildPlace({ id: 'place-2' })],
  visits: [buildVisit(), buildVisit({ id: 'visit-2', placeId: 'place-2' })],
  items: [buildItem()],
  photos: [
    buildPhoto(),
    buildPhoto({ id: 'photo-2', ownerType: 'item', ownerId: 'item-1' }),
    buildPhoto({ id: 'photo-3', ownerId: 'visit-2' }),
  ],
};

test.each(FAULT_KINDS)(
  'a %s while deleting a place leaves the diary wholly old or wholly new',
  async (kind) => {
    const outcomes = await collectFaultOutcomes(
      kind,
      () => createTestDevice(records),
      (context) => deletePlace(context, 'place-1'),
    );

    expect(new Set(outcomes)).toEqual(new Set(['old', 'new']));
  },
);
