import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';
import { parse } from 'papaparse';

import { createVisitCsv } from './visit-csv-service';

async function exportCsv(records, locale = 'en-GB') {
  const device = await createTestDevice({
    places: [buildPlace()],
    visits: [buildVisit()],
    ...records,
  });
  return createVisitCsv(device, locale);
}

async function exportRows(records) {
  return parse(await exportCsv(records), { header: true, skipEmptyLines: true }).data;
}

test('writes a byte-order mark, a header and one CRLF-terminated row per visit', async () => {
  const csv = await exportCsv({
    places: [
      buildPlace({
        name: 'Phở Sông',
        cuisine: 'Vietnamese',
        area: 'Soho',
        address: '1 Quay, London',
      }),
    ],
    visits: [
      buildVisit({
        ratingFood: 4,
        billMinor: 4000,
        tipMinor: 500,
        partySize: 2,
        notes: 'Say "hi"',
      }),
    ],
  });
  expect(csv).toBe(
    '\ufeffDate,Time,Place,Cuisine,Area,Address,Food,Service,Atmosphere,Value,Currency,Bill,Tip,Total,Party size,Dishes and drinks,Notes\r\n' +
      '2026-06-01,18:30,Phở Sông,Vietnamese,Soho,"1 Quay, London",4,,,,GBP,40.00,5.00,45.00,2,,"Say ""hi"""\r\n',
  );
});

test('writes the date and time at which the meal was eaten', async () => {
  const visits = [buildVisit({ visitedAt: '2026-12-31T15:30:00.000Z', utcOffsetMinutes: 540 })];
  expect(await exportRows({ visits })).toMatchObject([{ Date: '2027-01-01', Time: '00:30' }]);
});

test.each([
  ['JPY', '3750'],
  ['GBP', '37.50'],
  ['KWD', '3.750'],
])('writes the digits of %s', async (currency, Bill) => {
  const visits = [buildVisit({ currency, billMinor: 3750 })];
  expect(await exportRows({ visits })).toMatchObject([{ Bill }]);
});

test('keeps a blank tip apart from a zero tip', async () => {
  const visits = [buildVisit({ id: 'a' }), buildVisit({ id: 'b', tipMinor: 0 })];
  expect(await exportRows({ visits })).toMatchObject([{ Tip: '' }, { Tip: '0.00' }]);
});

test('uses semicolons and decimal commas where spreadsheets expect them', async () => {
  const visits = [buildVisit({ currency: 'KWD', billMinor: 3750 })];
  expect(await exportCsv({ visits }, 'de-DE')).toContain(';KWD;3,750;;3,750;');
});

test.each(['=1+1', '+44 20', '-5 stars', '@sam', '=A1\nsecond line'])(
  'keeps %j as text',
  async (notes) => {
    expect(await exportRows({ visits: [buildVisit({ notes })] })).toMatchObject([
      { Notes: `'${notes}` },
    ]);
  },
);

test('lists the items of a visit in order, one to a line', async () => {
  const items = [
    buildItem({ id: 'a', name: 'Iced tea', sortIndex: 1 }),
    buildItem({ id: 'b', priceMinor: 1250, rating: 5, flag: 'orderAgain', notes: 'Extra lime' }),
  ];
  expect(await exportRows({ items })).toMatchObject([
    { 'Dishes and drinks': 'Pad Thai · 12.50 · 5/5 · Order again · Extra lime\nIced tea' },
  ]);
});

test('writes the oldest visit first', async () => {
  const visits = [
    buildVisit({ id: 'a' }),
    buildVisit({ id: 'b', visitedAt: '2020-01-02T12:00:00.000Z' }),
  ];
  expect(await exportRows({ visits })).toMatchObject([
    { Date: '2020-01-02' },
    { Date: '2026-06-01' },
  ]);
});

test('writes each of 250 visits at the same minute once', async () => {
  const notes = Array.from({ length: 250 }, (_value, index) => String(1000 + index));
  const visits = notes.map((note) => buildVisit({ id: note, notes: note }));
  expect((await exportRows({ visits })).map((row) => row.Notes)).toEqual(notes);
});
