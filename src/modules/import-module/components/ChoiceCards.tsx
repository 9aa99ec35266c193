import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { STATUS_TONES } from '@/components/record-styles';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { strings } from '@/constants/translations/en';
import { getCuisineIcon } from '@/utils/cuisine-icon';
import { joinDetails } from '@/utils/text';

import type { ImportedPlace } from '../utils/imported-place';
import { describeLocation } from '../utils/place-location';
import { ReviewCard } from './ReviewCard';

interface NewPlaceCardProps {
  place: ImportedPlace;
  isSelected: boolean;
  onSelect(isSelected: boolean): void;
}

interface UnnamedPlaceCardProps {
  place: ImportedPlace;
  typedName?: string;
  onPress(): void;
}

const text = strings.placeImport.preview;

export function NewPlaceCard({ place, isSelected, onSelect }: NewPlaceCardProps): ReactElement {
  const details = joinDetails([place.cuisine, describeLocation(place)]);
  return (
    <Touchable
      role="checkbox"
      label={joinDetails([place.name, details])}
      accessibilityHint={formatWarnings(place)}
      aria-checked={isSelected}
      onPress={() => onSelect(!isSelected)}
    >
      <ReviewCard
        icon={place.isPreselected ? getCuisineIcon(place.cuisine ?? place.name) : 'place'}
        tone={isSelected ? STATUS_TONES[place.status] : 'neutral'}
        title={place.name}
        details={details}
        accessory={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            size={26}
            color={isSelected ? 'primary' : 'inactiveIcon'}
          />
        }
      >
        <PlaceRemarks place={place} />
      </ReviewCard>
    </Touchable>
  );
}

export function UnnamedPlaceCard({
  place,
  typedName,
  onPress,
}: UnnamedPlaceCardProps): ReactElement {
  const location = describeLocation(place);
  return (
    <Touchable
      label={typedName ? text.formatRename(typedName) : text.formatAddName(location)}
      accessibilityHint={formatWarnings(place)}
      onPress={onPress}
    >
      <ReviewCard
        icon={typedName ? getCuisineIcon(typedName) : 'not-listed-location'}
        tone={typedName ? STATUS_TONES[place.status] : 'neutral'}
        title={typedName ?? text.unnamedPlace}
        details={location}
        accessory={
          <Icon
            name={typedName ? 'check-circle' : 'edit'}
            size={26}
            color={typedName ? 'primary' : 'link'}
          />
        }
      >
        <PlaceRemarks place={place} />
      </ReviewCard>
    </Touchable>
  );
}

function PlaceRemarks({ place }: { place: ImportedPlace }): ReactElement {
  return (
    <>
      {place.notes !== undefined && (
        <AppText variant="secondary" color="mutedText" numberOfLines={1}>
          {joinDetails(place.notes.split('\n', 3))}
        </AppText>
      )}
      {place.warnings && (
        <AppText variant="caption" color="idea">
          {formatWarnings(place)}
        </AppText>
      )}
      {place.status === 'visited' && (
        <Stack isRow>
          <Badge label={strings.common.statuses.visited} tone={STATUS_TONES.visited} />
        </Stack>
      )}
    </>
  );
}

function formatWarnings({ warnings }: ImportedPlace): string | undefined {
  return warnings?.map((warning) => text.warnings[warning]).join(' ');
}
