import type { ServiceContext } from '@/context/runtime';
import { createPlace, findDuplicatePlace } from '@/modules/place-module/services/place-service';

/**
 * Returns the id of the place called `name`, ignoring case and accents, and creates it if there is
 * none. A new place is an idea until its first visit is saved.
 */
export async function findOrCreatePlace(context: ServiceContext, name: string): Promise<string> {
  const storedPlace = await findDuplicatePlace(context, { name });
  return storedPlace?.id ?? createPlace(context, { name, status: 'idea' });
}
