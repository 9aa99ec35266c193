import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { useRefreshDiary } from '@/hooks/useDiaryWrite';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import {
  applyRestore,
  discardRestore,
  planRestore,
  type RestorePlan,
} from '../services/restore-service';
import type { RecordCounts } from '../utils/backup-format';
import { useResetOtherTabs } from './useResetOtherTabs';
import { useTaskDialog, type TaskDialog } from './useTaskDialog';

export interface BackupRestore {
  dialog: TaskDialog<{ plan: RestorePlan } | { restoredCounts: RecordCounts }>;
  chooseBackup(): Promise<void>;
  confirmRestore(plan: RestorePlan): void;
  declineRestore(plan: RestorePlan): void;
}

export function useBackupRestore(): BackupRestore {
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const refreshDiary = useRefreshDiary();
  const dialog: BackupRestore['dialog'] = useTaskDialog();
  const { runExclusive } = useExclusiveAction();
  const resetOtherTabs = useResetOtherTabs();

  return {
    dialog,
    chooseBackup: () =>
      runExclusive(async () => {
        const [outcome] = await Promise.allSettled([runtime.pickDocument()]);
        if (outcome.status === 'rejected') return showToast(strings.backup.pickFailed);

        const document = outcome.value;
        if (!document) return;
        await dialog.runTask('opening', async (task) => ({
          plan: await planRestore(runtime, document, task),
        }));
      }),
    confirmRestore: (plan) =>
      void dialog.runTask('restoringPhotos', async (task) => {
        await applyRestore(runtime, plan, task);
        resetOtherTabs();
        await refreshDiary();
        return { restoredCounts: plan.backup.manifest.counts };
      }),
    declineRestore: (plan) => dialog.closeDialog(() => void discardRestore(plan)),
  };
}
