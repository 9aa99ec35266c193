import { expect, test } from '@playwright/test';

import {
  enterText,
  getButton,
  getText,
  openPreview,
  pressButton,
  pressTab,
} from './support/preview';

test('a place found by postcode and saved is still an idea after a reload', async ({ page }) => {
  await openPreview(page, { location: 'denied' });
  await pressTab(page, 'Explore');
  await enterText(page, 'Postcode or town', 'wc2n5du');
  await pressButton(page, 'Search');
  await pressButton(page, 'Save as idea: Crumb & Co');
  await getText(page, 'Saved to your ideas').waitFor();

  await openPreview(page);
  await pressTab(page, 'Ideas');

  await expect(getButton(page, /^Crumb & Co/)).toBeVisible();
});

test('selecting a marker scrolls its row into view', async ({ page }) => {
  await openPreview(page, { location: 'london' });
  await pressTab(page, 'Explore');
  await page.getByRole('radio', { name: '5 km' }).click();

  await pressButton(page, 'Marker: Smoke Signal');

  await expect(getButton(page, /^Smoke Signal,/)).toBeInViewport({ ratio: 1 });
});

test('results load by themselves when the connection returns', async ({ page, context }) => {
  await openPreview(page, { location: 'london' });
  await context.setOffline(true);
  await pressTab(page, 'Explore');
  await getText(page, "You're offline").waitFor();

  await context.setOffline(false);

  await expect(getButton(page, /^Crumb & Co,/)).toBeVisible();
});

test('no tab requests anything from another host', async ({ page }) => {
  const hostNames = new Set();
  page.on('request', (request) => hostNames.add(new URL(new URL(request.url()).origin).hostname));
  await openPreview(page, { diary: 'demo', location: 'london' });

  for (const tabName of ['Journal', 'Explore', 'Ideas', 'Settings']) await pressTab(page, tabName);

  expect([...hostNames]).toEqual(['localhost']);
});
