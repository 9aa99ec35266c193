import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { shareYearReport } from '../services/year-report-service';

interface YearReportCardProps {
  year: number;
}

const text = strings.journal.insights.report;

export function YearReportCard({ year }: YearReportCardProps): ReactElement {
  const runtime = useRuntime();
  const { isRunning, runExclusive } = useExclusiveAction();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareReport(): Promise<void> {
    setHasFailed(false);
    await shareYearReport(runtime, year).catch(() => setHasFailed(true));
  }

  return (
    <Card>
      <Stack isRow gap="md">
        <IconTile icon="auto-stories" tone="idea" size={44} />
        <Stack isFilling>
          <AppText role="heading" variant="title">
            {text.formatCardTitle(year)}
          </AppText>
          <AppText variant="secondary" color="mutedText">
            {text.cardMessage}
          </AppText>
        </Stack>
      </Stack>
      <ErrorText message={hasFailed ? text.failure : null} />
      <Button
        icon="ios-share"
        label={text.share}
        isBusy={isRunning}
        onPress={() => runExclusive(shareReport)}
      />
    </Card>
  );
}
