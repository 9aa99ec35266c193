import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { assertFreeSpace } from '@/utils/free-space';

import { openFileReader, type FileReader } from './file-store';

export interface PickedDocument {
  name: string;
  /** Null when the provider reports no size. */
  size: number | null;
  /**
   * Call once. On Android it copies the file, and throws `InsufficientSpaceError` if that does not
   * fit. Closing the reader deletes the copy, as does picking another document.
   */
  openReader(): Promise<FileReader>;
}

/** Resolves to null when the user cancels. */
export async function pickDocument(): Promise<PickedDocument | null> {
  // Providers disagree on MIME types. The picker's own copy can hang on a large file.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const copy = prepareCacheFile();
  // iOS has copied the file already, to an inbox that `deleteAllCachedCopies` does not reach.
  if (Platform.OS === 'ios') await new File(asset.uri).move(copy);

  return {
    name: asset.name,
    size: asset.size ?? null,
    async openReader() {
      if (Platform.OS === 'android') await copyContent(asset, copy);
      const reader = openFileReader(copy);
      return {
        ...reader,
        async close() {
          await reader.close();
          deleteIfPresent(copy);
        },
      };
    },
  };
}

/** The name is fixed, so that a copy which was never closed occupies space only until the next pick. */
function prepareCacheFile(): File {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  const file = new File(directory, 'picked-document');
  deleteIfPresent(file);
  return file;
}

async function copyContent({ uri, size }: DocumentPickerAsset, copy: File): Promise<void> {
  assertFreeSpace(size ?? 0, Paths.availableDiskSpace);
  try {
    // `File.copy` trusts the size of the descriptor, and copies nothing from a provider's pipe.
    await copyAsync({ from: uri, to: copy.uri });
  } catch (error) {
    deleteIfPresent(copy);
    throw error;
  }
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}
