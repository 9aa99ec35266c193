import type { AppDependencies } from '@/adapters/app-dependencies';

export function createExploreStandIns({ placeSearch }: AppDependencies): Partial<AppDependencies> {
  return { placeSearch };
}
