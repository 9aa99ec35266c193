import { parsePlaceFile } from './place-file-parser';

function parseRows(...rows) {
  return parsePlaceFile(['Name;Address;Area;Lat;Lng;URL;Notes;Status', ...rows].join('\n'));
}

test.each([
  ['its name in another case', 'Café Linde', 'CAFE  LINDE'],
  ['a shorter address', 'Pret;1 High St, Leeds', 'Pret;1 high st'],
  ['a position 11 m away', 'Pret;;;51.5;0.1', 'Pret;;;51.5001;0.1'],
  ['only its name', 'Pret;1 High St', 'Pret'],
  [
    'its id in hexadecimal',
    'A;;;;;maps.google.com/?cid=42',
    'B;;;;;maps.google.com/?ftid=0x1:0x2a',
  ],
])('a row that repeats a place by %s is skipped', (_description, first, second) => {
  expect(parseRows(first, second).skippedRows).toMatchObject([
    { rowNumber: 3, reason: 'repeat', originalRowNumber: 2 },
  ]);
});

test.each([
  ['id', 'Pret;;;;;maps.google.com/?cid=1', 'Pret;;;;;maps.google.com/?cid=2'],
  ['address', 'Pret;1 High St;;51.5;0.1', 'Pret;1 High Street East;;51.5;0.1'],
  ['area', 'Pret;;Soho', 'Pret;;Borough'],
  ['position', 'Pret;;;51.5;0.1', 'Pret;;;51.502;0.1'],
  ['short link', 'Pret;;;;;maps.app.goo.gl/a', 'Pret;;;;;maps.app.goo.gl/b'],
  ['kind of location', 'Pret;1 High St', 'Pret;;;51.5;0.1'],
  ['position and no name', ';;;51.5;0.1', ';;;51.5001;0.1'],
])('two branches with another %s are both kept', (_description, first, second) => {
  expect(parseRows(first, second).places).toHaveLength(2);
});

test('a repeat adds its notes and status to the original', () => {
  expect(
    parseRows('Nove;;;;;;Book', 'Nove;;;;;;Book', 'Nove;;;;;;Cash;Visited').places,
  ).toMatchObject([{ notes: 'Book\nCash', status: 'visited' }]);
});

test('finds a repeat among 200 branches of one name', () => {
  const rows = Array.from({ length: 200 }, (_value, index) => `Pret;${index} High St`);
  expect(parseRows(...rows, 'Pret;199 High St').places).toHaveLength(200);
});
