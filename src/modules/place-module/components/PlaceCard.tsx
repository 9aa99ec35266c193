import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { AverageRating, describeAverage } from '@/components/AverageRating';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { STATUS_TONES } from '@/components/record-styles';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';
import { getCuisineIcon } from '@/utils/cuisine-icon';
import { toLocalTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import type { PlaceListEntry } from '../services/place-list-service';

interface PlaceCardProps {
  place: PlaceListEntry;
}

const text = strings.place;

export function PlaceCard({ place }: PlaceCardProps): ReactElement {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const { formatRelativeDay, formatShortDay } = useFormatters();
  const { name, status, overallRating, lastVisitLocalTime, match } = place;
  const details = joinDetails([place.cuisine, place.area ?? place.address]);
  const statusLabel = strings.common.statuses[status];
  const day = lastVisitLocalTime
    ? formatRelativeDay(lastVisitLocalTime)
    : text.formatSavedOn(formatShortDay(toLocalTime(place.createdAt)));
  const matchReason = match && text.formatMatch(text.matchFields[match.field], match.excerpt);
  const rating = <AverageRating average={overallRating} />;

  return (
    <Card
      action={{
        label: [name, details, describeAverage(overallRating), statusLabel, day, matchReason]
          .filter(Boolean)
          .join(', '),
        onPress: () => navigation.navigate('PlaceDetail', { placeId: place.id }),
      }}
      style={styles.card}
    >
      <PhotoThumbnail
        fileName={place.coverFileName}
        fallbackIcon={getCuisineIcon(place.cuisine)}
        size={72}
      />
      <Stack isFilling gap="xs">
        <Stack>
          <Stack isRow isSpread gap="sm" style={styles.titleRow}>
            <AppText variant="title" numberOfLines={isLargeText ? 3 : 2}>
              {name}
            </AppText>
            {!isLargeText && rating}
          </Stack>
          {details !== '' && (
            <AppText variant="secondary" color="mutedText" numberOfLines={isLargeText ? 2 : 1}>
              {details}
            </AppText>
          )}
        </Stack>
        <Stack isRow isWrapping gap="sm">
          <Badge label={statusLabel} tone={STATUS_TONES[status]} />
          {isLargeText && rating}
          <AppText variant="caption" color="mutedText">
            {day}
          </AppText>
        </Stack>
        {matchReason !== null && (
          <AppText variant="label" color="link" numberOfLines={2}>
            {matchReason}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  titleRow: { alignItems: 'flex-start' },
});
