import type { ReactElement } from 'react';

import { RecordStatusScreen } from '@/components/RecordStatusScreen';
import { strings } from '@/constants/translations/en';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import type { StackScreenProps } from '@/types/routes';

import { PlaceForm } from '../components/PlaceForm';
import { readPlaceSummary } from '../repository/place-repository';

export function PlaceEditorScreen({ route }: StackScreenProps<'PlaceEditor'>): ReactElement {
  const { placeId, prefill = {} } = route.params;
  return placeId === undefined ? (
    <PlaceForm initialFields={prefill} />
  ) : (
    <StoredPlaceForm placeId={placeId} />
  );
}

function StoredPlaceForm({ placeId }: { placeId: string }): ReactElement {
  const query = useDiaryQuery(['place', placeId], ({ database }) =>
    readPlaceSummary(database, placeId),
  );
  if (!query.data)
    return <RecordStatusScreen title={strings.place.editor.editTitle} query={query} />;
  return <PlaceForm placeId={placeId} initialFields={query.data} />;
}
