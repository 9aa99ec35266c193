import { createMemoryDirectory, type MemoryFile } from '@dev/memory-directory';
import { createHash } from 'node:crypto';
import { TextInput } from 'react-native';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { openDatabase } from '@/database/open-database';
import { writeRecords } from '@/database/record-repository';
import type { DiaryRecords } from '@/types/records';

import { openMemoryConnection } from './sql-js-connection';

/** 15:00 on Sunday 10 January 2027 in Asia/Kuwait, the zone of the tests. */
const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z');

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/**
 * Returns a stand-in for every dependency, plus the open `database`, so that it serves as both the
 * app's dependencies and a service context. The database holds `records`, and each photo has a file
 * whose content is its file name. Pickers, sharing and links are Jest mocks that a test can program.
 */
export async function createTestDevice(
  records: Partial<DiaryRecords> = {},
  overrides: Partial<AppDependencies> = {},
) {
  const clock = { nowMs: START_TIME_MS };
  // Each reading advances the clock, so that records created in sequence have distinct times.
  const getNow = () => new Date(clock.nowMs++);
  const photoFiles = new Map<string, MemoryFile>();
  const temporaryFiles = new Map<string, MemoryFile>();
  const cachedCopies = new Map<string, Uint8Array>();
  const connection = await openMemoryConnection();
  let idCount = 0;

  function addCachedCopy(content: string) {
    const uri = `file:///cache/copy-${++idCount}`;
    cachedCopies.set(uri, new TextEncoder().encode(content));
    return uri;
  }

  const dependencies = {
    openConnection: async () => connection,
    files: {
      photos: createMemoryDirectory('file:///photos/', photoFiles, getNow),
      temporary: createMemoryDirectory('file:///temporary/', temporaryFiles, getNow),
      readCachedCopy: async (uri) => cachedCopies.get(uri),
      deleteCachedCopy: async (uri) => void cachedCopies.delete(uri),
      deleteAllCachedCopies: async () => cachedCopies.clear(),
      readFreeSpace: jest.fn(async () => 64e9),
    },
    photoPicker: {
      takePhoto: jest.fn(async () => []),
      pickFromLibrary: jest.fn(async () => []),
      takePendingImages: jest.fn(async () => []),
    },
    encodeJpeg: jest.fn(async (uri) => ({
      uri: addCachedCopy(`JPEG of ${uri}`),
      width: 2048,
      height: 1536,
    })),
    pickDocument: jest.fn(async () => null),
    printToPdf: jest.fn(async (html) => addCachedCopy(html)),
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      saveToDirectory: null,
    },
    links: {
      openUrl: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    location: {
      readPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      hasServicesEnabled: jest.fn(async () => true),
      readPosition: jest.fn(async () => ({ lat: 51.508, lng: -0.1281 })),
    },
    connectivity: { readIsOnline: async () => true, addListener: () => () => undefined },
    placeSearch: null,
    MapView: null,
    DateTimePicker: ({ mode, value, onChange }) => (
      <TextInput aria-label={`Choose ${mode}`} value={value} onChangeText={onChange} />
    ),
    locale: { languageTag: 'en-GB', regionCurrency: 'GBP', uses24HourClock: true },
    setNativeAppearance: jest.fn(),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    getNow,
    ...overrides,
  };

  const { database } = await openDatabase(connection, dependencies.locale.regionCurrency);
  await database.runTransaction((transaction) => writeRecords(transaction, records));
  for (const { fileName } of records.photos ?? []) {
    await dependencies.files.photos.writeBytes(fileName, new TextEncoder().encode(fileName));
  }

  return {
    ...dependencies,
    database,
    connection,
    clock,
    photoFiles,
    temporaryFiles,
    cachedCopies,
    addCachedCopy,
  };
}
