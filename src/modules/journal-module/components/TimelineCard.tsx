import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AverageRating, describeAverage } from '@/components/AverageRating';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getLocalDate, type LocalTime } from '@/utils/dates';
import { calculateTotalMinor } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import type { TimelineVisit } from '../repository/timeline-repository';
import { TimelinePhotos } from './TimelinePhotos';

interface TimelineCardProps {
  visit: TimelineVisit;
}

export function TimelineCard({ visit }: TimelineCardProps): ReactElement {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const { formatClockTime, formatLongDay, formatMoney } = useFormatters();
  const totalMinor = calculateTotalMinor(visit.billMinor, visit.tipMinor);
  const details = joinDetails([
    formatClockTime(visit.localTime),
    totalMinor !== null && formatMoney(totalMinor, visit.currency),
    visit.cuisine,
  ]);
  const label = joinDetails([
    formatLongDay(visit.localTime),
    visit.placeName,
    details,
    describeAverage(visit.rating),
    visit.itemNames,
  ]);
  const rating = visit.rating !== null && <AverageRating average={visit.rating} />;

  return (
    <Card
      isFlush
      action={{ label, onPress: () => navigation.navigate('VisitDetail', { visitId: visit.id }) }}
    >
      {visit.photoFileNames.length > 0 && <TimelinePhotos fileNames={visit.photoFileNames} />}
      <Stack gap="sm" style={styles.body}>
        <Stack isRow gap="md">
          <DayTile localTime={visit.localTime} />
          <Stack isFilling>
            <AppText variant="title" numberOfLines={isLargeText ? 3 : 2}>
              {visit.placeName}
            </AppText>
            <AppText variant="secondary" color="mutedText" numberOfLines={isLargeText ? 2 : 1}>
              {details}
            </AppText>
            {isLargeText && rating}
          </Stack>
          {!isLargeText && rating}
        </Stack>
        {visit.itemNames !== null && (
          <AppText variant="secondary" numberOfLines={2}>
            {visit.itemNames}
          </AppText>
        )}
        {visit.notes !== null && (
          <AppText variant="secondary" color="mutedText" numberOfLines={2}>
            {strings.journal.timeline.formatQuote(visit.notes)}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}

function DayTile({ localTime }: { localTime: LocalTime }): ReactElement {
  const date = new Date(getLocalDate(localTime));
  return (
    <View style={[styles.dayTile, { backgroundColor: usePalette().linkTint }]}>
      <AppText variant="captionStrong" color="link" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {strings.journal.timeline.shortWeekdays[date.getUTCDay()]}
      </AppText>
      <AppText variant="amount" color="link" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {date.getUTCDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.md },
  dayTile: { minWidth: 48, alignItems: 'center', padding: SPACE.xs, borderRadius: RADIUS.input },
});
