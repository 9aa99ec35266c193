import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';

import {
  discardBackupFile,
  recordBackup,
  writeBackupFile,
  type BackupFile,
} from '../services/backup-service';
import { useTaskDialog, type TaskDialog } from './useTaskDialog';

export interface ReadyBackup {
  backup: BackupFile;
  hasSaveFailed?: boolean;
}

export interface BackupCreation {
  dialog: TaskDialog<ReadyBackup>;
  startBackup(): void;
  shareBackup(backup: BackupFile): void;
  /** Null where the share sheet itself can save a file. */
  saveBackup: ((backup: BackupFile) => void) | null;
  discardBackup(backup: BackupFile): void;
}

export function useBackupCreation(): BackupCreation {
  const runtime = useRuntime();
  const { showDialog, showToast } = useFeedback();
  const { runWrite } = useDiaryWrite();
  const dialog = useTaskDialog<ReadyBackup>();
  const { shareFile, saveToDirectory } = runtime.sharing;

  /** The share sheet resolves the same way for save and cancel, so only the diner knows. */
  async function confirmSharedBackup(backup: BackupFile): Promise<void> {
    const { title, message, yes, no } = strings.backup.afterShare;
    const isSaved = await showDialog({
      title,
      message,
      actions: [{ value: true, label: yes }],
      cancelLabel: no,
    });
    if (isSaved) await runWrite(() => recordBackup(runtime, backup));
    else await dialog.runTask('saving', async () => ({ backup }));
  }

  async function openShareSheet(backup: BackupFile): Promise<void> {
    const [outcome] = await Promise.allSettled([shareFile(backup)]);
    if (outcome.status === 'fulfilled') return confirmSharedBackup(backup);
    showToast(strings.backup.shareFailed);
    await discardBackupFile(runtime, backup.fileName);
  }

  async function finishSave(backup: BackupFile): Promise<void> {
    showToast(strings.backup.ready.saved);
    await runWrite(() => recordBackup(runtime, backup));
    await discardBackupFile(runtime, backup.fileName);
  }

  return {
    dialog,
    startBackup: () =>
      void dialog.runTask('preparing', async (task) => ({
        backup: await writeBackupFile(runtime, task),
      })),
    shareBackup: (backup) => dialog.closeDialog(() => void openShareSheet(backup)),
    saveBackup:
      saveToDirectory &&
      ((backup) =>
        void dialog.runTask('saving', async () => {
          const [outcome] = await Promise.allSettled([saveToDirectory(backup)]);
          if (outcome.status === 'fulfilled' && outcome.value)
            dialog.closeDialog(() => void finishSave(backup));
          return { backup, hasSaveFailed: outcome.status === 'rejected' };
        })),
    discardBackup: (backup) =>
      dialog.closeDialog(() => void discardBackupFile(runtime, backup.fileName)),
  };
}
