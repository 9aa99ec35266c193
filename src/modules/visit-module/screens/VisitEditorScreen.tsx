import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { RecordStatusScreen } from '@/components/RecordStatusScreen';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import type { StackScreenProps } from '@/types/routes';

import { VisitForm } from '../components/VisitForm';
import { loadVisitEditor } from '../services/visit-editor-service';

export function VisitEditorScreen({ route }: StackScreenProps<'VisitEditor'>): ReactElement {
  const runtime = useRuntime();
  const { placeId, visitId } = route.params;
  // Not a diary query: a write must not reload the values from which the form started.
  const query = useQuery({
    queryKey: ['visit-editor', route.key],
    queryFn: () => loadVisitEditor(runtime, route.params),
  });
  const title = visitId === undefined ? strings.visit.newTitle : strings.visit.editTitle;

  if (!query.data) return <RecordStatusScreen title={title} query={query} />;
  return <VisitForm title={title} target={{ placeId, visitId }} data={query.data} />;
}
