import type { ReactElement } from 'react';

import { formatAverage } from '@/utils/number';

import { AppText } from './AppText';
import { describeRating, StarIcon } from './RatingStars';
import { Stack } from './Stack';

interface AverageRatingProps {
  average: number | null;
}

/** One star and the average to one decimal place, or a dash. */
export function AverageRating({ average }: AverageRatingProps): ReactElement {
  return (
    <Stack isRow gap="xs" accessible role="img" aria-label={describeAverage(average)}>
      {average !== null && <StarIcon isFilled size={16} />}
      <AppText variant="bodyStrong" color={average === null ? 'mutedText' : 'text'}>
        {formatAverage(average)}
      </AppText>
    </Stack>
  );
}

export function describeAverage(average: number | null): string {
  return describeRating(average === null ? null : formatAverage(average));
}
