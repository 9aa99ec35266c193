import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { shareVisitCsv } from '../services/visit-csv-service';

export function ExportVisitsRow(): ReactElement {
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const { isRunning, runExclusive } = useExclusiveAction();
  const text = strings.visitExport;

  async function exportVisits(): Promise<void> {
    const [outcome] = await Promise.allSettled([shareVisitCsv(runtime)]);
    if (outcome.status === 'rejected') showToast(text.failure);
    else if (!outcome.value) showToast(text.noVisits);
  }

  return (
    <ActionRow
      icon="ios-share"
      title={text.title}
      subtitle={text.subtitle}
      isBusy={isRunning}
      onPress={() => runExclusive(exportVisits)}
    />
  );
}
