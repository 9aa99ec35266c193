import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getCuisineIcon } from '@/utils/cuisine-icon';
import { joinDetails } from '@/utils/text';

import { useToday } from '@/hooks/useToday';
import { readAnniversaryVisits } from '../repository/timeline-repository';
import { ThumbnailRow } from './ThumbnailRow';

const text = strings.journal.timeline;

/** "On this day": the visits of today's date in earlier years. Renders nothing without one. */
export function AnniversaryCard(): ReactElement | null {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const today = useToday();
  const { data: visits } = useDiaryQuery(['anniversaries', today], ({ database }) =>
    readAnniversaryVisits(database, today),
  );
  if (!visits?.length) return null;

  return (
    <Card isFlush style={styles.card}>
      <View style={[styles.heading, { backgroundColor: palette.ideaTint }]}>
        <GroupHeading icon="history" tone="idea" title={text.onThisDay} />
      </View>
      {visits.map((visit) => {
        const yearCount = Number(today.slice(0, 4)) - Number(visit.localTime.slice(0, 4));
        const details = joinDetails([text.formatYearsAgo(yearCount), visit.itemNames]);
        return (
          <Touchable
            key={visit.id}
            label={joinDetails([details, visit.placeName])}
            onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
          >
            <ThumbnailRow
              fileName={visit.photoFileNames[0] ?? null}
              fallbackIcon={getCuisineIcon(visit.cuisine)}
              thumbnailSize={56}
              title={visit.placeName}
              subtitle={details}
              trailing={visit.rating !== null && <AverageRating average={visit.rating} />}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
  heading: { padding: SPACE.sm, paddingTop: SPACE.xs },
});
