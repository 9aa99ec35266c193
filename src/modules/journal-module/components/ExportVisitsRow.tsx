import { useRef, useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';

import { shareVisitCsv } from '../services/visit-csv-service';

export function ExportVisitsRow(): ReactElement {
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const [isExporting, setIsExporting] = useState(false);
  const isLockedRef = useRef(false);
  const text = strings.visitExport;

  async function exportVisits(): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsExporting(true);
    const [outcome] = await Promise.allSettled([shareVisitCsv(runtime)]);
    if (outcome.status === 'rejected') showToast(text.failure);
    else if (!outcome.value) showToast(text.noVisits);
    isLockedRef.current = false;
    setIsExporting(false);
  }

  return (
    <ActionRow
      icon="ios-share"
      title={text.title}
      subtitle={text.subtitle}
      isBusy={isExporting}
      onPress={exportVisits}
    />
  );
}
