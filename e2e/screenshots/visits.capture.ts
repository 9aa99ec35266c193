import { enterText, getButton, pressButton, pressTab } from '../support/preview';
import { defineScenario, scrollDown } from './scenario';

async function openLatestVisit(page, placeName: RegExp) {
  await pressButton(page, placeName);
  await pressTab(page, 'Visits');
  await pressButton(page, /^Yesterday/);
}

defineScenario('visit editor', { diary: 'demo', camera: 'denied' }, async (page, capture) => {
  await pressButton(page, /^Harbour Noodle Bar/);
  await pressButton(page, 'Add visit');
  await capture('visit-editor-blank');
  await pressButton(page, /^Date, /);
  await capture('visit-editor-date');
  await pressButton(page, 'Done');
  await pressButton(page, /^Party size/);
  await capture('visit-editor-party-size');
  await pressButton(page, '2 people');
  await pressButton(page, 'Add Pad Thai');
  await enterText(page, 'Bill', '40');
  await pressButton(page, 'Tip 12.5%');
  for (const name of ['Food: 5 stars', 'Service: 4 stars', 'Atmosphere: 4 stars'])
    await pressButton(page, name);
  await scrollDown(page, -10_000);
  await capture('visit-editor');
  await pressButton(page, 'Add dish or drink');
  await enterText(page, 'Dish or drink', 'Lychee martini');
  await getButton(page, 'Done').scrollIntoViewIfNeeded();
  await capture('visit-editor-item');
  await pressButton(page, 'Done');
  await pressButton(page, 'Other tip');
  await enterText(page, 'Tip amount', '5.0.0');
  await pressButton(page, 'Save visit');
  await scrollDown(page);
  await capture('visit-editor-error');
  await pressButton(page, 'Add photo');
  await capture('photo-source');
  await pressButton(page, 'Take a photo');
  await capture('photo-denied');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Close');
  await capture('visit-editor-leave');
  await pressButton(page, 'Finish later');
  await pressButton(page, 'Back');
  await capture('places-draft');
  await pressButton(page, 'Continue');
  await capture('visit-editor-draft');
});

defineScenario('visit detail', { diary: 'demo' }, async (page, capture) => {
  await openLatestVisit(page, /^Harbour Noodle Bar/);
  await capture('visit');
  await scrollDown(page);
  await capture('visit-bottom');
  await pressButton(page, 'Delete visit');
  await capture('visit-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Photo 2 of 3');
  await capture('photo-viewer');
});

defineScenario('no photos', { diary: 'single' }, async (page, capture) => {
  await openLatestVisit(page, /^Harbour Noodle Bar/);
  await capture('visit-no-photos');
});

defineScenario('long names and ten photos', { diary: 'extreme' }, async (page, capture) => {
  await capture('extreme-places');
  await pressButton(page, /^The Extraordinarily/);
  await capture('extreme-place');
  await scrollDown(page);
  await capture('extreme-menu');
  await pressTab(page, 'Visits');
  await pressButton(page, /^Yesterday/);
  await capture('extreme-visit');
  await scrollDown(page);
  await capture('extreme-visit-bottom');
  await pressButton(page, 'Edit visit');
  await pressButton(page, 'Add photo');
  await capture('extreme-visit-editor');
});
