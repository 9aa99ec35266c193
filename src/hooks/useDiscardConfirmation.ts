import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';

/** Returns the function that asks whether to discard unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { showDialog } = useFeedback();
  const { title, message, discard, keepEditing } = strings.common.unsavedChanges;
  const actions = [{ value: true, label: discard, isDestructive: true }];
  return async () =>
    (await showDialog({ title, message, actions, cancelLabel: keepEditing })) === true;
}
