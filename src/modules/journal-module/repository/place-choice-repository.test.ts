import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

import { readPlaceChoicePage } from './place-choice-repository';

async function searchNames(searchText: string) {
  const { database } = await createTestDevice({
    places: [
      buildPlace({ name: 'Kaze Express' }),
      buildPlace({ id: 'place-2', name: 'Kaze', status: 'idea' }),
      buildPlace({ id: 'place-3', name: '100% Pizza', status: 'idea' }),
    ],
    visits: [buildVisit()],
  });
  return (await readPlaceChoicePage(database, searchText, 0)).map((place) => place.name);
}

test('an exact name comes before a more recent place', async () => {
  expect(await searchNames('kaze')).toEqual(['Kaze', 'Kaze Express']);
});

test('a percent sign is an ordinary character', async () => {
  expect(await searchNames('%')).toEqual(['100% Pizza']);
});
