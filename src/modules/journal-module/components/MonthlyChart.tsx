import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { SPACE, TYPOGRAPHY } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import type { MonthlySeries } from '../services/insights-text';

interface MonthlyChartProps {
  series: MonthlySeries;
}

const CHART_HEIGHT = 172;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 4;
const LABEL_BASELINE_Y = 12;
/** An estimate of half a character, which keeps the centred label inside the chart. */
const LABEL_HALF_CHARACTER_WIDTH = 4;

/** Highlights and labels the largest month, or the month that was tapped. */
export function MonthlyChart({ series }: MonthlyChartProps): ReactElement {
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * SPACE.lg;
  const [tappedIndex, setTappedIndex] = useState<number>();
  const { title, values, peakIndex, formatValue } = series;
  const highlightedIndex = tappedIndex ?? peakIndex;
  const maxValue = Math.max(...values, 1);
  // The library detects taps on bars only. An invisible bar on top of each makes the column a target.
  const months = strings.dates.months.map((month, index) => {
    const value = values[index] ?? 0;
    return { month, value, remainder: maxValue - value };
  });
  const description = months
    .filter(({ value }) => value > 0)
    .map(({ month, value }) => `${month} ${formatValue(value)}`);

  function renderBar({ bar }: BarChartRenderBarProps): ReactElement {
    const isHighlighted = bar.dataIndex === highlightedIndex;
    const centerX = bar.x + bar.width / 2;
    if (bar.seriesKey === 'remainder') {
      // The line joins the highlighted bar to its label.
      const stroke = isHighlighted ? palette.gold : 'none';
      return <Line x1={centerX} x2={centerX} y1={bar.y} y2={bar.y + bar.height} stroke={stroke} />;
    }
    const plainColor = bar.value > 0 ? palette.link : palette.border;
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const label = formatValue(bar.value);
    const labelInset = label.length * LABEL_HALF_CHARACTER_WIDTH + SPACE.md;
    return (
      <G>
        <Rect
          x={bar.x}
          y={bar.baselineY - height}
          width={bar.width}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={isHighlighted ? palette.gold : plainColor}
        />
        {isHighlighted && (
          <SvgText
            x={Math.min(Math.max(centerX, labelInset), width - labelInset)}
            y={LABEL_BASELINE_Y}
            textAnchor="middle"
            fill={palette.text}
            fontFamily={TYPOGRAPHY.label.fontFamily}
            fontSize={TYPOGRAPHY.label.fontSize}
          >
            {label}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <BarChart
      accessibilityLabel={`${title}: ${description.join('; ')}`}
      data={months}
      xKey="month"
      yKeys={['value', 'remainder']}
      yDomain={[0, maxValue]}
      mode="stacked"
      width={width}
      height={CHART_HEIGHT}
      barWidthRatio={0.8}
      legend={false}
      labelStrategy="show"
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      selectionAnimation={false}
      formatXLabel={(month) => String(month).charAt(0)}
      // Hidden axis labels still reserve their width.
      formatYLabel={() => ''}
      renderBar={renderBar}
      interaction={{ onSelect: ({ dataIndex }) => setTappedIndex(dataIndex) }}
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        mutedText: palette.mutedText,
        typography: {
          fontFamily: TYPOGRAPHY.caption.fontFamily,
          axisLabelSize: TYPOGRAPHY.caption.fontSize,
        },
      }}
    />
  );
}
