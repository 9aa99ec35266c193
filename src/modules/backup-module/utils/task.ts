import type { strings } from '@/constants/translations/en';

export interface Progress {
  stage: keyof typeof strings.backup.stages;
  completedCount?: number;
  totalCount?: number;
}

/** Lets a long operation report progress, share the JavaScript thread and be cancelled. */
export interface Task {
  setProgress(progress: Progress): void;
  /** Yields to the UI if the time slice has ended. Rejects once the task is cancelled. */
  yieldIfDue(): Promise<void>;
}

export class TaskCancelledError extends Error {}

/** Short enough for a tap on Cancel. Each yield idles until React Native's next frame. */
const TIME_SLICE_MS = 50;

/** `onProgress` is called for each new stage, and within a stage once per time slice. */
export function createTask(signal?: AbortSignal, onProgress?: (progress: Progress) => void): Task {
  let sliceStartMs = performance.now();
  let latestProgress: Progress | undefined;

  return {
    setProgress(progress) {
      if (progress.stage !== latestProgress?.stage) onProgress?.(progress);
      latestProgress = progress;
    },
    async yieldIfDue() {
      if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
        if (latestProgress) onProgress?.(latestProgress);
        // In React Native setImmediate is a microtask, so only a timer lets events through.
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = performance.now();
      }
      if (signal?.aborted) throw new TaskCancelledError('Task was cancelled');
    },
  };
}
