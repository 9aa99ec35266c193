import { MAX_PHOTOS_PER_VISIT } from '../../limits';
import { formatCount } from '../numbers';

export const photo = {
  title: 'Photos',
  add: 'Add photo',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  limit: `${MAX_PHOTOS_PER_VISIT} photos maximum`,
  formatUsage: (count: number) => `${count} of ${MAX_PHOTOS_PER_VISIT}`,
  formatPosition: (position: number, count: number) => `Photo ${position} of ${count}`,
  formatRemove: (position: number) => `Remove photo ${position}`,
  formatMore: (count: number) => `+${count}`,
  formatFailure: (count: number) =>
    `Couldn't add ${formatCount(count, 'photo')}. Check that your phone has free space, or try another photo.`,
  pickerFailure: "Couldn't open the camera or your photos. Try again.",
  previous: 'Previous photo',
  next: 'Next photo',
  missing: 'This photo is no longer on this phone.',
  denied: {
    camera: {
      title: 'Camera access is off',
      message:
        'Dishmark needs the camera to photograph your meal. Allow it in settings, or choose a photo from your library.',
    },
    library: {
      title: 'Photo access is off',
      message:
        'Dishmark needs access to copy the photos you choose into your diary. Allow it in settings.',
    },
  },
};
