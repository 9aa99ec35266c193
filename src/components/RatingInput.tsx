import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/adapters/haptics';
import { MAX_RATING } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import { useIsNarrow } from '@/hooks/useLayoutMetrics';

import { AppText } from './AppText';
import { describeRating, STAR_VALUES, StarIcon } from './RatingStars';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface RatingInputProps {
  label: string;
  rating: number | null;
  onChange(rating: number | null): void;
}

/** A second tap on the selected star clears the rating. A screen reader adjusts it by swiping. */
export function RatingInput({ label, rating, onChange }: RatingInputProps): ReactElement {
  const isNarrow = useIsNarrow();
  const starCount = rating ?? 0;

  function setStarCount(count: number): void {
    playSelectionHaptic();
    onChange(count < 1 ? null : Math.min(count, MAX_RATING));
  }

  return (
    <Stack
      isRow={!isNarrow}
      isSpread
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={describeRating(rating)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        setStarCount(starCount + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <AppText>{label}</AppText>
      <Stack isRow isSpread>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            label={strings.common.formatStarOption(label, value)}
            onPress={() => setStarCount(value === rating ? 0 : value)}
            style={styles.star}
          >
            <StarIcon isFilled={value <= starCount} size={32} />
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
