import type { Runtime, ServiceContext } from '@/context/runtime';
import { commitAndDeletePhotos } from '@/modules/photo-module/services/file-cleanup-service';
import {
  importPhotos,
  type PhotoImportContext,
} from '@/modules/photo-module/services/photo-import-service';

import {
  deleteDraftRow,
  insertDraft,
  listDrafts,
  readDraft,
  type VisitDraft,
} from '../repository/draft-repository';
import type { VisitTarget } from '../utils/visit-content';
import { attachPhoto } from '../utils/visit-form-values';

/** Replaces the draft of `target`, and deletes the photos that only the old draft had. */
export function storeDraft(
  context: ServiceContext,
  target: VisitTarget,
  draft: VisitDraft,
): Promise<void> {
  return commitAndDeletePhotos(context, async (transaction) => {
    const oldFileNames = await deleteDraftRow(transaction, target);
    await insertDraft(transaction, target, draft, context.getNow().toISOString());
    return oldFileNames;
  });
}

export function discardDraft(context: ServiceContext, target: VisitTarget): Promise<void> {
  return commitAndDeletePhotos(context, (transaction) => deleteDraftRow(transaction, target));
}

/** Adds the images of a picker during which Android destroyed the activity to the draft that opened it. */
export async function recoverPendingPhotos(
  context: PhotoImportContext & Pick<Runtime, 'photoPicker'>,
): Promise<void> {
  const [latestEntry] = await listDrafts(context.database);
  const draft = latestEntry && (await readDraft(context.database, latestEntry.target));
  const owner = draft?.pendingPhotoOwner;
  if (!latestEntry || !owner) return;

  const images = await context.photoPicker.takePendingImages();
  if (images.length === 0) return;

  let { values } = draft;
  await importPhotos(context, images, (photo) => (values = attachPhoto(values, owner, photo)));
  await storeDraft(context, latestEntry.target, { values, pendingPhotoOwner: null });
}
