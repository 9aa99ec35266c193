import { buildPlace } from '@dev/diaries/record-builders';
import { HARBOUR_FIELDS, listRowNames, openExplore } from '@test/support/explore';
import { pressButton } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

test('a place that was imported from another provider is one row with its result', async () => {
  await openExplore({ places: [buildPlace({ ...HARBOUR_FIELDS, externalId: 'google:7' })] });

  expect(listRowNames().filter((name) => name === 'Harbour Noodle Bar')).toHaveLength(1);
});

test('the unfiltered results load again after they expire behind a cuisine filter', async () => {
  const device = await openExplore();
  device.clock.nowMs += 11 * 60_000;
  await pressButton('Bakery');

  await pressButton('Any cuisine');

  expect(
    await screen.findByRole('button', { name: 'Directions: Harbour Noodle Bar' }),
  ).toBeOnTheScreen();
});
