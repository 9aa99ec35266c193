import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import { playSuccessHaptic } from '@/adapters/haptics';

import type { Runtime } from '@/context/runtime';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { PlaceFields } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { createPlace, findDuplicatePlace, updatePlace } from '../services/place-service';
import { placeFormSchema, toPlaceFormValues, type PlaceFormValues } from '../utils/place-form';
import { useDuplicateWarning } from './useDuplicateWarning';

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
  const warnAboutDuplicate = useDuplicateWarning();
  const { runWrite, isWriting } = useDiaryWrite();
  const form = useForm({
    defaultValues: toPlaceFormValues(initialFields),
    resolver: zodResolver(placeFormSchema),
  });
  const { isDirty } = useFormState({ control: form.control });

  const leaveEditor = useLeaveGuard(isDirty, useDiscardConfirmation());

  /** Resolves to the id of the place to open, or to null to stay in the editor. */
  async function savePlace(runtime: Runtime, fields: PlaceFields): Promise<string | null> {
    const hasNewIdentity =
      placeId === undefined ||
      IDENTITY_FIELDS.some((field) => fields[field] !== initialFields[field]);
    const duplicate = hasNewIdentity ? await findDuplicatePlace(runtime, fields, placeId) : null;
    if (duplicate) {
      const choice = await warnAboutDuplicate(
        joinDetails([duplicate.name, duplicate.area ?? duplicate.address]),
      );
      if (choice !== 'save') return choice && duplicate.id;
    }

    // Only one place can have an external id.
    const ownFields =
      fields.externalId === duplicate?.externalId ? { ...fields, externalId: null } : fields;
    if (placeId !== undefined) await updatePlace(runtime, placeId, ownFields);
    const savedId = placeId ?? (await createPlace(runtime, ownFields));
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
