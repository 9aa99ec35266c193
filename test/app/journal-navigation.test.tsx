import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { enterText, pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const DIARY = {
  places: [buildPlace()],
  visits: [buildVisit({ visitedAt: '2026-01-10T12:00:00.000Z' })],
  items: [buildItem({ rating: 5 })],
};

async function openJournal(view: string, records = DIARY) {
  const device = await renderApp(records);
  await pressTab('Journal');
  await pressTab(view);
  return device;
}

test.each([
  ['a visit', 'Timeline', /^Saturday 10 January 2026/, 'Saturday 10 January 2026'],
  ['a memory', 'Timeline', /^1 year ago/, 'Saturday 10 January 2026'],
  ['a dish', 'Dishes', /^Pad Thai/, 'Every time you had it'],
  ['a best dish', 'Insights', /^Pad Thai/, 'Every time you had it'],
])('%s on %s opens its own screen', async (_subject, view, buttonName, heading) => {
  await openJournal(view);

  await pressButton(buttonName);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('a top place opens Place Detail', async () => {
  await openJournal('Insights');

  await pressButton(/^Harbour Noodle Bar · 1 visit/);

  expect(await screen.findByRole('button', { name: 'Add visit' })).toBeOnTheScreen();
});

test('"See all" switches to Dishes', async () => {
  await openJournal('Insights');

  await pressButton('See all dishes');

  expect(screen.getByRole('tab', { name: 'Dishes' })).toBeSelected();
});

test('a visit to a recent place is saved in three taps', async () => {
  const device = await openJournal('Timeline');

  await pressButton('Log a visit');
  await pressButton(/^Harbour Noodle Bar/);
  await pressButton('Save visit');

  expect((await readAllRecords(device.database)).visits).toMatchObject([
    { placeId: 'place-1' },
    { placeId: 'place-1' },
  ]);
});

test('a visit to a typed name appears on the Timeline without a second form', async () => {
  await openJournal('Timeline', {});

  await pressButton('Log a visit');
  await enterText('Search or name a place', 'Kaze');
  await pressButton('Add as a new place');
  await pressButton('Save visit');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Sunday 10 January · Kaze/ }),
  ).toBeOnTheScreen();
});
