import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { strings } from '@/constants/translations/en';
import { joinDetails } from '@/utils/text';

import type { RecordCounts } from '../utils/backup-format';

interface CountsNoticeProps {
  counts: RecordCounts;
  detail?: string;
}

/** What a finished backup or restore holds. */
export function CountsNotice({ counts, detail }: CountsNoticeProps): ReactElement {
  const { formatPlaceCount, formatVisitCount, formatPhotoCount } = strings.common;
  return (
    <Notice
      icon="check-circle"
      tone="positive"
      title={joinDetails([formatPlaceCount(counts.places), formatVisitCount(counts.visits)])}
      message={joinDetails([formatPhotoCount(counts.photos), detail])}
    />
  );
}
