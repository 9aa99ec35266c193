import type { SqlExecutor } from '@/adapters/sql-connection';
import type { ServiceContext } from '@/context/runtime';
import { writeRecords } from '@/database/record-repository';
import { refreshSummaries } from '@/database/summary-repository';
import { commitAndDeletePhotos } from '@/modules/photo-module/services/file-cleanup-service';
import {
  itemSchema,
  photoSchema,
  visitSchema,
  type DiaryRecords,
  type Visit,
} from '@/types/records';

import { deleteDraftRow } from '../repository/draft-repository';
import { deleteVisitRow, markPlaceVisited, readVisit } from '../repository/visit-repository';
import { listPhotoFileNames, type VisitContent, type VisitTarget } from '../utils/visit-content';

/** Creates or replaces the visit of `target`, removes its draft, and returns the visit's id. */
export async function saveVisit(
  context: ServiceContext,
  target: VisitTarget,
  content: VisitContent,
): Promise<string> {
  const { placeId, visitId = context.createId() } = target;
  const now = context.getNow().toISOString();

  await commitAndDeletePhotos(context, async (transaction) => {
    const { createdAt, fileNames } = await removeVisitAndDraft(transaction, target);
    const visit = visitSchema.parse({
      ...content,
      id: visitId,
      placeId,
      createdAt: createdAt ?? now,
      updatedAt: now,
    });
    await writeRecords(transaction, createVisitRecords(visit, content));
    if (createdAt === null) await markPlaceVisited(transaction, placeId, now);
    return fileNames;
  });
  return visitId;
}

/** The place stays visited, even when this was its only visit. */
export function deleteVisit(context: ServiceContext, target: Required<VisitTarget>): Promise<void> {
  return commitAndDeletePhotos(context, async (transaction) => {
    const { fileNames } = await removeVisitAndDraft(transaction, target);
    await refreshSummaries(transaction, [target.placeId]);
    return fileNames;
  });
}

/** Returns the files of the removed rows, and `createdAt` if `target` was a stored visit. */
async function removeVisitAndDraft(
  transaction: SqlExecutor,
  target: VisitTarget,
): Promise<{ createdAt: string | null; fileNames: string[] }> {
  const draftFileNames = await deleteDraftRow(transaction, target);
  const visit = target.visitId === undefined ? null : await readVisit(transaction, target.visitId);
  if (!visit) return { createdAt: null, fileNames: draftFileNames };

  await deleteVisitRow(transaction, visit.id);
  return {
    createdAt: visit.createdAt,
    fileNames: [...draftFileNames, ...listPhotoFileNames(visit)],
  };
}

function createVisitRecords(visit: Visit, { items, photos }: VisitContent): Partial<DiaryRecords> {
  const visitPhotos = photos.map((photo, sortIndex) => ({
    ...photo,
    ownerType: 'visit',
    ownerId: visit.id,
    sortIndex,
  }));
  const itemPhotos = items.flatMap(({ id, photo }, sortIndex) =>
    photo ? { ...photo, ownerType: 'item', ownerId: id, sortIndex } : [],
  );
  return {
    visits: [visit],
    items: items.map((item, sortIndex) =>
      itemSchema.parse({ ...item, visitId: visit.id, placeId: visit.placeId, sortIndex }),
    ),
    photos: [...visitPhotos, ...itemPhotos].map((photo) => photoSchema.parse(photo)),
  };
}
