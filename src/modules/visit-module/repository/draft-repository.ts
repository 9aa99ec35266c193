import * as z from 'zod';

import type { SqlExecutor } from '@/adapters/sql-connection';

import { listPhotoFileNames, type VisitTarget } from '../utils/visit-content';
import { visitFormValuesSchema } from '../utils/visit-form-values';

const visitDraftSchema = z.object({
  values: visitFormValuesSchema,
  /** Set while a picker is open, since Android can destroy the activity before it returns. */
  pendingPhotoOwner: z.object({ itemId: z.string().nullable() }).nullable(),
});

export type VisitDraft = z.output<typeof visitDraftSchema>;

export interface DraftListEntry {
  target: VisitTarget;
  placeName: string;
}

export async function readDraft(
  executor: SqlExecutor,
  target: VisitTarget,
): Promise<VisitDraft | null> {
  const [row] = await executor.query<{ content: string }>(
    'SELECT content FROM drafts WHERE id = ?',
    [getDraftId(target)],
  );
  return row ? visitDraftSchema.parse(JSON.parse(row.content)) : null;
}

/** Returns the most recently written draft first. */
export async function listDrafts(executor: SqlExecutor): Promise<DraftListEntry[]> {
  const rows = await executor.query<{ placeId: string; visitId: string | null; placeName: string }>(
    `SELECT placeId, visitId, name AS placeName FROM drafts CROSS JOIN places ON places.id = placeId
     ORDER BY drafts.updatedAt DESC`,
  );
  return rows.map(({ placeId, visitId, placeName }) => ({
    target: { placeId, visitId: visitId ?? undefined },
    placeName,
  }));
}

export function insertDraft(
  executor: SqlExecutor,
  target: VisitTarget,
  draft: VisitDraft,
  updatedAt: string,
): Promise<void> {
  return executor.run(
    'INSERT INTO drafts (id, placeId, visitId, content, photoFileNames, updatedAt) VALUES (?, ?, ?, ?, ?, ?)',
    [
      getDraftId(target),
      target.placeId,
      target.visitId ?? null,
      JSON.stringify(draft),
      JSON.stringify(listPhotoFileNames(draft.values)),
      updatedAt,
    ],
  );
}

/** Deletes the draft of `target`, if there is one, and returns the files that it referred to. */
export async function deleteDraftRow(
  executor: SqlExecutor,
  target: VisitTarget,
): Promise<string[]> {
  const parameters = [getDraftId(target)];
  const rows = await executor.query<{ fileName: string }>(
    'SELECT value AS fileName FROM drafts, json_each(photoFileNames) WHERE drafts.id = ?',
    parameters,
  );
  await executor.run('DELETE FROM drafts WHERE id = ?', parameters);
  return rows.map((row) => row.fileName);
}

function getDraftId({ placeId, visitId }: VisitTarget): string {
  return visitId === undefined ? `place/${placeId}` : `visit/${visitId}`;
}
