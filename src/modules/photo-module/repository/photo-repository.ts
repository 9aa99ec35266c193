import type { SqlExecutor } from '@/adapters/sql-connection';

/** Returns those of `fileNames` that neither a photo row nor a draft refers to. */
export async function filterUnreferencedFileNames(
  executor: SqlExecutor,
  fileNames: string[],
): Promise<string[]> {
  const rows = await executor.query<{ fileName: string }>(
    `SELECT candidate.value AS fileName FROM json_each(?) AS candidate
     WHERE NOT EXISTS (SELECT 1 FROM photos WHERE photos.fileName = candidate.value)
       AND candidate.value NOT IN (SELECT value FROM drafts, json_each(drafts.photoFileNames))`,
    [JSON.stringify(fileNames)],
  );
  return rows.map((row) => row.fileName);
}
