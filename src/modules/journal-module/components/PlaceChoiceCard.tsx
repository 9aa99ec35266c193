import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';
import { getCuisineIcon } from '@/utils/cuisine-icon';
import { joinDetails } from '@/utils/text';

import type { PlaceChoice } from '../repository/place-choice-repository';
import { ThumbnailRow } from './ThumbnailRow';

interface PlaceChoiceCardProps {
  place: PlaceChoice;
  onChoose(placeId: string): void;
}

export function PlaceChoiceCard({ place, onChoose }: PlaceChoiceCardProps): ReactElement {
  const { formatRelativeDay } = useFormatters();
  const details = joinDetails([place.cuisine, place.area]);
  const lastVisitDay = place.lastVisitLocalTime && formatRelativeDay(place.lastVisitLocalTime);
  const label = joinDetails([place.name, details, lastVisitDay]);
  return (
    <Card isFlush action={{ label, onPress: () => onChoose(place.id) }}>
      <ThumbnailRow
        fileName={place.coverFileName}
        fallbackIcon={getCuisineIcon(place.cuisine)}
        title={place.name}
        subtitle={details}
        trailing={
          lastVisitDay ? (
            <AppText variant="secondary" color="mutedText">
              {lastVisitDay}
            </AppText>
          ) : (
            place.status === 'idea' && <Badge tone="idea" label={strings.common.statuses.idea} />
          )
        }
      />
    </Card>
  );
}
