import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';

import type { CurrencySpending, YearInsights } from '../services/insights-service';
import { createMonthlySeries, type MonthlySeries } from '../services/insights-text';
import { MonthlyChart } from './MonthlyChart';
import { SectionHeading } from './SectionHeading';

interface MonthlyCardProps {
  insights: YearInsights;
  /** Undefined for a year without a bill. */
  spending: CurrencySpending | undefined;
  onChooseCurrency(currency: string): void;
}

const text = strings.journal.insights;
const VISITS_OPTION = { value: 'visits', label: text.visits };

/** The spending in one currency, or the visits, of each month, as a chart or as a list. */
export function MonthlyCard({
  insights,
  spending,
  onChooseCurrency,
}: MonthlyCardProps): ReactElement {
  const { locale } = useRuntime();
  const { showMenu } = useFeedback();
  // The text of the chart does not scale, so large system text starts with the list.
  const [isList, setIsList] = useState(useIsLargeText());
  const [showsVisits, setShowsVisits] = useState(false);
  const chartedSpending = showsVisits ? undefined : spending;
  const series = createMonthlySeries(insights, chartedSpending, locale.languageTag);
  const seriesName = chartedSpending?.currency ?? text.visits;

  async function chooseSeries(): Promise<void> {
    const currencyOptions = insights.spending.map(({ currency }) => ({
      value: currency,
      label: text.formatSpentIn(currency),
    }));
    const choice = await showMenu({
      title: text.chart.menuTitle,
      options: [VISITS_OPTION, ...currencyOptions],
      selectedValue: chartedSpending?.currency ?? VISITS_OPTION.value,
    });
    if (choice === null) return;
    setShowsVisits(choice === VISITS_OPTION.value);
    if (choice !== VISITS_OPTION.value) onChooseCurrency(choice);
  }

  return (
    <Card isFlush>
      <SectionHeading title={series.title} style={styles.heading}>
        <Stack isRow>
          {spending && (
            <Chip
              hasMenu
              label={seriesName}
              accessibilityLabel={text.chart.formatMenuButton(seriesName)}
              onPress={chooseSeries}
            />
          )}
          <IconButton
            icon={isList ? 'bar-chart' : 'format-list-bulleted'}
            label={isList ? text.chart.showChart : text.chart.showList}
            onPress={() => setIsList(!isList)}
          />
        </Stack>
      </SectionHeading>
      {isList ? <MonthlyList series={series} /> : <MonthlyChart key={seriesName} series={series} />}
    </Card>
  );
}

function MonthlyList({ series }: { series: MonthlySeries }): ReactElement {
  return (
    <Stack gap="sm" style={styles.list}>
      {series.values.map((value, monthIndex) => (
        <Stack key={monthIndex} isRow isSpread isWrapping accessible>
          <AppText color="mutedText">{strings.dates.months[monthIndex]}</AppText>
          <AppText isTabular variant={monthIndex === series.peakIndex ? 'bodyStrong' : 'body'}>
            {value > 0 ? series.formatValue(value) : strings.common.noValue}
          </AppText>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 0, paddingTop: SPACE.sm, paddingLeft: SPACE.lg },
  list: { padding: SPACE.lg, paddingTop: SPACE.sm },
});
