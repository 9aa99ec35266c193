import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapMarker } from '@/adapters/MapView';
import { BAR_MAX_FONT_SCALE, RADIUS } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useIsDark, usePalette } from '@/context/preferences';
import { useRuntime } from '@/context/runtime';
import { getCuisineIcon } from '@/utils/cuisine-icon';

import type { NearbyRow } from '../utils/nearby-rows';
import type { SearchArea } from '../utils/search-area';

interface NearbyMapProps {
  area: SearchArea;
  /** Nearest first. */
  rows: NearbyRow[];
  selectedRowId: string | null;
  onSelectRow(rowId: string): void;
}

/** Each marker is a native bitmap. */
const MAX_MARKER_COUNT = 150;
/** The map takes a share of the window height that the header and the tab bar leave. */
const BARS_HEIGHT = 280;
const MAP_HEIGHT_RATIO = 0.38;

/** The map extends under the rounded corners of the header above it and of the list below it. */
export function NearbyMap({
  area,
  rows,
  selectedRowId,
  onSelectRow,
}: NearbyMapProps): ReactElement {
  const { MapView } = useRuntime();
  const palette = usePalette();
  const isDark = useIsDark();
  const isFocused = useIsFocused();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const barsHeight = BARS_HEIGHT * Math.min(fontScale, BAR_MAX_FONT_SCALE);
  const height = (windowHeight - barsHeight) * MAP_HEIGHT_RATIO + 2 * RADIUS.sheet;

  return (
    <View style={[styles.frame, { height, backgroundColor: palette.neutralTint }]}>
      {/* A map that stayed mounted could request tiles while another screen is shown. */}
      {MapView && isFocused && (
        <MapView
          {...area}
          markers={rows.slice(0, MAX_MARKER_COUNT).map(createMarker)}
          selectedMarkerId={selectedRowId}
          isDark={isDark}
          coveredEdgeHeight={RADIUS.sheet}
          onSelectMarker={onSelectRow}
        />
      )}
    </View>
  );
}

function createMarker({ id, name, category, lat, lng, savedPlace }: NearbyRow): MapMarker {
  const isSaved = savedPlace !== null;
  const label = strings.explore.formatMarker(name, isSaved);
  return { id, name, label, lat, lng, isSaved, icon: getCuisineIcon(category) };
}

const styles = StyleSheet.create({
  frame: { marginVertical: -RADIUS.sheet },
});
