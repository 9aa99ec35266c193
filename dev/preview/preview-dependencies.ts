import { createPhoneDependencies, type AppDependencies } from '@/adapters/app-dependencies';

import { simulateFontScale } from './font-scale';
import { pickPreviewDocument, previewSharing, printPreviewPdf } from './preview-documents';
import { createPreviewFileStore } from './preview-file-store';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { readUrlParameter } from './url-parameters';

/** The phone's adapters, with a stand-in for each that has no browser implementation. */
export function createPreviewDependencies(diaryName: string): AppDependencies {
  const files = createPreviewFileStore(diaryName);
  const phone = createPhoneDependencies(diaryName, files);

  const fontScale = readUrlParameter('fontScale');
  if (fontScale) simulateFontScale(Number(fontScale));
  // The app draws its own focus border, and a phone draws no other.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

  return {
    ...phone,
    async openConnection() {
      if (readUrlParameter('database') === 'unreadable') throw new Error('Simulated open failure');
      await files.loadPhotos();
      return phone.openConnection();
    },
    photoPicker: {
      ...phone.photoPicker,
      takePhoto: async () =>
        readUrlParameter('camera') === 'denied' ? 'denied' : phone.photoPicker.takePhoto(),
    },
    pickDocument: pickPreviewDocument,
    printToPdf: printPreviewPdf,
    sharing: previewSharing,
    DateTimePicker: PreviewDateTimePicker,
    setNativeAppearance: () => undefined,
  };
}
