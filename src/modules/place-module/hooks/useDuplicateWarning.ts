import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';

const text = strings.place.editor.duplicate;

/** Returns the function that asks whether to open the place in `description` or to save anyway. */
export function useDuplicateWarning(): (description: string) => Promise<'open' | 'save' | null> {
  const { showDialog } = useFeedback();
  return (description) =>
    showDialog({
      title: text.title,
      message: text.formatMessage(description),
      actions: [
        { value: 'open', label: text.open },
        { value: 'save', label: text.saveAnyway },
      ],
    });
}
