import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { describeRating, RatingStars } from '@/components/RatingStars';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { RATING_CATEGORIES, type Visit } from '@/types/records';

interface VisitRatingsCardProps {
  visit: Visit;
}

export function VisitRatingsCard({ visit }: VisitRatingsCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {RATING_CATEGORIES.map((category) => {
        const label = strings.common.ratingCategories[category];
        return (
          <Stack
            key={category}
            isRow
            isSpread
            accessible
            aria-label={strings.common.formatLabelledValue(label, describeRating(visit[category]))}
            style={isLargeText ? styles.fullWidth : styles.halfWidth}
          >
            <AppText variant="secondary" color="mutedText">
              {label}
            </AppText>
            <RatingStars rating={visit[category]} size={isLargeText ? 20 : 14} />
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.sm },
  halfWidth: { flexBasis: 150, flexGrow: 1 },
  fullWidth: { width: '100%' },
});
