import { Platform } from 'react-native';

import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { createDirectionsUrl, type Destination } from '@/utils/urls';

interface LinkActions {
  openUrl(url: string): void;
  openDirections(destination: Destination): void;
  openSystemSettings(): void;
  /** Explains a denied permission in a dialog that links to the system settings. */
  offerSystemSettings(explanation: { title: string; message: string }): Promise<void>;
}

/** Hands links to the system, and shows a toast when no app handles one. */
export function useLinks(): LinkActions {
  const { links } = useRuntime();
  const { showDialog, showToast } = useFeedback();

  const reportFailure = (): void => showToast(strings.common.errors.link);
  const openUrl = (url: string): void => void links.openUrl(url).catch(reportFailure);
  const openSystemSettings = (): void => void links.openSystemSettings().catch(reportFailure);

  return {
    openUrl,
    openSystemSettings,
    openDirections: (destination) => openUrl(createDirectionsUrl(destination, Platform.OS)),
    async offerSystemSettings(explanation) {
      const isAccepted = await showDialog({
        ...explanation,
        actions: [{ value: true, label: strings.common.openSettings }],
        cancelLabel: strings.common.notNow,
      });
      if (isAccepted) openSystemSettings();
    },
  };
}
