import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useFormatters } from '@/hooks/useFormatters';
import { calculateTotalMinor } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { calculateShareMinor, parseAmountField, parseTipField } from '../utils/bill-form';
import type { VisitFormValues } from '../utils/visit-form-values';

const text = strings.visit.bill;
const WATCHED_FIELDS = ['billText', 'tipMode', 'tipText', 'currency', 'partySize'] as const;

/** The live tip, share and total. Nothing shows while an amount is invalid. */
export function BillTotals(): ReactElement | null {
  const { locale } = useRuntime();
  const { formatMoney } = useFormatters();
  const [billText, tipMode, tipText, currency, partySize] = useWatch<
    VisitFormValues,
    typeof WATCHED_FIELDS
  >({ name: WATCHED_FIELDS });

  const bill = parseAmountField(billText, currency, locale.languageTag);
  const tip = parseTipField({ billText, tipMode, tipText, currency }, locale.languageTag);
  const totalMinor = calculateTotalMinor(bill.amountMinor, tip.amountMinor);
  if (totalMinor === null || bill.error || tip.error) return null;

  const shareMinor = calculateShareMinor(totalMinor, partySize);
  return (
    <Stack isRow isSpread isWrapping gap="sm">
      <AppText variant="secondary" color="mutedText" isTabular>
        {joinDetails([
          tip.amountMinor !== null && text.formatTip(formatMoney(tip.amountMinor, currency)),
          shareMinor !== null && text.formatShare(formatMoney(shareMinor, currency)),
        ])}
      </AppText>
      <AppText variant="title" isTabular>
        {text.formatTotal(formatMoney(totalMinor, currency))}
      </AppText>
    </Stack>
  );
}
