import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { PagedList } from '@/components/PagedList';
import { StatusMessage } from '@/components/StatusMessage';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePagedDiaryQuery } from '@/hooks/useDiaryQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { PlaceFilterStore } from '../hooks/usePlaceFilterStore';
import { listPlaces, type PlaceListEntry } from '../services/place-list-service';
import { PlaceCard } from './PlaceCard';
import { PlaceFilterChips } from './PlaceFilterChips';

interface PlaceListProps {
  store: PlaceFilterStore;
  addLabel: string;
  /** Shown above the rows, except during a search. */
  reminders?: ReactNode;
}

const text = strings.place.noMatch;

export function PlaceList({ store, addLabel, reminders }: PlaceListProps): ReactElement {
  const navigation = useStackNavigation();
  const filter = useStore(store);
  const query = usePagedDiaryQuery(['places', filter], (runtime, offset) =>
    listPlaces(runtime, filter, offset),
  );
  const listRef = useRef<FlashListRef<PlaceListEntry>>(null);

  useEffect(
    () => store.subscribe(() => listRef.current?.scrollToOffset({ offset: 0, animated: false })),
    [store],
  );

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        keyExtractor={(place) => place.id}
        renderItem={renderPlace}
        ListHeaderComponent={
          <>
            {filter.searchText === '' && reminders}
            <View style={styles.chips}>
              <PlaceFilterChips store={store} />
            </View>
          </>
        }
        emptyContent={
          <StatusMessage icon="search-off" title={text.title} message={text.message}>
            <Button
              variant="secondary"
              label={text.clear}
              onPress={() => store.setState({ ...store.getInitialState(), sort: filter.sort })}
            />
            <Button
              variant="text"
              icon="add"
              label={addLabel}
              onPress={() =>
                navigation.navigate('PlaceEditor', {
                  prefill: { name: filter.searchText.trim() || undefined },
                })
              }
            />
          </StatusMessage>
        }
      />
      {query.rows?.length !== 0 && (
        <FloatingButton
          icon="add"
          label={addLabel}
          onPress={() => navigation.navigate('PlaceEditor', {})}
        />
      )}
    </>
  );
}

function renderPlace({ item }: { item: PlaceListEntry }): ReactElement {
  return <PlaceCard place={item} />;
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACE.sm },
});
