import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';

import type { Dish } from '../utils/dish';
import { findDish, PREFILLED_KEYS, prefillByName, suggestDishes } from '../utils/item-form';
import type { VisitFormValues } from '../utils/visit-form-values';
import { DishChips } from './DishChips';

interface ItemNameFieldProps {
  index: number;
  dishes: Dish[];
}

const text = strings.visit.items;

/** The name of an item, with suggestions from the place's dishes. */
export function ItemNameField({ index, dishes }: ItemNameFieldProps): ReactElement {
  const { control, getValues, setValue } = useFormContext<VisitFormValues>();
  const itemPath = `items.${index}` as const;
  const name = useWatch({ control, name: `${itemPath}.name` }) ?? '';

  function prefillItem(newName: string): void {
    const item = getValues(itemPath);
    const fields = prefillByName(item, newName, dishes, getValues('currency'));
    setValue(`${itemPath}.prefilledValues`, fields.prefilledValues);
    for (const key of PREFILLED_KEYS) {
      if (fields[key] !== item[key])
        setValue(`${itemPath}.${key}`, fields[key], { shouldDirty: true });
    }
  }

  function acceptSuggestion(dish: Dish): void {
    setValue(`${itemPath}.name`, dish.name, { shouldDirty: true, shouldValidate: true });
    prefillItem(dish.name);
  }

  return (
    <Stack gap="sm">
      <FormTextField<VisitFormValues>
        name={`${itemPath}.name`}
        label={text.name}
        autoFocus={name === ''}
        returnKeyType="done"
        onChangeText={prefillItem}
      />
      <DishChips
        dishes={suggestDishes(dishes, name, [name])}
        formatLabel={text.formatSuggestion}
        onSelect={acceptSuggestion}
      />
      {findDish(dishes, name)?.flag === 'avoid' && (
        <Notice icon="block" tone="negative" title={text.avoidWarning} />
      )}
    </Stack>
  );
}
