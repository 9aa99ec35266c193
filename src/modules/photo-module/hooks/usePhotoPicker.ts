import type { PickedImage } from '@/adapters/photo-picker';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { useLinks } from '@/hooks/useLinks';

const text = strings.photo;

/**
 * Returns the function that asks for a source and picks up to `maxCount` images. It explains a
 * denial or a failure itself, and then resolves to no images.
 */
export function usePhotoPicker(): (maxCount: number) => Promise<PickedImage[]> {
  const { photoPicker, files } = useRuntime();
  const { showMenu, showToast } = useFeedback();
  const { offerSystemSettings } = useLinks();

  return async (maxCount) => {
    const source = await showMenu({
      title: text.add,
      options: [
        { value: 'camera', label: text.takePhoto, icon: 'photo-camera' },
        { value: 'library', label: text.chooseFromLibrary, icon: 'photo-library' },
      ],
    });
    if (!source) return [];

    const result = await (
      source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(maxCount)
    ).catch(() => {
      showToast(text.pickerFailure);
      return [];
    });
    if (result === 'denied') {
      await offerSystemSettings(text.denied[source]);
      return [];
    }
    // The file chooser of older Android versions ignores the selection limit.
    if (result.length > maxCount) showToast(text.limit);
    await Promise.allSettled(result.slice(maxCount).map(({ uri }) => files.deleteCachedCopy(uri)));
    return result.slice(0, maxCount);
  };
}
