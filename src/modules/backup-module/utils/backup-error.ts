import type { strings } from '@/constants/translations/en';

type BackupErrorCode = keyof typeof strings.backup.problems;

/** A defect of a backup file. `detail` is the entry name, field path or value at fault. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly detail = '',
  ) {
    super(`Backup error ${code}: ${detail}`);
  }
}
