import type { ServiceContext } from '@/context/runtime';

import type { VisitTarget } from '../utils/visit-content';
import {
  visitFormValuesSchema,
  type PhotoOwner,
  type VisitFormValues,
} from '../utils/visit-form-values';
import { discardDraft, storeDraft } from './draft-service';

export interface DraftWriter {
  writeDraft(): Promise<void>;
  scheduleWrite(): void;
  flushScheduledWrite(): void;
  /** Records what an open picker is for, and writes the draft. It never rejects. */
  setPendingPhotoOwner(owner: PhotoOwner | null): Promise<void>;
  /** Pause before saving or discarding, so that no late write recreates the draft. */
  setPaused(isPaused: boolean): void;
}

const WRITE_DELAY_MS = 400;

/** While the form still holds `pristineValues`, a write removes the draft instead. */
export function createDraftWriter(
  context: ServiceContext,
  target: VisitTarget,
  getValues: () => VisitFormValues,
  pristineValues: VisitFormValues | null,
): DraftWriter {
  const pristineJson = pristineValues && serializeValues(pristineValues);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pendingPhotoOwner: PhotoOwner | null = null;
  let isPaused = false;

  function cancelScheduledWrite(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function writeDraft(): Promise<void> {
    cancelScheduledWrite();
    const values = getValues();
    const isPristine = pendingPhotoOwner === null && serializeValues(values) === pristineJson;
    await (isPristine
      ? discardDraft(context, target)
      : storeDraft(context, target, { values, pendingPhotoOwner }));
  }

  /** A failure is not reported: the form still holds the values, and Save reports its own. */
  async function writeInBackground(): Promise<void> {
    if (!isPaused) await Promise.allSettled([writeDraft()]);
  }

  return {
    writeDraft,
    scheduleWrite() {
      timer ??= setTimeout(writeInBackground, WRITE_DELAY_MS);
    },
    flushScheduledWrite() {
      if (timer !== undefined) void writeInBackground();
    },
    setPendingPhotoOwner(owner) {
      pendingPhotoOwner = owner;
      return writeInBackground();
    },
    setPaused(shouldPause) {
      isPaused = shouldPause;
      cancelScheduledWrite();
    },
  };
}

/** Parsing puts the keys in one order. */
function serializeValues(values: VisitFormValues): string {
  return JSON.stringify(visitFormValuesSchema.parse(values));
}
