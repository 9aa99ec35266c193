import type { ServiceContext } from '@/context/runtime';
import { insertInitialSettings } from '@/database/settings-repository';

import { compactDatabase, deleteAllRows } from '../repository/backup-repository';

/**
 * Returns the app to its state after installation. It rejects if anything is left, and can be
 * repeated. Rows go first, so that an interruption leaves only files that the next launch deletes.
 */
export async function eraseAllData(
  { database, files }: ServiceContext,
  regionCurrency: string | null,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteAllRows(transaction);
    await insertInitialSettings(transaction, regionCurrency);
  });
  for (const directory of [files.photos, files.temporary]) {
    for (const fileName of await directory.listFileNames()) await directory.deleteFile(fileName);
  }
  await files.deleteAllCachedCopies();
  await compactDatabase(database);
}
