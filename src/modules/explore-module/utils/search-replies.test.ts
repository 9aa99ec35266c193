import { parseNearbyReply } from './search-replies';

const RECORD = { externalId: 'a', name: 'Kaze', category: 'Japanese', lat: 51.5, lng: -0.1 };

test.each([
  null,
  { ...RECORD, externalId: '' },
  { ...RECORD, name: ' ' },
  { ...RECORD, name: 'x'.repeat(121) },
  { ...RECORD, lat: 91 },
  { ...RECORD, lat: NaN },
  { ...RECORD, lng: '-0.1' },
])('drops the invalid record %j and keeps the next', (record) => {
  const results = parseNearbyReply([record, { ...RECORD, externalId: 'b' }]);

  expect(results.map((result) => result.externalId)).toEqual(['b']);
});

test.each(['javascript:alert(1)', 'tel:123456', 'ftp://kaze.example', 7])(
  'keeps a record without its website %j',
  (website) => {
    expect(parseNearbyReply([{ ...RECORD, website }])).toEqual([
      { ...RECORD, address: null, website: null },
    ]);
  },
);

test('keeps the first record of a repeated id', () => {
  const results = parseNearbyReply([RECORD, { ...RECORD, name: 'Copy' }]);

  expect(results.map((result) => result.name)).toEqual(['Kaze']);
});

test('reads at most 200 records', () => {
  const reply = Array.from({ length: 201 }, (_, index) => ({ ...RECORD, externalId: `${index}` }));

  expect(parseNearbyReply(reply)).toHaveLength(200);
});

test('refuses a reply that is not an array', () => {
  expect(() => parseNearbyReply({ error: 'quota' })).toThrow('Expected an array, received object');
});
