import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { AverageRating, describeAverage } from '@/components/AverageRating';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';

import { calculateTotalMinor } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import type { VisitListEntry } from '../repository/visit-list-repository';

interface VisitCardProps {
  visit: VisitListEntry;
}

export function VisitCard({ visit }: VisitCardProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatRelativeDay, formatClockTime, formatMoney } = useFormatters();
  const totalMinor = calculateTotalMinor(visit.billMinor, visit.tipMinor);
  const day = formatRelativeDay(visit.localTime);
  const details = joinDetails([
    formatClockTime(visit.localTime),
    visit.partySize !== null && strings.visit.formatPeople(visit.partySize),
    totalMinor !== null && formatMoney(totalMinor, visit.currency),
  ]);

  return (
    <Card
      action={{
        label: [day, details, describeAverage(visit.rating), visit.itemNames]
          .filter(Boolean)
          .join(', '),
        onPress: () => navigation.navigate('VisitDetail', { visitId: visit.id }),
      }}
      style={styles.card}
    >
      <PhotoThumbnail fileName={visit.coverFileName} fallbackIcon="restaurant" size={64} />
      <Stack isFilling>
        <Stack isRow isSpread gap="sm">
          <AppText variant="title">{day}</AppText>
          <AverageRating average={visit.rating} />
        </Stack>
        {visit.itemNames !== null && (
          <AppText variant="secondary" numberOfLines={2}>
            {visit.itemNames}
          </AppText>
        )}
        <AppText variant="secondary" color="mutedText">
          {details}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: SPACE.md, padding: SPACE.md },
});
