import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { AverageRating, describeAverage } from '@/components/AverageRating';
import { Card } from '@/components/Card';
import { FlagBadge } from '@/components/FlagBadge';
import { KIND_ICONS } from '@/components/record-styles';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { joinDetails } from '@/utils/text';

import type { RankedDish } from '../repository/dish-ranking-repository';
import { ThumbnailRow } from './ThumbnailRow';

interface DishRankingCardProps {
  dish: RankedDish;
}

export function DishRankingCard({ dish }: DishRankingCardProps): ReactElement {
  const navigation = useStackNavigation();
  const { placeId, nameKey } = dish;
  const orderCount = strings.menu.formatOrderCount(dish.orderCount);
  const label = joinDetails([
    dish.name,
    dish.placeName,
    describeAverage(dish.averageRating),
    dish.flag !== 'none' && strings.common.flags[dish.flag],
    orderCount,
  ]);
  return (
    <Card
      isFlush
      action={{ label, onPress: () => navigation.navigate('DishHistory', { placeId, nameKey }) }}
    >
      <ThumbnailRow
        fileName={dish.photoFileName}
        fallbackIcon={KIND_ICONS[dish.kind]}
        thumbnailSize={68}
        title={dish.name}
        subtitle={dish.placeName}
        trailing={<AverageRating average={dish.averageRating} />}
      >
        <Stack isRow isWrapping gap="sm">
          <FlagBadge flag={dish.flag} />
          <AppText variant="caption" color="mutedText">
            {orderCount}
          </AppText>
        </Stack>
      </ThumbnailRow>
    </Card>
  );
}
