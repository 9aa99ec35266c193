import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { TaskDialog, TaskState } from '../hooks/useTaskDialog';
import type { Progress } from '../utils/task';
import { TaskProgress } from './TaskProgress';

export interface DialogContent {
  title: string;
  message?: string;
  details?: ReactNode;
  actions: ReactNode;
  /** Called for a tap outside and Android's back button. Without it they do nothing. */
  onClose?: () => void;
}

interface TaskDialogViewProps<Result> {
  dialog: TaskDialog<Result>;
  describeFailure(message: string): DialogContent;
  describeResult(result: Result): DialogContent;
}

/** A native file copy and the transaction of a restore cannot be interrupted. */
const UNINTERRUPTIBLE_STAGES: Progress['stage'][] = ['opening', 'saving', 'replacing'];

export function TaskDialogView<Result>({
  dialog,
  describeFailure,
  describeResult,
}: TaskDialogViewProps<Result>): ReactElement | null {
  function describeProgress(progress: Progress): DialogContent {
    return {
      title: strings.backup.stages[progress.stage].title,
      message: strings.backup.keepOpen,
      details: <TaskProgress progress={progress} />,
      actions: (
        <Button
          variant="text"
          label={strings.common.cancel}
          isDisabled={UNINTERRUPTIBLE_STAGES.includes(progress.stage)}
          onPress={dialog.cancelTask}
        />
      ),
    };
  }

  function describeState(state: TaskState<Result>): DialogContent {
    if (state.status === 'running') return describeProgress(state.progress);
    return state.status === 'failed'
      ? describeFailure(state.message)
      : describeResult(state.result);
  }

  const content = dialog.state && describeState(dialog.state);
  useAnnouncement(content?.title);
  if (!content) return null;
  return (
    <Dialog
      title={content.title}
      message={content.message}
      isVisible={dialog.isVisible}
      onClose={() => content.onClose?.()}
      onDismissed={dialog.handleDismissal}
    >
      {!!content.details && (
        <Stack gap="sm" style={styles.details}>
          {content.details}
        </Stack>
      )}
      {content.actions}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { marginBottom: SPACE.md },
});
