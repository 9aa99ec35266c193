import { createDocument } from './backup-fixtures';
import { enterText, pressButton } from './render-app';

/** The helpers start on the Settings tab. This one returns the file that the share sheet received. */
export async function shareBackup(device): Promise<Uint8Array> {
  await pressButton('Create backup');
  await pressButton('Save or share');
  await pressButton("Yes, it's saved");
  const [{ fileName }] = device.sharing.shareFile.mock.lastCall;
  return device.files.temporary.readBytes(fileName);
}

export async function chooseBackupFile(device, archive: Uint8Array): Promise<void> {
  device.pickDocument.mockResolvedValueOnce(createDocument(archive));
  await pressButton('Restore backup');
}

export async function deleteAllData(): Promise<void> {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}
