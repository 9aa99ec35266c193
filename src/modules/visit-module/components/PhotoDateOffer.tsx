import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';
import { getLocalDate, type LocalTime } from '@/utils/dates';

import { useVisitTime } from '../hooks/useVisitTime';

interface PhotoDateOfferProps {
  photoTime: LocalTime;
  onClose(): void;
}

const text = strings.visit.photoDate;

/** Offers the time of a photo that was taken on another day than the visit's. */
export function PhotoDateOffer({ photoTime, onClose }: PhotoDateOfferProps): ReactElement | null {
  const { formatLongDay } = useFormatters();
  const { localTime, setLocalTime } = useVisitTime();
  if (getLocalDate(photoTime) === getLocalDate(localTime)) return null;

  return (
    <Notice icon="event" title={text.formatTitle(formatLongDay(photoTime))}>
      <Chip
        label={text.accept}
        onPress={() => {
          setLocalTime(photoTime);
          onClose();
        }}
      />
      <Chip label={text.decline} onPress={onClose} />
    </Notice>
  );
}
