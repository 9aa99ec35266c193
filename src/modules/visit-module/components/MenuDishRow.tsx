import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupHeading } from '@/components/GroupHeading';
import { IconTile } from '@/components/IconTile';
import { RatingStars } from '@/components/RatingStars';
import { FLAG_STYLES, KIND_ICONS } from '@/components/record-styles';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';
import { formatAverage } from '@/utils/number';
import { joinDetails } from '@/utils/text';

import type { MenuDish } from '../repository/dish-repository';

interface MenuDishRowProps {
  dish: MenuDish;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
}

const text = strings.menu;

/** One dish of Menu Memory. The rows of a section join into one card below its heading. */
export function MenuDishRow({ dish, isSelected, onPress }: MenuDishRowProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { formatMoney } = useFormatters();
  const { name, flag, latestRating, averageRating, lastPriceMinor, lastPriceCurrency } = dish;
  const isFirst = dish.sectionPosition === 1;
  const flagLabel = strings.common.flags[flag];
  const details = joinDetails([
    text.formatOrderCount(dish.orderCount),
    lastPriceMinor !== null &&
      lastPriceCurrency !== null &&
      formatMoney(lastPriceMinor, lastPriceCurrency),
  ]);
  const ratingLabels =
    latestRating === null
      ? [strings.common.notRated]
      : [
          text.formatLatestRating(latestRating),
          text.formatAverageRating(formatAverage(averageRating)),
        ];

  return (
    <View>
      {isFirst && (
        <View style={styles.heading}>
          <GroupHeading
            {...FLAG_STYLES[flag]}
            title={flagLabel}
            detail={String(dish.sectionSize)}
          />
        </View>
      )}
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        label={[name, flagLabel, details, ...ratingLabels].join(', ')}
        onPress={onPress}
        style={[
          styles.row,
          isFirst && styles.firstRow,
          dish.sectionPosition === dish.sectionSize && styles.lastRow,
          { backgroundColor: palette.card, borderColor: palette.border },
        ]}
      >
        {isSelected === undefined ? (
          <PhotoThumbnail
            fileName={dish.photoFileName}
            fallbackIcon={KIND_ICONS[dish.kind]}
            size={48}
          />
        ) : (
          <IconTile
            icon={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            tone={isSelected ? 'link' : 'neutral'}
            size={48}
          />
        )}
        <Stack isFilling isRow={!isLargeText} gap="xs">
          <Stack isFilling={!isLargeText}>
            <AppText variant="title" numberOfLines={3}>
              {name}
            </AppText>
            <AppText variant="secondary" color="mutedText">
              {details}
            </AppText>
          </Stack>
          <Stack isRow={isLargeText} gap="xs" style={!isLargeText && styles.ratings}>
            <RatingStars rating={latestRating} />
            {averageRating !== null && (
              <AppText variant="caption" color="mutedText">
                {text.formatAverage(formatAverage(averageRating))}
              </AppText>
            )}
          </Stack>
        </Stack>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  ratings: { alignItems: 'flex-end' },
});
