import { test } from '@playwright/test';

import { chooseBackup, downloadBackup } from './support/backup';
import {
  chooseFiles,
  getButton,
  getText,
  openPreview,
  pressButton,
  pressTab,
} from './support/preview';

const TIMEOUT_MS = 600_000;

async function timeSteps(steps: () => Promise<unknown>) {
  const startTime = performance.now();
  await steps();
  return Number(((performance.now() - startTime) / 1000).toFixed(1));
}

function createPlaceFile(placeCount: number) {
  const rows = Array.from({ length: placeCount }, (_, index) => `Imported ${index},${index} Row`);
  return {
    name: 'places.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Name,Address', ...rows].join('\n')),
  };
}

for (const [diary, importCount] of [
  ['demo', 500],
  ['heavy', 5000],
] as const) {
  test(`prints the transfer times in seconds on the ${diary} diary`, async ({ page }) => {
    test.setTimeout(TIMEOUT_MS);
    page.setDefaultTimeout(TIMEOUT_MS);
    await openPreview(page, { diary }, TIMEOUT_MS);
    await pressTab(page, 'Settings');
    const times = {};

    times['export'] = await timeSteps(() =>
      Promise.all([page.waitForEvent('download'), pressButton(page, 'Export visits')]),
    );
    times['backup'] = await timeSteps(async () => {
      await pressButton(page, 'Create backup');
      await getButton(page, 'Save or share').waitFor();
    });
    const archive = await downloadBackup(page);
    times['restore'] = await timeSteps(async () => {
      await chooseBackup(page, archive);
      await pressButton(page, 'Replace diary');
      await getButton(page, 'Done').waitFor();
    });
    await pressButton(page, 'Done');
    await pressButton(page, 'Import places');
    times[`import ${importCount}`] = await timeSteps(async () => {
      await chooseFiles(page, 'Choose a file', createPlaceFile(importCount));
      await pressButton(page, /^Add .* places$/);
      await getText(page, /places added$/).waitFor();
    });
    console.table({ [diary]: times });
  });
}
