import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPlainAmount } from '@/utils/money';

import { parsePriceField } from '../utils/bill-form';
import type { VisitFormValues } from '../utils/visit-form-values';

/** Offers to fill a blank bill with the sum of the item prices. */
export function ItemSumButton(): ReactElement | null {
  const { locale } = useRuntime();
  const { formatMoney } = useFormatters();
  const { control, setValue, clearErrors } = useFormContext<VisitFormValues>();
  const [items, currency, billText] = useWatch({
    control,
    name: ['items', 'currency', 'billText'],
  });

  const sumMinor = items.reduce(
    (sum, item) =>
      sum + (parsePriceField(item.priceText, currency, locale.languageTag).amountMinor ?? 0),
    0,
  );
  if (sumMinor <= 0 || billText !== '') return null;

  return (
    <Button
      isCompact
      variant="secondary"
      icon="functions"
      label={strings.visit.bill.formatUseItemSum(formatMoney(sumMinor, currency))}
      onPress={() => {
        setValue('billText', formatPlainAmount(sumMinor, currency), { shouldDirty: true });
        clearErrors('tipText');
      }}
    />
  );
}
