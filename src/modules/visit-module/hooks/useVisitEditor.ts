import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { playSuccessHaptic } from '@/adapters/haptics';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { discardDraft } from '../services/draft-service';
import type { VisitEditorData } from '../services/visit-editor-service';
import { saveVisit } from '../services/visit-service';
import type { VisitContent, VisitTarget } from '../utils/visit-content';
import { createVisitFormSchema } from '../utils/visit-form-schema';
import type { VisitFormValues } from '../utils/visit-form-values';
import { useDraftAutosave, type VisitFormApi } from './useDraftAutosave';
import { useVisitPhotos, type VisitPhotos } from './useVisitPhotos';

interface VisitEditor {
  form: VisitFormApi;
  photos: VisitPhotos;
  isSaving: boolean;
  submitVisit(): Promise<void>;
}

const text = strings.visit;

/** Owns the form, its draft, and the three ways out: save, finish later and discard. */
export function useVisitEditor(target: VisitTarget, data: VisitEditorData): VisitEditor {
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { showDialog, showToast } = useFeedback();
  const { runWrite, isWriting } = useDiaryWrite();

  const form = useForm<VisitFormValues, unknown, VisitContent>({
    defaultValues: data.initialValues,
    resolver(values, context, options) {
      const schema = createVisitFormSchema(values, runtime.locale.languageTag, runtime.getNow());
      return zodResolver(schema)(values, context, options);
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const draftWriter = useDraftAutosave(form, target, data);
  const photos = useVisitPhotos(form, draftWriter);

  /** Runs the last write of the editor, then `onSuccess`. Autosave resumes only if it fails. */
  function runFinalWrite(write: () => Promise<unknown>, onSuccess: () => void): Promise<void> {
    return runWrite(() => {
      draftWriter.setPaused(true);
      return write().catch((error: unknown) => {
        draftWriter.setPaused(false);
        throw error;
      });
    }, onSuccess);
  }

  const leaveEditor = useLeaveGuard(
    isDirty || data.isResumedDraft || photos.isImporting,
    async () => {
      const choice = await showDialog({
        title: text.draft.leaveTitle,
        message: text.draft.leaveMessage,
        actions: [
          { value: 'keep', label: text.draft.finishLater },
          { value: 'discard', label: strings.common.unsavedChanges.discard, isDestructive: true },
        ],
        cancelLabel: strings.common.unsavedChanges.keepEditing,
      });
      if (choice === null) return false;
      if (choice === 'keep') await photos.waitForImport();

      const write =
        choice === 'keep' ? draftWriter.writeDraft : () => discardDraft(runtime, target);
      let isWritten = false;
      await runFinalWrite(write, () => (isWritten = true));
      // The editor stays open if the draft could not be written, and closes even if its deletion failed.
      return isWritten || choice === 'discard';
    },
  );

  function saveContent(content: VisitContent): Promise<void> {
    return runFinalWrite(
      () => saveVisit(runtime, target, content),
      () => {
        playSuccessHaptic();
        showToast(text.saved);
        leaveEditor(() =>
          navigation.popTo('PlaceDetail', { placeId: target.placeId, tab: 'visits' }),
        );
      },
    );
  }

  return {
    form,
    photos,
    isSaving: isWriting,
    submitVisit: () => form.handleSubmit(saveContent, () => showToast(text.fixErrors))(),
  };
}
