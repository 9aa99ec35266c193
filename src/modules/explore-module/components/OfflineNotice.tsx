import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function OfflineNotice(): ReactElement {
  const { placeSearch } = useRuntime();
  const { offlineTitle, offlineMessage, offlineMapsMessage } = strings.explore.search;
  useAnnouncement(offlineTitle);
  return (
    <Notice
      icon="cloud-off"
      tone="neutral"
      title={offlineTitle}
      message={placeSearch ? offlineMessage : offlineMapsMessage}
    />
  );
}
