import { Platform } from 'react-native';

import { createPhoneDependencies, type AppDependencies } from '@/adapters/app-dependencies';
import { createFileStore } from '@/adapters/file-store';

import { withSampleDiary } from './diaries/sample-diaries';
import { createExploreStandIns } from './explore-stand-ins';
import { createPreviewDependencies } from './preview/preview-dependencies';
import { readUrlParameter } from './preview/url-parameters';

const isPreview = Platform.OS === 'web';

/** Each diary name has its own database and photo directory. Only sample names are seeded. */
export function createDevDependencies(): AppDependencies {
  const diaryName =
    (isPreview && readUrlParameter('diary')) || process.env.EXPO_PUBLIC_DIARY || 'diary';
  const dependencies = isPreview
    ? createPreviewDependencies(diaryName)
    : createPhoneDependencies(diaryName, createFileStore(diaryName));
  return withSampleDiary(diaryName, { ...dependencies, ...createExploreStandIns(dependencies) });
}
