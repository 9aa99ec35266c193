import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';

import { readDishes } from '../repository/dish-repository';
import { createMenuText } from '../utils/menu-text';

interface MenuToolbarProps {
  placeId: string;
  placeName: string;
  isSelecting: boolean;
  onToggleSelecting(): void;
  onSearch(): void;
}

const text = strings.menu;

export function MenuToolbar({
  placeId,
  placeName,
  isSelecting,
  onToggleSelecting,
  onSearch,
}: MenuToolbarProps): ReactElement {
  const { database, sharing } = useRuntime();
  const { showToast } = useFeedback();

  function shareMenu(): void {
    readDishes(database, placeId)
      .then((dishes) => sharing.shareText(createMenuText(placeName, dishes)))
      .catch(() => showToast(text.shareFailure));
  }

  return (
    <ChipRow>
      <Chip
        icon="checklist"
        label={text.select}
        accessibilityLabel={text.selectLabel}
        isSelected={isSelecting}
        onPress={onToggleSelecting}
      />
      <Chip
        icon="search"
        label={text.search}
        accessibilityLabel={text.searchLabel}
        onPress={onSearch}
      />
      <Chip
        icon="ios-share"
        label={text.share}
        accessibilityLabel={text.shareLabel}
        onPress={shareMenu}
      />
    </ChipRow>
  );
}
