import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NavyGradient } from '@/components/NavyGradient';
import { Stack } from '@/components/Stack';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { useFormatters } from '@/hooks/useFormatters';
import type { Visit } from '@/types/records';
import { calculateTipPercent } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { calculateShareMinor } from '../utils/bill-form';

interface ReceiptCardProps {
  visit: Visit;
  totalMinor: number;
}

const text = strings.visit.bill;

export function ReceiptCard({ visit, totalMinor }: ReceiptCardProps): ReactElement {
  const { billMinor, tipMinor, currency, partySize } = visit;
  const palette = usePalette();
  const { formatMoney } = useFormatters();
  const tipPercent = calculateTipPercent(billMinor, tipMinor);
  const lines = [
    { label: text.bill, amountMinor: billMinor },
    {
      label: joinDetails([
        text.tip,
        tipPercent !== null && strings.common.formatPercentage(tipPercent),
      ]),
      amountMinor: tipMinor,
    },
    { label: text.each, amountMinor: calculateShareMinor(totalMinor, partySize) },
  ];

  return (
    <NavyGradient style={styles.card}>
      {lines.map(
        ({ label, amountMinor }) =>
          amountMinor !== null && (
            <Stack key={label} isRow isSpread isWrapping accessible>
              <AppText color="onHeaderMuted">{label}</AppText>
              <AppText color="onHeader" isTabular>
                {formatMoney(amountMinor, currency)}
              </AppText>
            </Stack>
          ),
      )}
      <View style={[styles.rule, { backgroundColor: palette.headerControl }]} />
      <Stack isRow isSpread isWrapping accessible>
        <AppText variant="title" color="onHeader">
          {text.totalPaid}
        </AppText>
        <AppText
          variant="heading"
          color="gold"
          isTabular
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {formatMoney(totalMinor, currency)}
        </AppText>
      </Stack>
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.lg, borderRadius: RADIUS.card },
  rule: { height: 1, marginVertical: SPACE.xs },
});
