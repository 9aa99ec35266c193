import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Resolves the same way for save and cancel, so the caller must not claim that it saved. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /**
   * Copies `file` to a directory that the user picks, and resolves to false on cancel.
   * Only Android has it: its share sheet can lack a way to save a file.
   */
  saveToDirectory: ((file: SharedFile) => Promise<boolean>) | null;
}

export const sharing: Sharing = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
  async shareText(text) {
    await Share.share({ message: text });
  },
  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
};

async function saveToDirectory({ uri }: SharedFile): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (!directory) return false;
  // It rejects, and overwrites nothing, if the directory has a file of that name.
  await new File(uri).copy(directory);
  return true;
}
