import { toLocalTime, type LocalTime } from '@/utils/dates';

import { moveVisitTime } from '../utils/visit-form-values';
import { useVisitField } from './useVisitField';

interface VisitTimeField {
  localTime: LocalTime;
  error: string | undefined;
  setLocalTime(localTime: LocalTime): void;
}

/** Presents the form's instant and UTC offset as the wall-clock time of the meal. */
export function useVisitTime(): VisitTimeField {
  const [visitedAt, setVisitedAt, error] = useVisitField('visitedAt');
  const [utcOffsetMinutes, setUtcOffsetMinutes] = useVisitField('utcOffsetMinutes');
  return {
    localTime: toLocalTime(visitedAt, utcOffsetMinutes),
    error,
    setLocalTime(localTime) {
      const movedTime = moveVisitTime({ visitedAt, utcOffsetMinutes }, localTime);
      setUtcOffsetMinutes(movedTime.utcOffsetMinutes);
      setVisitedAt(movedTime.visitedAt);
    },
  };
}
