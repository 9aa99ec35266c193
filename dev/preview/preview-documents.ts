import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from '@/adapters/document-picker';
import type { Sharing } from '@/adapters/sharing';

import { createMemoryReader } from '../memory-directory';

export async function pickPreviewDocument(): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    openReader: async () => createMemoryReader(new Uint8Array(await file.arrayBuffer())),
  };
}

/** A download takes the place of the share sheet. */
export const previewSharing: Sharing = {
  shareFile: async ({ uri, fileName }) => downloadFile(uri, fileName),
  shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), 'shared.txt'),
  saveToDirectory: null,
};

/** A page cannot write a PDF, so the "PDF" of the preview holds the HTML source. */
export async function printPreviewPdf(html: string): Promise<string> {
  return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
}

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
