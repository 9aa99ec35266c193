import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';

import { discardDraft } from '../services/draft-service';
import type { VisitTarget } from '../utils/visit-content';

/** Returns the function that asks, then discards the draft of `target`. */
export function useDiscardDraft(target: VisitTarget): () => Promise<void> {
  const { showDialog } = useFeedback();
  const { runWrite } = useDiaryWrite();

  return async () => {
    const isConfirmed = await showDialog({
      title: strings.visit.draft.discardTitle,
      message: strings.visit.draft.discardMessage,
      actions: [{ value: true, label: strings.common.unsavedChanges.discard, isDestructive: true }],
    });
    if (isConfirmed) await runWrite((runtime) => discardDraft(runtime, target));
  };
}
