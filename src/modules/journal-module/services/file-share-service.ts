import type { Runtime } from '@/context/runtime';

/** Writes `bytes` to the temporary directory and hands the file to the share sheet. */
export async function shareBytes(
  { files, sharing }: Pick<Runtime, 'files' | 'sharing'>,
  bytes: Uint8Array,
  fileName: string,
  mimeType: string,
): Promise<void> {
  await files.temporary.writeBytes(fileName, bytes);
  await sharing.shareFile({ uri: files.temporary.getUri(fileName), fileName, mimeType });
}
