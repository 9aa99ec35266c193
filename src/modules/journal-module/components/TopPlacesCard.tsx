import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AverageRating, describeAverage } from '@/components/AverageRating';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getCuisineIcon } from '@/utils/cuisine-icon';
import { joinDetails } from '@/utils/text';

import type { RankedPlace } from '../repository/insights-repository';
import { SectionHeading } from './SectionHeading';
import { ThumbnailRow } from './ThumbnailRow';

interface TopPlacesCardProps {
  places: RankedPlace[];
}

export function TopPlacesCard({ places }: TopPlacesCardProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Card isFlush>
      <SectionHeading title={strings.journal.insights.topPlaces} style={styles.heading} />
      {places.map((place, index) => {
        const details = joinDetails([
          strings.common.formatVisitCount(place.visitCount),
          place.cuisine,
        ]);
        return (
          <Fragment key={place.id}>
            {index > 0 && <Divider />}
            <Touchable
              label={joinDetails([place.name, details, describeAverage(place.rating)])}
              onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
              style={styles.row}
            >
              <ThumbnailRow
                fileName={place.coverFileName}
                fallbackIcon={getCuisineIcon(place.cuisine)}
                title={place.name}
                subtitle={details}
                trailing={<AverageRating average={place.rating} />}
              />
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  row: { paddingHorizontal: SPACE.xs },
});
