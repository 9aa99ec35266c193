import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { chooseFiles, pressButton } from './preview';

/** Shares the backup that is ready, which the preview turns into a download. */
export async function downloadBackup(
  page: Page,
  beforeConfirming?: () => Promise<void>,
): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save or share');
  const download = await downloadPromise;
  await beforeConfirming?.();
  await pressButton(page, "Yes, it's saved");
  return readFile(await download.path());
}

export function chooseBackup(page: Page, buffer: Buffer) {
  return chooseFiles(page, 'Restore backup', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}
