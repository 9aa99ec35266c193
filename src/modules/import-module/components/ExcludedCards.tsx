import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { strings } from '@/constants/translations/en';
import { joinDetails } from '@/utils/text';

import type { SavedMatch } from '../services/place-import-service';
import type { SkippedRow } from '../utils/place-file-parser';
import { describeLocation } from '../utils/place-location';
import { ReviewCard } from './ReviewCard';

const text = strings.placeImport.preview;

export function SavedPlaceCard({ match }: { match: SavedMatch }): ReactElement {
  const { place, savedName } = match;
  const isRenamed = place.name !== '' && place.name !== savedName;
  return (
    <ReviewCard
      icon="bookmark-added"
      tone="positive"
      title={place.name || savedName}
      details={describeLocation(place)}
    >
      <AppText variant="label" color="positive" numberOfLines={2}>
        {isRenamed ? text.formatSavedAs(savedName) : text.alreadySaved}
      </AppText>
    </ReviewCard>
  );
}

export function SkippedRowCard({ row }: { row: SkippedRow }): ReactElement {
  const isRepeat = row.reason === 'repeat';
  return (
    <ReviewCard
      icon={isRepeat ? 'content-copy' : 'error-outline'}
      tone={isRepeat ? 'neutral' : 'negative'}
      title={joinDetails([text.formatRow(row.rowNumber), row.name])}
      details=""
    >
      <AppText variant="secondary" color="mutedText">
        {isRepeat ? text.formatRepeat(row.originalRowNumber) : text.skipReasons[row.reason]}
      </AppText>
    </ReviewCard>
  );
}
