import {
  BACKED_UP_DIARY,
  createArchive,
  createEditedArchive,
  readDiary,
  restoreArchive,
} from '@test/support/backup-fixtures';
import { createTestDevice } from '@test/support/test-device';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIXTURE_DIRECTORY = join(__dirname, '../../../../test/fixtures/backups');

async function readRestoredDiary(archive) {
  const device = await createTestDevice();
  await restoreArchive(device, await archive);
  return readDiary(device);
}

async function readExpectedDiary() {
  return readDiary(await createTestDevice(BACKED_UP_DIARY));
}

async function createRenamedArchive(getNames) {
  const renamedZip = new JSZip();
  for (const entry of Object.values((await JSZip.loadAsync(await createArchive())).files)) {
    for (const name of getNames(entry.name)) renamedZip.file(name, await entry.async('uint8array'));
  }
  return renamedZip.generateAsync({ type: 'uint8array' });
}

function createReformattedArchive(stringify) {
  return createEditedArchive(({ zip, manifest, data }) =>
    zip.file('manifest.json', stringify(manifest)).file('data.json', stringify(data)),
  );
}

function mapFields(transformEntries) {
  return (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value;
}

test.each([
  ['deflated entries', { compression: 'DEFLATE' }],
  ['data descriptors', { compression: 'DEFLATE', streamFiles: true }],
  ['a comment of the maximum length', { comment: 'c'.repeat(65_535) }],
])('a backup zipped again with %s restores the same', async (_description, options) => {
  const archive = createEditedArchive(() => undefined, options);

  expect(await readRestoredDiary(archive)).toEqual(await readExpectedDiary());
});

test.each([
  ['a wrapping directory', (name) => [`Sauvegarde été/${name}`]],
  [
    '__MACOSX entries',
    (name) => [`backup/${name}`, `__MACOSX/backup/${name.replace(/[^/]+$/, '._$&')}`],
  ],
  ['backslashes', (name) => [`backup\\${name.replace('/', '\\')}`]],
])('a backup with %s restores the same', async (_description, getNames) => {
  expect(await readRestoredDiary(createRenamedArchive(getNames))).toEqual(
    await readExpectedDiary(),
  );
});

test.each([
  ['a byte order mark', (json) => `\ufeff${JSON.stringify(json)}`],
  ['indentation and CRLF', (json) => JSON.stringify(json, null, 4).replaceAll('\n', '\r\n')],
  [
    'reversed fields',
    (json) =>
      JSON.stringify(
        json,
        mapFields((fields) => fields.reverse()),
      ),
  ],
  [
    'unknown fields',
    (json) =>
      JSON.stringify(
        json,
        mapFields((fields) => [...fields, ['extra', 1]]),
      ),
  ],
  ['no null fields', (json) => JSON.stringify(json, (_key, value) => value ?? undefined)],
])('JSON with %s restores the same', async (_description, stringify) => {
  expect(await readRestoredDiary(createReformattedArchive(stringify))).toEqual(
    await readExpectedDiary(),
  );
});

test.each(['version-1.zip', 'info-zip-zip64.zip', 'python-streamed.zip'])(
  'the fixture %s restores the same',
  async (fileName) => {
    const archive = new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fileName)));

    expect(await readRestoredDiary(archive)).toEqual(await readExpectedDiary());
  },
);

test.each([
  ['absent', undefined],
  ['null', null],
])('fields outside the specification take their defaults when %s', async (_description, blank) => {
  const addedFields = [
    'area',
    'mapUrl',
    'utcOffsetMinutes',
    'sortIndex',
    'sha256',
    'appearance',
    'lastBackupAt',
  ];
  const archive = createReformattedArchive((json) =>
    JSON.stringify(json, (key, value) => (addedFields.includes(key) ? blank : value)),
  );

  expect(await readRestoredDiary(archive)).toMatchObject({
    visits: Array(3).fill({ utcOffsetMinutes: 180 }),
    items: [
      { name: 'Pad Thai', sortIndex: 0 },
      { name: 'Tea', sortIndex: 1 },
    ],
    photos: [1, 2, 3, 4].map((number) => ({ content: `photo-${number}.jpg`, sha256: null })),
  });
});
