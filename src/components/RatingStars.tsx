import type { ReactElement } from 'react';

import { MAX_RATING } from '@/constants/limits';
import { strings } from '@/constants/translations/en';

import { Icon } from './Icon';
import { Stack } from './Stack';

interface RatingStarsProps {
  rating: number | null;
  size?: number;
}

export const STAR_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function RatingStars({ rating, size = 14 }: RatingStarsProps): ReactElement {
  return (
    <Stack isRow accessible role="img" aria-label={describeRating(rating)}>
      {STAR_VALUES.map((value) => (
        <StarIcon key={value} isFilled={value <= (rating ?? 0)} size={size} />
      ))}
    </Stack>
  );
}

export function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-border'}
      size={size}
      color={isFilled ? 'star' : 'inactiveIcon'}
    />
  );
}

export function describeRating(rating: number | string | null): string {
  return rating === null ? strings.common.notRated : strings.common.formatRating(rating);
}
