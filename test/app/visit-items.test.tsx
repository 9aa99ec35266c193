import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { openNewVisit, openPlace, saveAndReadRecords, startItem } from '@test/support/diary-steps';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const records = {
  places: [buildPlace()],
  visits: [buildVisit()],
  items: [
    buildItem({ name: 'Tea', kind: 'drink', priceMinor: 300, flag: 'avoid' }),
    buildItem({ id: 'item-2', name: 'Miso ramen', priceMinor: 1300, rating: 5, sortIndex: 1 }),
    buildItem({ id: 'item-3', priceMinor: 1250, rating: 4, flag: 'orderAgain', sortIndex: 2 }),
  ],
};

async function startVisit() {
  const device = await renderApp(records);
  await openNewVisit();
  return device;
}

async function saveAndReadNewItems(device) {
  return (await saveAndReadRecords(device)).items.filter((item) => item.visitId !== 'visit-1');
}

test('"Same as last time" saves a repeat visit in three taps, less the items flagged Avoid', async () => {
  const device = await renderApp(records);

  await openPlace();
  await pressButton('Same as last time');

  expect(await saveAndReadNewItems(device)).toMatchObject([
    { name: 'Miso ramen', priceMinor: 1300, flag: 'none', rating: null },
    { name: 'Pad Thai', priceMinor: 1250, flag: 'orderAgain', rating: null },
  ]);
});

test('dishes selected in Menu Memory start a visit', async () => {
  const device = await renderApp(records);
  await openPlace();

  await pressButton('Select dishes');
  await pressControl('checkbox', /^Miso ramen/);
  await pressButton('Start visit with 1');

  expect(await saveAndReadNewItems(device)).toMatchObject([{ name: 'Miso ramen' }]);
});

test('every field of an item is saved', async () => {
  const device = await startVisit();

  await startItem('Yuzu soda');
  await pressControl('radio', 'Drink');
  await enterText('Price', '4.5');
  await pressButton('Rating: 5 stars');
  await pressButton('Order again');
  await enterText('Dish notes', 'No ice');

  expect(await saveAndReadNewItems(device)).toMatchObject([
    {
      name: 'Yuzu soda',
      kind: 'drink',
      priceMinor: 450,
      rating: 5,
      flag: 'orderAgain',
      notes: 'No ice',
    },
  ]);
});

test('the dish chips put Order again first and Avoid last', async () => {
  await startVisit();

  const chips = screen.getAllByRole('button', { name: /^Add (Tea|Miso ramen|Pad Thai)$/ });

  expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual([
    'Add Pad Thai',
    'Add Miso ramen',
    'Add Tea',
  ]);
});

test('a suggestion while typing fills the name, flag and last price', async () => {
  const device = await startVisit();

  await startItem('thai');
  await pressButton('Use Pad Thai');

  expect(await saveAndReadNewItems(device)).toMatchObject([
    { name: 'Pad Thai', flag: 'orderAgain', priceMinor: 1250 },
  ]);
});

test('typing a dish flagged Avoid says so at once', async () => {
  await startVisit();

  await startItem('tea');

  expect(screen.getByText('You marked this Avoid last time')).toBeOnTheScreen();
});

test('typing on past a known name clears what it filled in', async () => {
  const device = await startVisit();

  await startItem('Tea');
  await enterText('Dish or drink', 'Teacake');

  expect(await saveAndReadNewItems(device)).toMatchObject([
    { name: 'Teacake', kind: 'dish', flag: 'none', priceMinor: null },
  ]);
});

test('an item that was left blank is dropped', async () => {
  const device = await startVisit();

  await pressButton('Add dish or drink');
  const { visits, items } = await saveAndReadRecords(device);

  expect([visits.length, items.length]).toEqual([2, 3]);
});

test('a closed item with an error opens on Save', async () => {
  await startVisit();
  await startItem('Soup');
  await enterText('Price', 'four');
  await startItem('Bread');

  await pressButton('Save visit');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('four');
  expect(screen.getByText('Enter an amount, such as 12.50.')).toBeOnTheScreen();
});

test('removing an item keeps the others', async () => {
  const device = await startVisit();
  for (const name of ['Add Pad Thai', 'Add Miso ramen', 'Add Tea']) await pressButton(name);

  await pressButton(/^Edit Miso ramen/);
  await pressButton('Remove');

  expect(await saveAndReadNewItems(device)).toMatchObject([
    { name: 'Pad Thai', priceMinor: 1250, flag: 'orderAgain' },
    { name: 'Tea', priceMinor: 300, flag: 'avoid' },
  ]);
});

test('removing the last item leaves none', async () => {
  const device = await startVisit();
  await startItem('Soup');

  await pressButton('Remove');
  const { visits, items } = await saveAndReadRecords(device);

  expect([visits.length, items.length]).toEqual([2, 3]);
});

test('the bill can be filled from the sum of the items', async () => {
  await startVisit();
  await pressButton('Add Pad Thai');
  await pressButton('Add Miso ramen');

  await pressButton('Use sum of items, £25.50');

  expect(screen.getByLabelText('Bill')).toHaveDisplayValue('25.50');
});

test('an item can have a negative price', async () => {
  const device = await startVisit();

  await startItem('Voucher');
  await enterText('Price', '-2.00');

  expect(await saveAndReadNewItems(device)).toMatchObject([{ priceMinor: -200 }]);
});
