import { useRef, useState } from 'react';

import { MAX_PHOTOS_PER_VISIT } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePhotoPicker } from '@/modules/photo-module/hooks/usePhotoPicker';
import { importPhotos } from '@/modules/photo-module/services/photo-import-service';
import { parseExifTime } from '@/modules/photo-module/utils/exif-time';
import type { PhotoFile } from '@/types/records';
import type { LocalTime } from '@/utils/dates';

import type { DraftWriter } from '../services/draft-writer';
import type { PhotoOwner } from '../utils/visit-form-values';
import type { VisitFormApi } from './useDraftAutosave';

export interface VisitPhotos {
  /** True from the tap on: a picker closes before it has delivered its images. */
  isImporting: boolean;
  waitForImport(): Promise<void>;
  /** When the last picked photo was taken, if its metadata says. */
  photoTime: LocalTime | null;
  clearPhotoTime(): void;
  addPhotos(owner: PhotoOwner): Promise<void>;
}

export function useVisitPhotos(
  { getValues, setValue }: VisitFormApi,
  draftWriter: DraftWriter,
): VisitPhotos {
  const runtime = useRuntime();
  const pickImages = usePhotoPicker();
  const { showToast } = useFeedback();
  const { isRunning, runExclusive } = useExclusiveAction();
  const importRef = useRef<Promise<void>>(undefined);
  const [photoTime, setPhotoTime] = useState<LocalTime | null>(null);

  function setPhoto({ itemId }: PhotoOwner, photo: PhotoFile): void {
    const itemIndex = getValues('items').findIndex((item) => item.id === itemId);
    if (itemId === null) setValue('photos', [...getValues('photos'), photo], { shouldDirty: true });
    else if (itemIndex >= 0) setValue(`items.${itemIndex}.photo`, photo, { shouldDirty: true });
  }

  async function pickAndImportPhotos(owner: PhotoOwner, maxCount: number): Promise<void> {
    await draftWriter.setPendingPhotoOwner(owner);
    const images = await pickImages(maxCount);
    const { failureCount } = await importPhotos(runtime, images, (photo) => setPhoto(owner, photo));
    await draftWriter.setPendingPhotoOwner(null);

    if (failureCount > 0) showToast(strings.photo.formatFailure(failureCount));
    const exifTime = images.map((image) => parseExifTime(image.exifDateTime)).find(Boolean);
    if (exifTime) setPhotoTime(exifTime);
  }

  async function addPhotos(owner: PhotoOwner): Promise<void> {
    const maxCount = owner.itemId === null ? MAX_PHOTOS_PER_VISIT - getValues('photos').length : 1;
    if (maxCount < 1) return showToast(strings.photo.limit);
    await runExclusive(() => (importRef.current = pickAndImportPhotos(owner, maxCount)));
  }

  return {
    isImporting: isRunning,
    waitForImport: async () => importRef.current,
    photoTime,
    clearPhotoTime: () => setPhotoTime(null),
    addPhotos,
  };
}
