import { printToFileAsync } from 'expo-print';

/** Renders `html` to a PDF in the cache and returns its URI. Images must be inlined for iOS. */
export async function printToPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({ html });
  return uri;
}
