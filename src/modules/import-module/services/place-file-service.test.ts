import { createPickedFile } from '@test/support/import-files';

import { readDocumentText } from './place-file-service';

const TEXT = 'Name\nCafé Linde';

test('decodes UTF-8 without its byte-order mark', async () => {
  await expect(readDocumentText(createPickedFile(`\ufeff${TEXT}`))).resolves.toBe(TEXT);
});

test.each([
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ['UTF-16 with a byte-order mark', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16 without a byte-order mark', Buffer.from('Name\nNove', 'utf16le')],
])('refuses %s and names the remedy', async (_encoding, bytes) => {
  await expect(readDocumentText(createPickedFile(new Uint8Array(bytes)))).rejects.toThrow(
    /isn't UTF-8.*save it as “CSV UTF-8”/,
  );
});

test.each([
  ['takeout-2027.zip', 'unpack it'],
  ['Places.XLSX', 'save it as “CSV UTF-8”'],
])('says what to do with %s', async (fileName, remedy) => {
  await expect(readDocumentText(createPickedFile('PK', fileName))).rejects.toThrow(remedy);
});

test('refuses a file past the size limit without opening it', async () => {
  const document = { ...createPickedFile(TEXT), size: 10_000_001 };
  await expect(readDocumentText(document)).rejects.toThrow('The limit is 10 MB');
  expect(document.openReader).not.toHaveBeenCalled();
});

test('refuses and closes an oversized file whose size the picker did not report', async () => {
  const reader = { size: 10_000_001, readRange: jest.fn(), close: jest.fn() };
  const document = { name: 'big.csv', size: null, openReader: async () => reader };
  await expect(readDocumentText(document)).rejects.toThrow('The limit is 10 MB');
  expect(reader.close).toHaveBeenCalledTimes(1);
});
