import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { openFileReader, type FileReader } from './file-store';

export interface PickedDocument {
  name: string;
  /** Null when the provider reports no size. */
  size: number | null;
  /** Call once. It can take as long as a copy of the file; closing the reader deletes that copy. */
  openReader(): Promise<FileReader>;
}

/** Resolves to null when the user cancels. */
export async function pickDocument(): Promise<PickedDocument | null> {
  // Providers disagree on MIME types. The picker's own copy can hang on a large file.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  return {
    name: asset.name,
    size: asset.size ?? null,
    async openReader() {
      // iOS has made a private copy already.
      const copy = Platform.OS === 'android' ? await copyToCache(asset.uri) : new File(asset.uri);
      const reader = openFileReader(copy);
      return {
        ...reader,
        async close() {
          await reader.close();
          if (copy.exists) copy.delete();
        },
      };
    },
  };
}

async function copyToCache(contentUri: string): Promise<File> {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  const copy = new File(directory, 'picked-document');
  await new File(contentUri).copy(copy, { overwrite: true });
  return copy;
}
