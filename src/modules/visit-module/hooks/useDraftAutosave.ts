import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { useRuntime } from '@/context/runtime';

import { createDraftWriter, type DraftWriter } from '../services/draft-writer';
import type { VisitEditorData } from '../services/visit-editor-service';
import type { VisitContent, VisitTarget } from '../utils/visit-content';
import type { VisitFormValues } from '../utils/visit-form-values';

export type VisitFormApi = UseFormReturn<VisitFormValues, unknown, VisitContent>;

/** Writes the draft shortly after each change, and at once when the app leaves the foreground. */
export function useDraftAutosave(
  form: VisitFormApi,
  target: VisitTarget,
  data: VisitEditorData,
): DraftWriter {
  const runtime = useRuntime();
  const [draftWriter] = useState(() =>
    createDraftWriter(
      runtime,
      target,
      form.getValues,
      data.isResumedDraft ? null : data.initialValues,
    ),
  );
  const { subscribe } = form;

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: draftWriter.scheduleWrite,
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      draftWriter.flushScheduledWrite,
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      draftWriter.flushScheduledWrite();
    };
  }, [subscribe, draftWriter]);

  return draftWriter;
}
