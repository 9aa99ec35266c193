import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { FlagBadge } from '@/components/FlagBadge';
import { describeRating, RatingStars } from '@/components/RatingStars';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import type { ItemFlag } from '@/types/records';

interface ItemSummaryProps {
  title: string;
  price: string | null;
  rating: number | null;
  flag: ItemFlag;
  notes?: string | null;
}

/** The text of one logged dish or drink, for the side of its thumbnail. */
export function ItemSummary({ title, price, rating, flag, notes }: ItemSummaryProps): ReactElement {
  return (
    <Stack isFilling gap="xs">
      <Stack isRow isSpread isWrapping gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        {price !== null && <AppText isTabular>{price}</AppText>}
      </Stack>
      <Stack isRow isSpread isWrapping gap="xs">
        <RatingStars rating={rating} size={16} />
        <FlagBadge flag={flag} />
      </Stack>
      {!!notes && (
        <AppText variant="secondary" color="mutedText">
          {notes}
        </AppText>
      )}
    </Stack>
  );
}

/** Returns the summary as the label of a button that contains it. */
export function describeItem({ title, price, rating, flag, notes }: ItemSummaryProps): string {
  return [
    title,
    price,
    describeRating(rating),
    flag !== 'none' && strings.common.flags[flag],
    notes,
  ]
    .filter(Boolean)
    .join(', ');
}
