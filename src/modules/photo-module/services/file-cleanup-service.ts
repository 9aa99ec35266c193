import type { FileDirectory } from '@/adapters/file-store';
import type { SqlExecutor } from '@/adapters/sql-connection';
import type { ServiceContext } from '@/context/runtime';

import { filterUnreferencedFileNames } from '../repository/photo-repository';

/** Some file systems truncate modification times to whole seconds. */
const TIMESTAMP_RESOLUTION_MS = 1000;

/**
 * Deletes those of `fileNames` that no row or draft refers to. Call it after the commit that drops
 * them. It never rejects: the diary is already consistent, and the next launch deletes what is left.
 */
export async function deleteUnreferencedPhotos(
  { database, files }: ServiceContext,
  fileNames: string[],
): Promise<void> {
  const unreferencedNames = await filterUnreferencedFileNames(database, fileNames).catch(() => []);
  for (const fileName of unreferencedNames)
    await Promise.allSettled([files.photos.deleteFile(fileName)]);
}

/** Deletes the temporary files and unreferenced photos that were written before `launchedAt`. */
export async function deleteStaleFiles(
  { database, files }: ServiceContext,
  launchedAt: Date,
): Promise<void> {
  const orphanNames = await filterUnreferencedFileNames(
    database,
    await files.photos.listFileNames(),
  );
  await deleteOlderFiles(files.photos, orphanNames, launchedAt);
  await deleteOlderFiles(files.temporary, await files.temporary.listFileNames(), launchedAt);
}

async function deleteOlderFiles(
  directory: FileDirectory,
  fileNames: string[],
  cutoff: Date,
): Promise<void> {
  for (const fileName of fileNames) {
    const info = await directory.readFileInfo(fileName);
    if (info && info.modifiedAtMs + TIMESTAMP_RESOLUTION_MS < cutoff.getTime())
      await directory.deleteFile(fileName);
  }
}

/** Commits `operation`, which returns the files whose rows it deleted, then deletes those files. */
export async function commitAndDeletePhotos(
  context: ServiceContext,
  operation: (transaction: SqlExecutor) => Promise<string[]>,
): Promise<void> {
  await deleteUnreferencedPhotos(context, await context.database.runTransaction(operation));
}
