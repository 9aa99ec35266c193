import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CurrencySheet } from '@/components/CurrencySheet';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { formatPlainAmount } from '@/utils/money';

import { useVisitField } from '../hooks/useVisitField';
import type { VisitFormValues } from '../utils/visit-form-values';
import { BillTotals } from './BillTotals';
import { ItemSumButton } from './ItemSumButton';
import { TipInput } from './TipInput';

export function BillCard(): ReactElement {
  const palette = usePalette();
  const [currency, setCurrency] = useVisitField('currency');
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);

  return (
    <Card>
      <View style={styles.billRow}>
        <FormTextField<VisitFormValues>
          isAmount
          name="billText"
          dependentName="tipText"
          label={strings.visit.bill.bill}
          inputMode="decimal"
          placeholder={formatPlainAmount(0, currency)}
          style={styles.bill}
        />
        <Touchable
          label={strings.common.formatLabelledValue(strings.common.currency.title, currency)}
          onPress={() => setIsCurrencySheetOpen(true)}
          style={[styles.currency, { backgroundColor: palette.background }]}
        >
          <AppText variant="bodyStrong">{currency}</AppText>
          <Icon name="arrow-drop-down" />
        </Touchable>
      </View>
      <ItemSumButton />
      <TipInput />
      <BillTotals />
      <CurrencySheet
        isVisible={isCurrencySheetOpen}
        selectedCurrency={currency}
        onSelect={setCurrency}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  billRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  bill: { flex: 1 },
  currency: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.input,
  },
});
