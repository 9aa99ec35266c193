import { parsePlaceFile } from './place-file-parser';

const CLEAN_FILE = 'Name,Address,Latitude,Longitude\nCafé Linde,"Weg 4, Berlin",52.5,13.4\n';
const ROW = 'Café Linde,"Weg 4, Berlin",52.5,13.4';

function parseNames(text) {
  return parsePlaceFile(text).places.map((place) => place.name);
}

test.each([
  [
    'semicolons and decimal commas',
    'Name;Address;Latitude;Longitude\nCafé Linde;Weg 4, Berlin;52,5;13,4',
  ],
  ['tabs', 'Name\tAddress\tLatitude\tLongitude\nCafé Linde\tWeg 4, Berlin\t52.5\t13.4'],
  ['pipes', 'Name|Address|Latitude|Longitude\nCafé Linde|Weg 4, Berlin|52.5|13.4'],
  ['another header case', `NAME,address, LATITUDE ,longitude\n${ROW}`],
  ['German headers', `Titel,Adresse,Breitengrad,Längengrad\n${ROW}`],
  ['other header spellings', `Restaurant name,full_address,Lat.,Long (deg)\n${ROW}`],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['a byte-order mark before a quote', `\ufeff"Name",Address,Latitude,Longitude\n${ROW}`],
  ['a title', `"Best" places; 2026, Berlin\n\n${CLEAN_FILE}`],
  ['a title that starts like a header', `Title,My list\n${CLEAN_FILE}`],
  ['a title in brackets', `[Draft] places\n${CLEAN_FILE}`],
  ['empty rows', `\n,,,\nName,Address,Latitude,Longitude\n\n , ,,\n${ROW}\n\n`],
  ['a repeated header', `${CLEAN_FILE}Name,Address,Latitude,Longitude`],
  ['mixed line endings', `My list\rName,Address,Latitude,Longitude\r\n${ROW}\n`],
  [
    'spaces after commas',
    'Name, Address, Latitude, Longitude\nCafé Linde, "Weg 4, Berlin", 52.5, 13.4',
  ],
  ['trailing delimiters', `Name,Address,Latitude,Longitude,\n${ROW},,,`],
  [
    'one column of coordinates',
    'Name,Address,Coordinates\nCafé Linde,"Weg 4, Berlin","52.5, 13.4"',
  ],
])('a file with %s gives the result of the clean file', (_description, text) => {
  expect(parsePlaceFile(text)).toStrictEqual(parsePlaceFile(CLEAN_FILE));
});

test('does not count trailing empty rows toward the row limit', () => {
  expect(parseNames(CLEAN_FILE + ',,,\n'.repeat(30_000))).toEqual(['Café Linde']);
});

test('reads every row of a file at the row limit', () => {
  expect(parsePlaceFile(`Name\n${'"Nove"\n'.repeat(20_000)}`).skippedRows).toHaveLength(19_999);
});

test('keeps the commas in a file of one column', () => {
  expect(parseNames('Name\nSalt, Fat & Co')).toEqual(['Salt, Fat & Co']);
});

test('takes the name from "Name" when there is also a "Restaurant" column', () => {
  expect(parseNames('Restaurant,Name\nyes,Nove')).toEqual(['Nove']);
});

test('skips a row whose unquoted commas shift its cells', () => {
  expect(parsePlaceFile('Name,Latitude,Longitude\nNove,52,52,13,40')).toStrictEqual({
    places: [],
    skippedRows: [{ rowNumber: 2, name: 'Nove', reason: 'extraCells' }],
  });
});

test('skips a row that has only a note', () => {
  expect(parsePlaceFile('Name,Notes\n,somewhere nice').skippedRows).toStrictEqual([
    { rowNumber: 2, name: '', reason: 'unidentified' },
  ]);
});

test.each([
  ['no name column', 'Address,Cuisine\nWeg 4,Café', 'no name column'],
  ['"Restaurant" only as a value', 'Business,Type\nNove,Restaurant\nLinde,Café', 'no name column'],
  ['no content', ' \n,,\n', 'no places'],
  [
    'an unclosed quote',
    'List\nName,Notes\nNove,\nLinde,"good\nZinc,',
    'Row 4 has a stray quotation',
  ],
  ['more than 20,000 quoted rows', `Name\n${'"Nove"\n'.repeat(20_005)}`, 'The limit is 20,000'],
  ['more than 20,000 rows', `Name\n${'Nove\n'.repeat(20_001)}`, 'The limit is 20,000 rows'],
])('refuses a file with %s', (_description, text, message) => {
  expect(() => parsePlaceFile(text)).toThrow(message);
});
