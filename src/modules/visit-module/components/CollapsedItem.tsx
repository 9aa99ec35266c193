import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { KIND_ICONS } from '@/components/record-styles';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useFormatters } from '@/hooks/useFormatters';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';

import { parsePriceField } from '../utils/bill-form';
import type { Dish } from '../utils/dish';
import { findDish } from '../utils/item-form';
import type { VisitFormValues } from '../utils/visit-form-values';
import { describeItem, ItemSummary } from './ItemSummary';

interface CollapsedItemProps {
  index: number;
  dishes: Dish[];
  onPress(): void;
}

const text = strings.visit.items;

export function CollapsedItem({ index, dishes, onPress }: CollapsedItemProps): ReactElement | null {
  const { locale } = useRuntime();
  const { formatMoney } = useFormatters();
  const { control } = useFormContext<VisitFormValues>();
  const item = useWatch({ control, name: `items.${index}` });
  const currency = useWatch({ control, name: 'currency' });
  // The form's values lose a removed item one render before its row unmounts.
  if (!item) return null;

  const { amountMinor } = parsePriceField(item.priceText, currency, locale.languageTag);
  const summary = {
    title: item.name.trim() || text.unnamed,
    price: amountMinor === null ? item.priceText || null : formatMoney(amountMinor, currency),
    rating: item.rating,
    flag: item.flag,
  };

  return (
    <Touchable label={text.formatEdit(describeItem(summary))} onPress={onPress}>
      <Stack isRow gap="md">
        <PhotoThumbnail
          fileName={item.photo?.fileName ?? findDish(dishes, item.name)?.photoFileName}
          fallbackIcon={KIND_ICONS[item.kind]}
          size={48}
        />
        <ItemSummary {...summary} />
      </Stack>
    </Touchable>
  );
}
