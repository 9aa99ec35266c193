import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { KIND_ICONS } from '@/components/record-styles';
import { SPACE } from '@/constants/sizes';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';

import type { DishEntry } from '../repository/dish-repository';
import { describeItem, ItemSummary } from './ItemSummary';

interface DishEntryCardProps {
  entry: DishEntry;
}

export function DishEntryCard({ entry }: DishEntryCardProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatRelativeDay, formatMoney } = useFormatters();
  const { visitId, localTime, priceMinor, currency, rating, flag, notes, photoFileName } = entry;
  const summary = {
    title: formatRelativeDay(localTime),
    price: priceMinor === null ? null : formatMoney(priceMinor, currency),
    rating,
    flag,
    notes,
  };

  return (
    <Card
      action={{
        label: describeItem(summary),
        onPress: () => navigation.push('VisitDetail', { visitId }),
      }}
      style={styles.card}
    >
      <PhotoThumbnail fileName={photoFileName} fallbackIcon={KIND_ICONS[entry.kind]} size={48} />
      <ItemSummary {...summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACE.md },
});
