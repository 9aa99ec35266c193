import { strings } from '@/constants/translations/en';
import { formatMoney } from '@/utils/money';
import { roundToTenth } from '@/utils/number';

import type { CurrencySpending, YearInsights } from './insights-service';

export interface HeadlineFigure {
  id: 'visits' | 'newPlaces' | 'spent' | 'averageTip';
  label: string;
  value: string;
}

export interface MonthlySeries {
  title: string;
  /** Twelve values from January. */
  values: number[];
  /** The index of the first largest value. */
  peakIndex: number;
  formatValue(value: number): string;
}

const text = strings.journal.insights;

/** Returns the four figures that open both Insights and the PDF. Spending is in whole units. */
export function createHeadlineFigures(
  { visitCount, newPlaceCount, averageTipPercent }: YearInsights,
  spending: CurrencySpending | undefined,
  locale: string,
): HeadlineFigure[] {
  const { noValue, formatPercentage } = strings.common;
  return [
    {
      id: 'visits',
      label: text.formatVisitsLabel(visitCount),
      value: text.formatNumber(visitCount),
    },
    {
      id: 'newPlaces',
      label: text.formatNewPlacesLabel(newPlaceCount),
      value: text.formatNumber(newPlaceCount),
    },
    {
      id: 'spent',
      label: spending ? text.formatSpentIn(spending.currency) : text.spent,
      value: spending ? formatMoney(spending.totalMinor, spending.currency, locale, 0) : noValue,
    },
    {
      id: 'averageTip',
      label: text.averageTip,
      value:
        averageTipPercent === null ? noValue : formatPercentage(roundToTenth(averageTipPercent)),
    },
  ];
}

/** Returns the monthly totals of `spending`, or the visit counts without it. */
export function createMonthlySeries(
  insights: YearInsights,
  spending: CurrencySpending | undefined,
  locale: string,
): MonthlySeries {
  const values = spending?.monthlyTotalsMinor ?? insights.monthlyVisitCounts;
  return {
    title: spending ? text.chart.spendingTitle : text.chart.visitsTitle,
    values,
    peakIndex: values.indexOf(Math.max(...values)),
    formatValue: spending
      ? (amountMinor) => formatMoney(amountMinor, spending.currency, locale)
      : strings.common.formatVisitCount,
  };
}
