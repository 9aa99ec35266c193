import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

/** A4 in points. The default of expo-print is US Letter without margins. */
const PAGE_DIMENSIONS = { width: 595, height: 842 };
const MARGIN_PT = 32;

/** Android ignores the `margins` option and takes the margins from CSS. */
const ANDROID_PAGE_STYLE = `<style>@page { margin: ${MARGIN_PT}pt }</style>`;

/** Renders `html` to a PDF in the cache and returns its URI. Images must be inlined for iOS. */
export async function printToPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    ...PAGE_DIMENSIONS,
    html: Platform.OS === 'android' ? html + ANDROID_PAGE_STYLE : html,
    margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
    // The Android web view otherwise scales the text by the system font size.
    textZoom: 100,
  });
  return uri;
}
