import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { strings } from '@/constants/translations/en';
import { useFeedback } from '@/context/feedback';
import { useRuntime } from '@/context/runtime';
import { getCuisineIcon } from '@/utils/cuisine-icon';

import type { PlaceFilterStore } from '../hooks/usePlaceFilterStore';
import { listCuisines } from '../repository/place-list-repository';

interface PlaceFilterChipsProps {
  store: PlaceFilterStore;
}

const text = strings.place.filters;
const STATUSES = ['all', 'visited', 'idea'] as const;
const SORT_CHOICES = [
  { value: 'lastVisit', label: text.sorts.lastVisit, icon: 'history' },
  { value: 'rating', label: text.sorts.rating, icon: 'star' },
  { value: 'name', label: text.sorts.name, icon: 'sort-by-alpha' },
] as const;

export function PlaceFilterChips({ store }: PlaceFilterChipsProps): ReactElement {
  const { database } = useRuntime();
  const { showMenu, showToast } = useFeedback();
  const status = useStore(store, (filter) => filter.status);
  const cuisine = useStore(store, (filter) => filter.cuisine);
  const sort = useStore(store, (filter) => filter.sort);
  const { formatLabelledValue, errors } = strings.common;

  async function chooseCuisine(): Promise<void> {
    const cuisines = await listCuisines(database, status);
    const options = ['', ...cuisines].map((value) => ({
      value,
      label: value || text.anyCuisine,
      icon: getCuisineIcon(value),
    }));
    const choice = await showMenu({ title: text.cuisine, options, selectedValue: cuisine ?? '' });
    if (choice !== null) store.setState({ cuisine: choice || null });
  }

  async function chooseSort(): Promise<void> {
    const choice = await showMenu({
      title: text.sort,
      options: [...SORT_CHOICES],
      selectedValue: sort,
    });
    if (choice) store.setState({ sort: choice });
  }

  return (
    <ChipRow>
      {store.getInitialState().status === 'all' &&
        STATUSES.map((option) => (
          <Chip
            key={option}
            label={text.statuses[option]}
            isSelected={option === status}
            onPress={() => store.setState({ status: option })}
          />
        ))}
      <Chip
        hasMenu
        label={cuisine ?? text.cuisine}
        accessibilityLabel={formatLabelledValue(text.cuisine, cuisine ?? text.anyCuisine)}
        isSelected={cuisine !== null}
        onPress={() => chooseCuisine().catch(() => showToast(errors.readTitle))}
      />
      <Chip
        icon="swap-vert"
        label={sort === 'lastVisit' ? '' : text.sorts[sort]}
        accessibilityLabel={formatLabelledValue(text.sort, text.sorts[sort])}
        onPress={chooseSort}
      />
    </ChipRow>
  );
}
