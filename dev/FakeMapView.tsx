import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/adapters/MapView';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

/** Lists the markers in the map's space, with the shapes and colours of the real ones. */
export function FakeMapView({
  markers,
  selectedMarkerId,
  coveredEdgeHeight,
  onSelectMarker,
}: MapViewProps): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      aria-label="Map"
      contentContainerStyle={[styles.list, { paddingVertical: coveredEdgeHeight + SPACE.sm }]}
    >
      {markers.length === 0 && (
        <View style={styles.placeholder}>
          <Icon name="map" size={40} color="inactiveIcon" />
        </View>
      )}
      {markers.map(({ id, name, label, icon, isSaved }) => (
        <Touchable
          key={id}
          label={label}
          aria-selected={id === selectedMarkerId}
          onPress={() => onSelectMarker(id)}
          style={[styles.marker, id === selectedMarkerId && { backgroundColor: palette.card }]}
        >
          <View
            style={[
              styles.pin,
              { backgroundColor: isSaved ? palette.gold : palette.navy },
              { borderColor: palette.onHeader, borderRadius: isSaved ? RADIUS.input : RADIUS.pill },
            ]}
          >
            <Icon name={icon} size={16} color={isSaved ? 'navy' : 'onHeader'} />
          </View>
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {name}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.md },
  placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  marker: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.input,
  },
  pin: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
