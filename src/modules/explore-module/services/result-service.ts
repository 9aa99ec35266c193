import type { ServiceContext } from '@/context/runtime';
import { findPlaceIdByExternalId } from '@/modules/place-module/repository/place-repository';
import {
  createPlace,
  findDuplicatePlace,
  type NewPlaceFields,
} from '@/modules/place-module/services/place-service';

import type { SearchResult } from '../utils/search-replies';

interface SaveOutcome {
  /** `stored` and `duplicate` write nothing, and `placeId` is then the existing place. */
  status: 'created' | 'stored' | 'duplicate';
  placeId: string;
}

export function createIdeaFields({ category, ...fields }: SearchResult): NewPlaceFields {
  return { ...fields, cuisine: category, status: 'idea' };
}

/** Saves `result` as an idea unless its `externalId` is stored or it looks like a stored place. */
export async function saveResult(
  context: ServiceContext,
  result: SearchResult,
): Promise<SaveOutcome> {
  const storedId = await findPlaceIdByExternalId(context.database, result.externalId);
  if (storedId) return { status: 'stored', placeId: storedId };

  const duplicate = await findDuplicatePlace(context, result);
  if (duplicate) return { status: 'duplicate', placeId: duplicate.id };

  const placeId = await createPlace(context, createIdeaFields(result));
  return { status: 'created', placeId };
}
