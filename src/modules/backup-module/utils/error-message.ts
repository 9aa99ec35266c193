import { strings } from '@/constants/translations/en';
import { InsufficientSpaceError } from '@/utils/free-space';

import { BackupError } from './backup-error';

/** An entry name comes from the file, so it can be of any length. */
const MAX_DETAIL_LENGTH = 100;

/** Returns the cause of a failed backup or restore, in the user's words. */
export function describeBackupError(error: unknown): string {
  const text = strings.backup;
  if (error instanceof BackupError)
    return text.problems[error.code](error.detail.slice(-MAX_DETAIL_LENGTH));
  if (error instanceof InsufficientSpaceError)
    return text.formatNoSpace(text.formatSize(error.missingBytes));
  return text.storageFailed;
}
