import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import { playSuccessHaptic } from '@/adapters/haptics';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import type { Runtime } from '@/context/runtime';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Place, PlaceFields } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { createPlace, findDuplicatePlace, updatePlace } from '../services/place-service';
import { placeFormSchema, toPlaceFormValues, type PlaceFormValues } from '../utils/place-form';

interface PlaceEditor {
  form: UseFormReturn<PlaceFormValues, unknown, PlaceFields>;
  isSaving: boolean;
  submitPlace(): Promise<void>;
}

const IDENTITY_FIELDS = ['name', 'lat', 'lng', 'externalId'] as const;

/** Edits the place with `placeId`, or a new one when that is undefined. */
export function usePlaceEditor(
  placeId: string | undefined,
  initialFields: Partial<PlaceFields>,
): PlaceEditor {
  const navigation = useStackNavigation();
  const { showDialog } = useFeedback();
  const { runWrite, isWriting } = useDiaryWrite();
  const form = useForm({
    defaultValues: toPlaceFormValues(initialFields),
    resolver: zodResolver(placeFormSchema),
  });
  const { isDirty } = useFormState({ control: form.control });

  const leaveEditor = useLeaveGuard(isDirty, async () => {
    const { title, message, discard, keepEditing } = strings.common.unsavedChanges;
    const actions = [{ value: true, label: discard, isDestructive: true }];
    return (await showDialog({ title, message, actions, cancelLabel: keepEditing })) === true;
  });

  function askAboutDuplicate({ name, area, address }: Place): Promise<'open' | 'save' | null> {
    const text = strings.place.editor.duplicate;
    return showDialog({
      title: text.title,
      message: text.formatMessage(joinDetails([name, area ?? address])),
      actions: [
        { value: 'open', label: text.open },
        { value: 'save', label: text.saveAnyway },
      ],
    });
  }

  /** Resolves to the id of the place to open, or to null to stay in the editor. */
  async function savePlace(runtime: Runtime, fields: PlaceFields): Promise<string | null> {
    const hasNewIdentity =
      placeId === undefined ||
      IDENTITY_FIELDS.some((field) => fields[field] !== initialFields[field]);
    const duplicate = hasNewIdentity ? await findDuplicatePlace(runtime, fields, placeId) : null;
    if (duplicate) {
      const choice = await askAboutDuplicate(duplicate);
      if (choice !== 'save') return choice && duplicate.id;
    }

    // Only one place can have an external id.
    const ownFields =
      fields.externalId === duplicate?.externalId ? { ...fields, externalId: null } : fields;
    const savedId =
      placeId === undefined
        ? (await createPlace(runtime, ownFields)).placeId
        : await updatePlace(runtime, placeId, ownFields).then(() => placeId);
    playSuccessHaptic();
    return savedId;
  }

  function submitFields(fields: PlaceFields): Promise<void> {
    return runWrite(
      (runtime) => savePlace(runtime, fields),
      (openedId) =>
        openedId &&
        leaveEditor(() => navigation.popTo('PlaceDetail', { placeId: openedId }, { merge: true })),
    );
  }

  return { form, isSaving: isWriting, submitPlace: () => form.handleSubmit(submitFields)() };
}
