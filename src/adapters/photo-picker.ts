import * as ImagePicker from 'expo-image-picker';

export interface PickedImage {
  uri: string;
  /** EXIF `DateTimeOriginal`, "2027:01:09 19:30:00". Re-encoding the image removes it. */
  exifDateTime: string | null;
}

/** No images means that the user cancelled. */
export type PickResult = PickedImage[] | 'denied';

export interface PhotoPicker {
  takePhoto(): Promise<PickResult>;
  /** `maxCount` must be at least 1: the system picker reads 0 as unlimited. */
  pickFromLibrary(maxCount: number): Promise<PickResult>;
  /** Returns, once, the result of a picker during which Android destroyed the activity. */
  takePendingImages(): Promise<PickedImage[]>;
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return 'denied';
    return extractImages(await ImagePicker.launchCameraAsync({ exif: true }));
  },
  // The system library picker runs outside the app and needs no permission.
  pickFromLibrary: async (maxCount) =>
    extractImages(
      await ImagePicker.launchImageLibraryAsync({
        exif: true,
        allowsMultipleSelection: maxCount > 1,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    ),
  async takePendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? extractImages(result) : [];
  },
};

function extractImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: exif?.DateTimeOriginal ?? null,
  }));
}
