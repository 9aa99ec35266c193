import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import {
  chooseFiles,
  enterText,
  getButton,
  getText,
  openPreview,
  pressButton,
  pressTab,
} from './support/preview';

const SAVED_PLACES_PATH = 'test/fixtures/import/saved-places.json';

async function chooseImportFile(page, file) {
  await openPreview(page);
  await pressTab(page, 'Settings');
  await pressButton(page, 'Import places');
  await chooseFiles(page, 'Choose a file', file);
}

async function importSavedPlaces(page) {
  await chooseImportFile(page, SAVED_PLACES_PATH);
  await pressTab(page, 'To name 1');
  await pressButton(page, 'Add a name for 38.7101, -9.1402');
  await enterText(page, 'Name', 'Tasca do Largo');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add 3 places');
  await expect(getText(page, '3 places added')).toBeVisible();
}

test('imported places appear in Ideas', async ({ page }) => {
  await importSavedPlaces(page);
  await pressButton(page, 'See your ideas');
  await expect(getButton(page, /^Café Linde/)).toBeVisible();
  await expect(getButton(page, /^Tasca do Largo/)).toBeVisible();
});

test('the same file has nothing new after a restart', async ({ page }) => {
  await importSavedPlaces(page);
  await chooseImportFile(page, SAVED_PLACES_PATH);
  await expect(getText(page, 'Nothing new in this file')).toBeVisible();
});

test('the review of 5,000 places renders only the rows near the screen', async ({ page }) => {
  const names = Array.from({ length: 5000 }, (_value, index) => `Place ${index}`);
  const buffer = Buffer.from(['Name', ...names].join('\n'));
  await chooseImportFile(page, { name: 'many.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('checkbox', { name: 'Place 0' })).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});

test('visits are exported as a CSV file', async ({ page }) => {
  await openPreview(page, { diary: 'demo' });
  await pressTab(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export visits');
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate,Time,Place,[^]*,Harbour Noodle Bar,/);
});
