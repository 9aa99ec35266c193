import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { openPlace } from '@test/support/diary-steps';
import { enterText, pressButton, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const records = {
  places: [buildPlace()],
  visits: [
    buildVisit({ notes: 'Private note', billMinor: 4000 }),
    buildVisit({ id: 'visit-2', visitedAt: '2026-07-01T12:00:00.000Z' }),
  ],
  items: [
    buildItem({ rating: 4, priceMinor: 1100, notes: 'Ask for chilli oil' }),
    buildItem({
      id: 'item-2',
      visitId: 'visit-2',
      rating: 5,
      priceMinor: 1250,
      flag: 'orderAgain',
    }),
    buildItem({ id: 'item-3', name: 'Phad Thai', sortIndex: 1 }),
    buildItem({ id: 'item-4', name: 'Tea', rating: 1, flag: 'avoid', sortIndex: 2 }),
  ],
};

async function openMenu() {
  const device = await renderApp(records);
  await openPlace();
  return device;
}

async function renameDish(name, newName) {
  await pressButton(name);
  await pressButton('Rename');
  await enterText('New name', newName);
  await pressButton('Save');
}

const readDishNames = async (device) =>
  (await device.database.query('SELECT name FROM dishes ORDER BY name')).map((dish) => dish.name);

test('the sections are Order again, Not flagged and Avoid', async () => {
  await openMenu();

  const headings = screen.getAllByRole('heading', { name: /^(Order again|Not flagged|Avoid)$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Order again',
    'Not flagged',
    'Avoid',
  ]);
});

test('a group shows its count, last price, latest rating and average', async () => {
  await openMenu();

  expect(
    screen.getByRole('button', {
      name: 'Pad Thai, Order again, 2 times · £12.50, latest rating 5, average 4.5',
    }),
  ).toBeOnTheScreen();
});

test('a group opens its past entries, the latest first', async () => {
  await openMenu();

  await pressButton(/^Pad Thai/);

  expect(
    screen.getAllByRole('button', { name: /^1 J/ }).map((entry) => entry.props.accessibilityLabel),
  ).toEqual([
    '1 Jul 2026, £12.50, Rated 5 out of 5, Order again',
    '1 Jun 2026, £11.00, Rated 4 out of 5, Ask for chilli oil',
  ]);
});

test('a search leaves only the matching dishes', async () => {
  await openMenu();

  await pressButton('Search this menu');
  await enterText('Search this menu', 'TEA');

  expect(screen.getByText('Tea')).toBeOnTheScreen();
  expect(screen.queryByText('Pad Thai')).toBeNull();
});

test('a rename applies to every entry', async () => {
  const device = await openMenu();

  await renameDish(/^Pad Thai/, 'Prawn pad thai');

  expect(await screen.findByRole('heading', { name: 'Prawn pad thai' })).toBeOnTheScreen();
  expect(await readDishNames(device)).toEqual(['Phad Thai', 'Prawn pad thai', 'Tea']);
});

test("a rename to another group's name asks before it changes anything", async () => {
  const device = await openMenu();

  await renameDish(/^Phad Thai/, 'pad thai');

  expect(screen.getByText('Merge with Pad Thai?')).toBeOnTheScreen();
  expect(await readDishNames(device)).toEqual(['Pad Thai', 'Phad Thai', 'Tea']);
});

test('a confirmed merge makes one group', async () => {
  await openMenu();
  await renameDish(/^Phad Thai/, 'Pad Thai');

  await pressButton('Merge');

  expect(await screen.findByLabelText('Ordered, 3 times')).toBeOnTheScreen();
});

test('the shared text has no notes or spending', async () => {
  const device = await openMenu();

  await pressButton('Share what to order');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    'What to order at Harbour Noodle Bar\n\nOrder:\n• Pad Thai (4.5/5)\n\nAlso tried:\n• Phad Thai\n\nSkip:\n• Tea (1.0/5)',
  );
});

test('a second tap on Save does not confirm a merge', async () => {
  const device = await openMenu();
  await renameDish(/^Phad Thai/, 'Pad Thai');

  await pressButton('Save');

  expect(await readDishNames(device)).toEqual(['Pad Thai', 'Phad Thai', 'Tea']);
});
