import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { CURRENCY_NAMES } from '@/constants/currencies';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';

import type { CurrencySpending } from '../services/insights-service';
import { SectionHeading } from './SectionHeading';

interface CurrencySpendingCardProps {
  spending: CurrencySpending[];
}

const text = strings.journal.insights;

export function CurrencySpendingCard({ spending }: CurrencySpendingCardProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <SectionHeading title={text.spendingByCurrency} />
      {spending.map(({ currency, billCount, totalMinor }) => (
        <Stack key={currency} isRow isSpread isWrapping gap="xs" accessible>
          <Stack style={styles.name}>
            <AppText>{CURRENCY_NAMES[currency] ?? currency}</AppText>
            <AppText variant="caption" color="mutedText">
              {text.formatBillCount(billCount)}
            </AppText>
          </Stack>
          <AppText variant="title" isTabular>
            {formatMoney(totalMinor, currency)}
          </AppText>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
});
