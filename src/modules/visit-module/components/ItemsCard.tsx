import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';

import type { VisitPhotos } from '../hooks/useVisitPhotos';
import type { Dish } from '../utils/dish';
import { createItem, isBlankItem, suggestDishes } from '../utils/item-form';
import type { VisitFormValues } from '../utils/visit-form-values';
import { CollapsedItem } from './CollapsedItem';
import { DishChips } from './DishChips';
import { ItemEditor } from './ItemEditor';

interface ItemsCardProps {
  dishes: Dish[];
  photos: VisitPhotos;
}

const text = strings.visit.items;
const ROW_ENTRANCE = FadeIn.duration(160);

export function ItemsCard({ dishes, photos }: ItemsCardProps): ReactElement {
  const { createId } = useRuntime();
  const { control, getValues, trigger } = useFormContext<VisitFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'items', keyName: 'fieldKey' });
  const { errors } = useFormState({ control, name: 'items' });
  const [expandedItemId, setExpandedItemId] = useState<string | null>(null);

  // An item with an error opens, and stays open while the diner corrects it.
  const invalidItemId = fields.find((_field, index) => errors.items?.[index])?.id;
  if (invalidItemId !== undefined && invalidItemId !== expandedItemId)
    setExpandedItemId(invalidItemId);

  /** Closes the open item, which is dropped if it is blank, and opens the one with `itemId`. */
  function expandItem(itemId: string | null): void {
    const blankIndex = getValues('items').findIndex(
      (item) => item.id === expandedItemId && isBlankItem(item),
    );
    if (blankIndex >= 0) remove(blankIndex);
    setExpandedItemId(itemId);
  }

  function addItem(dish?: Dish): void {
    const item = createItem(createId(), getValues('currency'), dish);
    if (!dish) expandItem(item.id);
    append(item, { shouldFocus: false });
  }

  async function finishItem(index: number): Promise<void> {
    if (!(await trigger(`items.${index}`))) return;
    Keyboard.dismiss();
    expandItem(null);
  }

  return (
    <Card>
      <Stack isRow isSpread style={styles.titleRow}>
        <AppText role="heading" variant="title">
          {text.title}
        </AppText>
        <Button
          isCompact
          variant="text"
          icon="add"
          label={text.add}
          accessibilityLabel={text.addLabel}
          onPress={addItem}
        />
      </Stack>
      {fields.length === 0 && dishes.length === 0 && (
        <AppText variant="secondary" color="mutedText">
          {text.empty}
        </AppText>
      )}
      {fields.map(({ id, fieldKey }, index) => (
        <Animated.View key={fieldKey} entering={ROW_ENTRANCE} style={styles.item}>
          {index > 0 && <Divider />}
          {id === expandedItemId ? (
            <ItemEditor
              index={index}
              dishes={dishes}
              isImportingPhoto={photos.isImporting}
              onAddPhoto={() => photos.addPhotos({ itemId: id })}
              onRemove={() => remove(index)}
              onDone={() => finishItem(index)}
            />
          ) : (
            <CollapsedItem index={index} dishes={dishes} onPress={() => expandItem(id)} />
          )}
        </Animated.View>
      ))}
      {!fields.some(({ id }) => id === expandedItemId) && (
        <SuggestedDishChips dishes={dishes} onSelect={addItem} />
      )}
    </Card>
  );
}

/** Offers the dishes of the place that the visit does not have yet. */
function SuggestedDishChips({
  dishes,
  onSelect,
}: {
  dishes: Dish[];
  onSelect(dish: Dish): void;
}): ReactElement {
  const items = useWatch<VisitFormValues, 'items'>({ name: 'items' });
  const orderedNames = items.map((item) => item.name);
  return (
    <DishChips
      dishes={suggestDishes(dishes, '', orderedNames)}
      formatLabel={text.formatAdd}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
  item: { gap: SPACE.md },
});
