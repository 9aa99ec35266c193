import { fromByteArray as encodeBase64 } from 'base64-js';

import type { FileDirectory } from '@/adapters/file-store';
import { strings } from '@/constants/translations/en';
import type { Runtime, ServiceContext } from '@/context/runtime';
import { toLocalTime } from '@/utils/dates';

import { readRankedPlaces } from '../repository/insights-repository';
import { shareBytes } from './file-share-service';
import { readYearInsights } from './insights-service';
import { renderYearReport } from './year-report-template';

/** Prints the report of `year` to a PDF and hands it to the share sheet. */
export async function shareYearReport(runtime: Runtime, year: number): Promise<void> {
  const { files, locale, printToPdf } = runtime;
  const uri = await printToPdf(await createYearReportHtml(runtime, year, locale.languageTag));
  try {
    const fileName = strings.journal.insights.report.formatFileName(year);
    await shareBytes(runtime, await files.readCachedCopy(uri), fileName, 'application/pdf');
  } finally {
    await files.deleteCachedCopy(uri);
  }
}

/** The document is self-contained: expo-print on iOS cannot load a local image. */
async function createYearReportHtml(
  context: ServiceContext,
  year: number,
  locale: string,
): Promise<string> {
  const insights = await readYearInsights(context, year);
  const bestPlaces = await readRankedPlaces(context.database, year, 'bestRated');
  const dishPhotoUris: (string | null)[] = [];
  for (const { photoFileName } of insights.bestDishes) {
    dishPhotoUris.push(photoFileName && (await readDataUri(context.files.photos, photoFileName)));
  }
  return renderYearReport({
    insights,
    bestPlaces: bestPlaces.filter((place) => place.rating !== null),
    dishPhotoUris,
    locale,
    createdAt: toLocalTime(context.getNow()),
  });
}

/** Resolves to null for a missing file. */
async function readDataUri(photos: FileDirectory, fileName: string): Promise<string | null> {
  if (!(await photos.readFileInfo(fileName))) return null;
  return `data:image/jpeg;base64,${encodeBase64(await photos.readBytes(fileName))}`;
}
