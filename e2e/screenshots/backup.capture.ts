import JSZip from 'jszip';

import { chooseBackup, downloadBackup } from '../support/backup';
import { enterText, getText, pressButton, pressTab } from '../support/preview';
import { defineScenario } from './scenario';

/** Returns `archive` as if it had been made before its last two visits. */
async function removeLastVisits(archive: Buffer) {
  const zip = await JSZip.loadAsync(archive);
  const data = JSON.parse(await zip.file('data.json').async('string'));
  const visitIds = data.visits.splice(-2).map((visit) => visit.id);
  data.items = data.items.filter((item) => !visitIds.includes(item.visitId));
  const ownerIds = [...data.visits, ...data.items].map((owner) => owner.id);
  data.photos = data.photos.filter((photo) => ownerIds.includes(photo.ownerId));

  const manifest = JSON.parse(await zip.file('manifest.json').async('string'));
  for (const table of Object.keys(manifest.counts)) manifest.counts[table] = data[table].length;
  zip.file('data.json', JSON.stringify(data)).file('manifest.json', JSON.stringify(manifest));
  return zip.generateAsync({ type: 'nodebuffer' });
}

defineScenario('backup and restore', { diary: 'demo' }, async (page, capture) => {
  await capture('backup-reminder');
  await pressTab(page, 'Settings');
  await capture('backup-card-no-backup');
  await pressButton(page, 'Create backup');
  await getText(page, 'Your backup is ready').waitFor();
  await capture('backup-ready');
  const archive = await downloadBackup(page, () => capture('backup-confirm-saved'));
  await capture('backup-card-up-to-date');

  await chooseBackup(page, archive.subarray(0, 5000));
  await capture('restore-refused');
  await pressButton(page, 'Close');
  await chooseBackup(page, await removeLastVisits(archive));
  await getText(page, 'Replace your diary?').waitFor();
  await capture('restore-confirmation');
  await pressButton(page, 'Replace diary');
  await getText(page, 'Your diary is back').waitFor();
  await capture('restore-done');
  await pressButton(page, 'Done');

  await pressButton(page, 'Delete all data');
  await capture('delete-all');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await capture('delete-all-confirmed');
  await pressButton(page, 'Delete everything');
  await getText(page, 'All data deleted.').waitFor();
  await capture('delete-all-done');
});

defineScenario('backup in progress, then failed', { diary: 'demo' }, async (page, capture) => {
  await pressTab(page, 'Settings');
  // Each photo is hashed, so this slows the backup down and then holds it until `failDigest`.
  await page.evaluate(() => {
    let callCount = 0;
    crypto.subtle.digest = () =>
      new Promise((resolve, reject) => {
        if (++callCount < 20) setTimeout(resolve, 40, new ArrayBuffer(32));
        else window.failDigest = reject;
      });
  });
  await pressButton(page, 'Create backup');
  await page.waitForFunction(() => 'failDigest' in window);
  await capture('backup-progress');
  await page.evaluate(() => window.failDigest(new Error('Simulated failure')));
  await capture('backup-failed');
});

defineScenario('backup with a missing photo', { diary: 'demo' }, async (page, capture) => {
  await page.evaluate(async () => {
    const cache = await caches.open('demo-photos');
    await cache.delete((await cache.keys())[0]);
  });
  await page.reload();
  await pressTab(page, 'Settings');
  await pressButton(page, 'Create backup');
  await getText(page, '1 photo left out').waitFor();
  await capture('backup-missing-photo');
});
