import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { ReadStatus } from '@/components/ReadStatus';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { readYearInsights } from '../services/insights-service';
import { createHeadlineFigures } from '../services/insights-text';
import { BestDishesStrip } from './BestDishesStrip';
import { CurrencySpendingCard } from './CurrencySpendingCard';
import { FigureTiles } from './FigureTiles';
import { MonthlyCard } from './MonthlyCard';
import { TopCuisinesCard } from './TopCuisinesCard';
import { TopPlacesCard } from './TopPlacesCard';
import { YearReportCard } from './YearReportCard';

interface InsightsViewProps {
  year: number;
  onShowDishes(): void;
}

const text = strings.journal.insights;

export function InsightsView({ year, onShowDishes }: InsightsViewProps): ReactElement {
  const { locale } = useRuntime();
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const query = useDiaryQuery(['insights', year], (runtime) => readYearInsights(runtime, year));
  const insights = query.data;
  if (!insights || query.isError) return <ReadStatus query={query} />;

  const spending =
    insights.spending.find(({ currency }) => currency === chosenCurrency) ?? insights.spending[0];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <FigureTiles figures={createHeadlineFigures(insights, spending, locale.languageTag)} />
      {insights.visitCount === 1 && (
        <Notice
          icon="insights"
          title={text.formatSingleVisitTitle(year)}
          message={text.singleVisitMessage}
        />
      )}
      <MonthlyCard insights={insights} spending={spending} onChooseCurrency={setChosenCurrency} />
      {insights.bestDishes.length > 0 && (
        <BestDishesStrip dishes={insights.bestDishes} onShowAll={onShowDishes} />
      )}
      <TopPlacesCard places={insights.topPlaces} />
      {insights.topCuisines.length > 0 && <TopCuisinesCard cuisines={insights.topCuisines} />}
      {insights.spending.length > 0 && <CurrencySpendingCard spending={insights.spending} />}
      <YearReportCard year={year} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.md },
});
