import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FLAG_STYLES } from '@/components/record-styles';

import type { Dish } from '../utils/dish';

interface DishChipsProps {
  dishes: Dish[];
  formatLabel(name: string): string;
  onSelect(dish: Dish): void;
}

const UNFLAGGED_STYLE = { tone: 'link', icon: 'add' } as const;

export function DishChips({ dishes, formatLabel, onSelect }: DishChipsProps): ReactElement | null {
  if (dishes.length === 0) return null;
  return (
    <ChipRow>
      {dishes.map((dish) => (
        <Chip
          key={dish.nameKey}
          {...(dish.flag === 'none' ? UNFLAGGED_STYLE : FLAG_STYLES[dish.flag])}
          label={dish.name}
          accessibilityLabel={formatLabel(dish.name)}
          onPress={() => onSelect(dish)}
        />
      ))}
    </ChipRow>
  );
}
