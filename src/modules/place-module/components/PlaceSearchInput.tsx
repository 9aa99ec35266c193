import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SearchInput } from '@/components/SearchInput';

import type { PlaceFilterStore } from '../hooks/usePlaceFilterStore';

interface PlaceSearchInputProps {
  label: string;
  store: PlaceFilterStore;
}

export function PlaceSearchInput({ label, store }: PlaceSearchInputProps): ReactElement {
  const searchText = useStore(store, (filter) => filter.searchText);
  return (
    <SearchInput
      isInHeader
      label={label}
      value={searchText}
      onChangeText={(text) => store.setState({ searchText: text })}
    />
  );
}
