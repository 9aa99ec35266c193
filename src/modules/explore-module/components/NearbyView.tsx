import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';

import type { PlaceSearch } from '@/adapters/place-search';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Stack } from '@/components/Stack';
import { VirtualList } from '@/components/VirtualList';
import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';
import { useRuntime } from '@/context/runtime';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useNearbyRows } from '../hooks/useNearbyRows';
import { useRowActions } from '../hooks/useRowActions';
import type { NearbyCache } from '../services/nearby-cache';
import type { Origin } from '../services/origin-store';
import type { NearbyRow } from '../utils/nearby-rows';
import { DEFAULT_RADIUS_M } from '../utils/search-area';
import { FilterBar } from './FilterBar';
import { NearbyCard } from './NearbyCard';
import { NearbyHeader } from './NearbyHeader';
import { NearbyMap } from './NearbyMap';
import { SearchMessage } from './SearchMessage';

interface NearbyViewProps {
  origin: Origin;
  cache: StoreApi<NearbyCache>;
  /** Null while no search is possible. */
  placeSearch: PlaceSearch | null;
  headerActions: ReactNode;
  /** Shown above the first row. */
  notices: ReactNode;
  /** The footer, or the top of the list in a short window. */
  mapsButton: ReactNode;
}

/** The map and the list of places around `origin`. */
export function NearbyView({
  origin,
  cache,
  placeSearch,
  headerActions,
  notices,
  mapsButton,
}: NearbyViewProps): ReactElement {
  const palette = usePalette();
  const { MapView } = useRuntime();
  const isShortWindow = useIsShortWindow();
  const rowActions = useRowActions();
  const listRef = useRef<FlashListRef<NearbyRow>>(null);
  const [radiusM, setRadiusM] = useState(DEFAULT_RADIUS_M);
  const [cuisine, setCuisine] = useState<string | null>(null);
  const [selectedRowId, setSelectedRowId] = useState<string | null>(null);
  const [isMapVisible, setIsMapVisible] = useState(MapView !== null);

  const area = { center: origin, radiusM };
  const nearby = useNearbyRows(cache, placeSearch, area, cuisine);
  const { rows, cuisines } = nearby;

  // The nearest rows and the status of a new search are at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [radiusM, cuisine, origin.label, placeSearch]);

  function selectRow(rowId: string): void {
    setSelectedRowId(rowId);
    const index = rows.findIndex((row) => row.id === rowId);
    void listRef.current?.scrollToIndex({ index, viewOffset: -SPACE.xs, animated: true });
  }

  return (
    <ScreenFrame
      footer={!isShortWindow && mapsButton}
      header={
        <NearbyHeader
          origin={origin}
          placeCount={rows.length}
          radiusM={radiusM}
          actions={headerActions}
          onChangeRadius={setRadiusM}
        />
      }
    >
      {isMapVisible && (
        <NearbyMap area={area} rows={rows} selectedRowId={selectedRowId} onSelectRow={selectRow} />
      )}
      <View style={[styles.sheet, { backgroundColor: palette.background }]}>
        <FilterBar
          cuisines={cuisines}
          selectedCuisine={cuisine}
          isMapVisible={isMapVisible}
          onSelectCuisine={setCuisine}
          onToggleMap={() => setIsMapVisible(!isMapVisible)}
        />
        <VirtualList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <NearbyCard row={item} isSelected={item.id === selectedRowId} actions={rowActions} />
          )}
          ListHeaderComponent={
            <Stack gap="md" style={styles.messages}>
              {notices}
              <SearchMessage
                nearby={nearby}
                radiusM={radiusM}
                cuisine={cuisine}
                onChangeRadius={setRadiusM}
                onClearCuisine={() => setCuisine(null)}
              />
              {isShortWindow && mapsButton}
              {/* Adds the gap before the first row only when there is a message. */}
              <View />
            </Stack>
          }
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  messages: { paddingTop: SPACE.xs },
});
