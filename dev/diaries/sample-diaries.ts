import { Asset } from 'expo-asset';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { openDatabase } from '@/database/open-database';
import { writeRecords } from '@/database/record-repository';

import { createDemoDiary } from './demo-diary';
import burrata from './dishes/burrata.jpg';
import curry from './dishes/curry.jpg';
import dumplings from './dishes/dumplings.jpg';
import flatWhite from './dishes/flat-white.jpg';
import lemonTart from './dishes/lemon-tart.jpg';
import padThai from './dishes/pad-thai.jpg';
import pizza from './dishes/pizza.jpg';
import ramen from './dishes/ramen.jpg';
import sushi from './dishes/sushi.jpg';
import { createExtremeDiary, createSingleVisitDiary } from './edge-diaries';
import { generateDiary, HEAVY_PLACE_COUNT } from './generated-diary';
import { PICTURE_NAMES, type PictureName, type SampleDiary } from './sample-diary';

const SAMPLE_DIARIES: Record<string, (now: Date) => SampleDiary> = {
  demo: createDemoDiary,
  single: createSingleVisitDiary,
  extreme: createExtremeDiary,
  heavy: (now) => generateDiary(HEAVY_PLACE_COUNT, now),
  'heavy-x10': (now) => generateDiary(HEAVY_PLACE_COUNT * 10, now),
};

const PICTURE_ASSETS: Record<PictureName, number> = {
  burrata,
  curry,
  dumplings,
  'flat-white': flatWhite,
  'lemon-tart': lemonTart,
  'pad-thai': padThai,
  pizza,
  ramen,
  sushi,
};

/** If `diaryName` names a sample, makes `openConnection` fill the database when it creates it. */
export function withSampleDiary(diaryName: string, dependencies: AppDependencies): AppDependencies {
  const createDiary = SAMPLE_DIARIES[diaryName];
  if (!createDiary) return dependencies;

  return {
    ...dependencies,
    async openConnection() {
      const connection = await dependencies.openConnection();
      const { database, wasCreated } = await openDatabase(connection, 'GBP');
      if (wasCreated) {
        const diary = createDiary(dependencies.getNow());
        await writePictures(diary, dependencies);
        await database.runTransaction((transaction) => writeRecords(transaction, diary));
      }
      return connection;
    },
  };
}

async function writePictures(
  diary: SampleDiary,
  { files, computeSha256 }: AppDependencies,
): Promise<void> {
  for (const picture of PICTURE_NAMES) {
    const asset = await Asset.fromModule(PICTURE_ASSETS[picture]).downloadAsync();
    const bytes = await files.readCachedCopy(asset.localUri ?? asset.uri);
    const sha256 = await computeSha256(bytes);
    const photos = diary.photos.filter((photo) => diary.pictures.get(photo.id) === picture);
    photos.forEach((photo) => (photo.sha256 = sha256));
    await Promise.all(photos.map((photo) => files.photos.writeBytes(photo.fileName, bytes)));
  }
}
