import { createMemoryReader } from '@dev/memory-directory';
import JSZip from 'jszip';
import { createHash } from 'node:crypto';

import { encodeText } from '../bytes';
import { createTask, TaskCancelledError } from '../task';
import { readZipDirectory } from './zip-directory';
import { buildEntryHeader, extractEntry } from './zip-entries';

/** 300 kB that deflate to many chunks. */
const CONTENT = encodeText(createHash('shake256', { outputLength: 150_000 }).digest('hex'));

async function openDeflatedEntry(content) {
  const file = createMemoryReader(
    await new JSZip()
      .file('entry', content)
      .generateAsync({ type: 'uint8array', compression: 'DEFLATE' }),
  );
  return { file, entry: (await readZipDirectory(file, createTask())).get('entry') };
}

function createYieldingTask() {
  return { yieldIfDue: jest.fn(() => new Promise((resolve) => setTimeout(resolve, 0))) };
}

test.each([
  ['123456789', 0xcbf43926],
  ['', 0],
])('the header of "%s" has its size and CRC-32', async (text, crc32) => {
  const header = await buildEntryHeader('a.txt', encodeText(text), createTask());

  expect(header).toMatchObject({ name: 'a.txt', method: 0, size: text.length, crc32 });
});

test('pausing at every chunk does not change the header', async () => {
  const date = new Date('2027-01-10T12:00:00Z');

  const header = await buildEntryHeader('entry', CONTENT, createYieldingTask(), date);

  expect(header).toEqual(await buildEntryHeader('entry', CONTENT, createTask(), date));
});

test('pausing at every chunk does not change the inflated content', async () => {
  const { file, entry } = await openDeflatedEntry(CONTENT);

  const content = await extractEntry(file, entry, createYieldingTask());

  expect(Buffer.compare(content, CONTENT)).toBe(0);
});

test('inflation stops at the first chunk beyond the declared size', async () => {
  const { file, entry } = await openDeflatedEntry(CONTENT);
  const task = createYieldingTask();

  await expect(extractEntry(file, { ...entry, size: 20_000 }, task)).rejects.toMatchObject({
    code: 'damagedEntry',
  });

  expect(task.yieldIfDue).toHaveBeenCalledTimes(1);
});

test('cancelling inflation is not reported as damage', async () => {
  const { file, entry } = await openDeflatedEntry(CONTENT);

  await expect(extractEntry(file, entry, createTask({ aborted: true }))).rejects.toThrow(
    TaskCancelledError,
  );
});
