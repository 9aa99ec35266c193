import { createMemoryReader } from '@dev/memory-directory';
import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BackupError } from '../backup-error';
import { concatenateBytes } from '../bytes';
import { createTask } from '../task';
import { readZipDirectory } from './zip-directory';
import { assertExtractable, extractEntry } from './zip-entries';
import { encodeDirectoryEnd, encodeDirectoryRecord } from './zip-records';

const FIXTURE_DIRECTORY = join(__dirname, '../../../../../test/fixtures/backups');
const HEADER = {
  name: 'data.json',
  method: 0,
  modifiedAt: 0,
  crc32: 7,
  compressedSize: 5,
  size: 5,
};

/** A file of `offset` zero bytes followed by `tail`. */
function createSparseReader(offset, tail) {
  return {
    size: offset + tail.length,
    readRange: jest.fn(async (start, length) =>
      Uint8Array.from({ length }, (_value, index) => tail[start + index - offset] ?? 0),
    ),
  };
}

test.each([0xfffffffe, 0xffffffff, 5_000_000_000])(
  'an entry at offset %d is written and read back',
  async (headerOffset) => {
    const record = encodeDirectoryRecord(HEADER, headerOffset);
    const directoryOffset = headerOffset + 100;
    const tail = concatenateBytes([record, encodeDirectoryEnd(1, directoryOffset, record.length)]);

    const entries = await readZipDirectory(createSparseReader(directoryOffset, tail), createTask());

    expect(entries.get('data.json')).toEqual({ ...HEADER, headerOffset, isEncrypted: false });
  },
);

test('a directory of more than 65,535 entries is written and read back', async () => {
  const directory = concatenateBytes(
    Array.from({ length: 65_540 }, (_value, index) =>
      encodeDirectoryRecord({ ...HEADER, name: String(index) }, 0),
    ),
  );
  const archive = concatenateBytes([directory, encodeDirectoryEnd(65_540, 0, directory.length)]);

  const entries = await readZipDirectory(createMemoryReader(archive), createTask());

  expect(entries.size).toBe(65_540);
});

test.each([
  ['entry count', 250_001, 1000],
  ['size', 1, 64_000_001],
])(
  'a directory whose %s exceeds the limit is refused without being read',
  async (_description, entryCount, size) => {
    const file = createSparseReader(size, encodeDirectoryEnd(entryCount, 0, size));

    await expect(readZipDirectory(file, createTask())).rejects.toMatchObject({
      code: 'tooManyEntries',
    });

    expect(file.readRange).not.toHaveBeenCalledWith(0, size);
  },
);

test.each(['version-1.zip', 'info-zip-zip64.zip', 'python-streamed.zip'])(
  'any corruption of %s is read within bounds or raises a BackupError',
  async (fileName) => {
    const archive = new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fileName)));
    // The directory and the end records are in the last 900 bytes.
    const index = fc.oneof(
      fc.nat(archive.length - 1),
      fc.integer({ min: archive.length - 900, max: archive.length - 1 }),
    );
    const edits = fc.array(fc.tuple(index, fc.oneof(fc.nat(255), fc.constantFrom(0, 255))), {
      minLength: 1,
    });

    await fc.assert(
      fc.asyncProperty(edits, fc.option(index, { freq: 2 }), async (byteEdits, length) => {
        const bytes = archive.slice(0, length ?? undefined);
        for (const [byteIndex, value] of byteEdits) bytes[byteIndex] = value;
        const file = {
          size: bytes.length,
          async readRange(offset, byteCount) {
            expect(offset + byteCount).toBeLessThanOrEqual(bytes.length);
            return bytes.slice(offset, offset + byteCount);
          },
        };

        try {
          for (const entry of (await readZipDirectory(file, createTask())).values()) {
            assertExtractable(entry, 1_000_000);
            await extractEntry(file, entry, createTask());
          }
        } catch (error) {
          expect(error).toBeInstanceOf(BackupError);
        }
      }),
      { seed: 20270110, numRuns: 400 },
    );
  },
);
