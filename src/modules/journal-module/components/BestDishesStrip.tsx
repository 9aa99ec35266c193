import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { describeAverage } from '@/components/AverageRating';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { KIND_ICONS } from '@/components/record-styles';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';
import { formatAverage } from '@/utils/number';
import { joinDetails } from '@/utils/text';

import type { RankedDish } from '../repository/dish-ranking-repository';
import { SectionHeading } from './SectionHeading';

interface BestDishesStripProps {
  dishes: RankedDish[];
  onShowAll(): void;
}

const text = strings.journal.insights;

export function BestDishesStrip({ dishes, onShowAll }: BestDishesStripProps): ReactElement {
  return (
    <View>
      <SectionHeading title={text.bestDishes} style={styles.heading}>
        <Button
          isCompact
          variant="text"
          label={text.seeAll}
          accessibilityLabel={text.seeAllDishes}
          onPress={onShowAll}
        />
      </SectionHeading>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {dishes.map((dish) => (
          <BestDishCard key={`${dish.placeId}/${dish.nameKey}`} dish={dish} />
        ))}
      </ScrollView>
    </View>
  );
}

function BestDishCard({ dish }: { dish: RankedDish }): ReactElement {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const { placeId, nameKey } = dish;
  const label = joinDetails([dish.name, dish.placeName, describeAverage(dish.averageRating)]);
  return (
    <Card
      isFlush
      action={{ label, onPress: () => navigation.navigate('DishHistory', { placeId, nameKey }) }}
      style={isLargeText ? styles.wideCard : styles.card}
    >
      <PhotoThumbnail
        fileName={dish.photoFileName}
        fallbackIcon={KIND_ICONS[dish.kind]}
        style={styles.photo}
      />
      <View style={styles.rating}>
        <Badge tone="gold" icon="star" label={formatAverage(dish.averageRating)} />
      </View>
      <View style={styles.caption}>
        <AppText variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1}>
          {dish.name}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {dish.placeName}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -SPACE.xs, paddingLeft: SPACE.xs },
  strip: { marginHorizontal: -SPACE.lg },
  stripContent: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  card: { width: 152 },
  wideCard: { width: 256 },
  photo: { aspectRatio: 1.4, borderRadius: 0 },
  rating: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  caption: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
