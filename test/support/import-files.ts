import { createMemoryReader } from '@dev/memory-directory';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const IMPORT_FIXTURES = [
  'saved-places.json',
  'saved-places-old-layout.json',
  'reviews.json',
  'saved-list.csv',
  'spreadsheet.csv',
  'mapstr.geojson',
];

export function readImportFixture(fileName: string): string {
  return readFileSync(join(process.cwd(), 'test/fixtures/import', fileName), 'utf8');
}

/** Returns what the document picker gives for a file that holds `content`. */
export function createPickedFile(content: string | Uint8Array, name = 'places.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, openReader: jest.fn(async () => createMemoryReader(bytes)) };
}
