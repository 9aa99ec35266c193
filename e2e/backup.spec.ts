import { expect, test, type Page } from '@playwright/test';
import JSZip from 'jszip';

import { chooseBackup, downloadBackup } from './support/backup';
import { enterText, getText, openPreview, pressButton, pressTab } from './support/preview';

async function createArchive(page: Page) {
  await pressButton(page, 'Create backup');
  return downloadBackup(page);
}

/** Returns the records of `archive`, with each photo's content in place of its file name. */
async function readRecords(archive: Buffer) {
  const zip = await JSZip.loadAsync(archive, { checkCRC32: true });
  const { places, visits, items, photos } = JSON.parse(await zip.file('data.json').async('string'));
  for (const photo of photos) {
    photo.content = await zip.file(`photos/${photo.fileName}`).async('base64');
    delete photo.fileName;
  }
  return { places, visits, items, photos };
}

test('a backup restores the diary after Delete all data and a reload', async ({ page }) => {
  await openPreview(page, { diary: 'demo' });
  await pressTab(page, 'Settings');
  const archive = await createArchive(page);
  await pressButton(page, 'Delete all data');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expect(getText(page, /^0 photos/)).toBeVisible();

  await chooseBackup(page, archive);
  await pressButton(page, 'Replace diary');
  await pressButton(page, 'Done');
  await openPreview(page, { diary: 'demo' });
  await pressTab(page, 'Settings');

  const originalRecords = await readRecords(archive);
  expect(originalRecords.photos).not.toHaveLength(0);
  expect(await readRecords(await createArchive(page))).toEqual(originalRecords);
});
