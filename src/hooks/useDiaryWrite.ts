import { useQueryClient } from '@tanstack/react-query';

import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime, type Runtime } from '@/context/runtime';

import { DIARY_QUERY_KEY } from './useDiaryQuery';
import { useExclusiveAction } from './useExclusiveAction';

interface DiaryWrite {
  isWriting: boolean;
  /**
   * Runs `write`, calls `onSuccess` and refreshes every read; a failure calls `onFailure`,
   * which shows a toast by default. A sheet or dialog needs its own, as it covers the toast.
   * A call during another write is ignored, so a double tap writes once.
   */
  runWrite<Result>(
    write: (runtime: Runtime) => Promise<Result>,
    onSuccess?: (result: Result) => void,
    onFailure?: (message: string) => void,
  ): Promise<void>;
}

/** Returns the function that reloads the reads on screen and drops all other cached reads. */
export function useRefreshDiary(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    queryClient.removeQueries({ queryKey: [DIARY_QUERY_KEY], type: 'inactive' });
    return queryClient.invalidateQueries({ queryKey: [DIARY_QUERY_KEY] });
  };
}

export function useDiaryWrite(): DiaryWrite {
  const runtime = useRuntime();
  const refreshDiary = useRefreshDiary();
  const { showToast } = useFeedback();
  const { isRunning, runExclusive } = useExclusiveAction();

  return {
    isWriting: isRunning,
    runWrite: (write, onSuccess, onFailure = showToast) =>
      runExclusive(async () => {
        const [outcome] = await Promise.allSettled([write(runtime)]);
        if (outcome.status === 'fulfilled') onSuccess?.(outcome.value);
        else onFailure(strings.common.errors.write);
        await refreshDiary();
      }),
  };
}
