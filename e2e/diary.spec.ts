import { expect, test } from '@playwright/test';

import {
  chooseFiles,
  enterText,
  getButton,
  getText,
  openPreview,
  pressButton,
  pressTab,
} from './support/preview';

async function startFirstVisit(page) {
  await openPreview(page);
  await pressButton(page, 'Add place');
  await enterText(page, 'Name', 'Harbour Noodle Bar');
  await pressButton(page, 'Save place');
  await pressButton(page, 'Add visit');
}

function getPhotoSize(page) {
  return page
    .locator('img')
    .last()
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
}

test('a logged meal is in Menu Memory after a restart', async ({ page }) => {
  await startFirstVisit(page);
  await pressButton(page, 'Food: 4 stars');
  await pressButton(page, 'Add dish or drink');
  await enterText(page, 'Dish or drink', 'Pad Thai');
  await enterText(page, 'Price', '12.50');
  await pressButton(page, 'Rating: 5 stars');
  await pressButton(page, 'Order again');
  await pressButton(page, 'Add dish photo');
  await chooseFiles(page, 'Choose from library', 'dev/diaries/dishes/pad-thai.jpg');
  await getButton(page, 'Remove dish photo').waitFor();
  await enterText(page, 'Bill', '40');
  await pressButton(page, 'Tip 12.5%');
  await pressButton(page, 'Save visit');
  await getText(page, 'Visited').waitFor();

  await openPreview(page);
  await pressButton(page, /^Harbour Noodle Bar/);

  await expect(getButton(page, /^Pad Thai, Order again, Once · £12.50/)).toBeVisible();
  await expect.poll(() => getPhotoSize(page)).toEqual([1200, 900]);
  await pressTab(page, 'Visits');
  await expect(getButton(page, /^Today.*£45.00/)).toBeVisible();
});

test('a large photo is stored with a long edge of 2048 px', async ({ page }) => {
  await page.setViewportSize({ width: 1500, height: 3000 });
  const buffer = await page.screenshot();
  await page.setViewportSize({ width: 390, height: 844 });
  await startFirstVisit(page);

  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose from library', {
    name: 'tall.png',
    mimeType: 'image/png',
    buffer,
  });

  await expect.poll(() => getPhotoSize(page)).toEqual([1024, 2048]);
});

test('a double tap zooms the viewer, which then hides its paging buttons', async ({ page }) => {
  await openPreview(page, { diary: 'demo' });
  await pressButton(page, /^Harbour Noodle Bar/);
  await pressTab(page, 'Visits');
  await pressButton(page, /^Yesterday/);
  await pressButton(page, 'Photo 1 of 3');

  await page.getByRole('img', { name: 'Photo 1 of 3' }).dblclick({ delay: 40 });

  await expect(getButton(page, 'Next photo')).toBeHidden();
});

test('the list shows its rows in the chosen order', async ({ page }) => {
  await openPreview(page, { diary: 'demo' });

  await pressButton(page, 'Sort by, Last visit');
  await pressButton(page, 'Name');

  await expect(getButton(page, /^Anatolia/)).toBeInViewport();
  await expect(getButton(page, /^Harbour Noodle Bar/)).not.toBeInViewport();
});
