import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useDuplicateWarning } from '@/modules/place-module/hooks/useDuplicateWarning';
import { createPlace } from '@/modules/place-module/services/place-service';

import { createIdeaFields, saveResult } from '../services/result-service';
import type { NearbyRow } from '../utils/nearby-rows';
import type { SearchResult } from '../utils/search-replies';

export interface RowActions {
  /** Opens the saved place, or else Place Editor with the result filled in. */
  openRow(row: NearbyRow): void;
  saveAsIdea(result: SearchResult): void;
}

export function useRowActions(): RowActions {
  const navigation = useStackNavigation();
  const { showToast } = useFeedback();
  const ideaWrite = useDiaryWrite();
  const duplicateWrite = useDiaryWrite();
  const warnAboutDuplicate = useDuplicateWarning();

  const openPlace = (placeId: string): void => navigation.navigate('PlaceDetail', { placeId });
  const confirmSave = (): void => showToast(strings.explore.row.savedToast);

  async function resolveDuplicate(result: SearchResult, duplicateId: string): Promise<void> {
    const choice = await warnAboutDuplicate(result.name);
    if (choice === 'open') openPlace(duplicateId);
    if (choice === 'save') {
      await duplicateWrite.runWrite(
        (runtime) => createPlace(runtime, createIdeaFields(result)),
        confirmSave,
      );
    }
  }

  return {
    openRow({ savedPlace, result }) {
      if (savedPlace) openPlace(savedPlace.id);
      else if (result) navigation.navigate('PlaceEditor', { prefill: createIdeaFields(result) });
    },
    saveAsIdea(result) {
      void ideaWrite.runWrite(
        (runtime) => saveResult(runtime, result),
        ({ status, placeId }) => {
          if (status === 'created') confirmSave();
          else if (status === 'stored') openPlace(placeId);
          else void resolveDuplicate(result, placeId);
        },
      );
    },
  };
}
