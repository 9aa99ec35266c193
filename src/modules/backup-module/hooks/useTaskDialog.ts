import { useRef, useState } from 'react';

import { describeBackupError } from '../utils/error-message';
import { createTask, TaskCancelledError, type Progress, type Task } from '../utils/task';

export type TaskState<Result> =
  | { status: 'running'; progress: Progress }
  | { status: 'failed'; message: string }
  | { status: 'done'; result: Result };

export interface TaskDialog<Result> {
  /** Null once the dialog has left the screen. */
  state: TaskState<Result> | null;
  isVisible: boolean;
  /** Shows the dialog and runs `operation`. It is ignored during another task or choice. */
  runTask(stage: Progress['stage'], operation: (task: Task) => Promise<Result>): Promise<void>;
  /** The dialog closes once the operation has stopped and cleaned up. */
  cancelTask(): void;
  /** `onDismissed` runs when iOS can present a picker or the share sheet. */
  closeDialog(onDismissed?: () => void): void;
  handleDismissal(): void;
}

/** The state of one dialog that stays on screen from the start of a task to its outcome. */
export function useTaskDialog<Result>(): TaskDialog<Result> {
  const [state, setState] = useState<TaskState<Result> | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  const onDismissedRef = useRef<() => void>(undefined);

  return {
    state,
    isVisible,
    async runTask(stage, operation) {
      if (controllerRef.current || onDismissedRef.current) return;
      controllerRef.current = new AbortController();
      const showProgress = (progress: Progress): void => setState({ status: 'running', progress });
      showProgress({ stage });
      setIsVisible(true);

      const task = createTask(controllerRef.current.signal, showProgress);
      const [outcome] = await Promise.allSettled([operation(task)]);
      controllerRef.current = null;
      if (outcome.status === 'fulfilled') setState({ status: 'done', result: outcome.value });
      else if (outcome.reason instanceof TaskCancelledError) setIsVisible(false);
      else setState({ status: 'failed', message: describeBackupError(outcome.reason) });
    },
    cancelTask: () => controllerRef.current?.abort(),
    closeDialog(onDismissed) {
      // The first choice stands if a second tap lands while the dialog fades out.
      onDismissedRef.current ??= onDismissed;
      setIsVisible(false);
    },
    handleDismissal() {
      const onDismissed = onDismissedRef.current;
      onDismissedRef.current = undefined;
      setState(null);
      onDismissed?.();
    },
  };
}
