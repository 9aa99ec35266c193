import { createItem, prefillByName } from './item-form';

const padThai = {
  nameKey: 'pad thai',
  name: 'Pad Thai',
  kind: 'dish',
  flag: 'orderAgain',
  lastPriceMinor: 1250,
  lastPriceCurrency: 'GBP',
};

test('a price in another currency is not prefilled', () => {
  expect(createItem('item-1', 'EUR', padThai)).toMatchObject({ flag: 'orderAgain', priceText: '' });
});

test('a known name keeps the price that the diner typed', () => {
  const item = { ...createItem('item-1', 'GBP'), priceText: '9' };

  expect(prefillByName(item, 'pad thai', [padThai], 'GBP')).toMatchObject({
    flag: 'orderAgain',
    priceText: '9',
  });
});

test('typing past a known name clears its flag, also when the diner typed a price first', () => {
  const item = { ...createItem('item-1', 'GBP'), priceText: '9' };
  const prefilledItem = { ...item, ...prefillByName(item, 'Pad Thai', [padThai], 'GBP') };

  expect(prefillByName(prefilledItem, 'Pad Thai special', [padThai], 'GBP')).toMatchObject({
    flag: 'none',
    priceText: '9',
  });
});

test("correcting a stored item's name keeps its flag and price", () => {
  let item = createItem('item-1', 'GBP', padThai);

  for (const name of ['Pad Tha', 'Pad Thai', 'Pad Thai with prawns'])
    item = { ...item, ...prefillByName(item, name, [padThai], 'GBP') };

  expect(item).toMatchObject({ flag: 'orderAgain', priceText: '12.50' });
});
