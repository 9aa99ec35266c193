import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/sizes';
import { calculateDegreeSpan } from '@/utils/degree-span';
import type { Coordinates } from '@/utils/distance';

export interface MapMarker extends Coordinates {
  id: string;
  name: string;
  /** What a screen reader announces. */
  label: string;
  icon: keyof typeof MaterialIcons.glyphMap;
  isSaved: boolean;
}

export interface MapViewProps {
  center: Coordinates;
  radiusM: number;
  markers: MapMarker[];
  selectedMarkerId: string | null;
  isDark: boolean;
  /** Height of the top and of the bottom edge that other views cover. */
  coveredEdgeHeight: number;
  onSelectMarker(markerId: string): void;
}

interface PlaceMarkerProps {
  marker: MapMarker;
  isSelected: boolean;
  onPress(): void;
}

/** The visible span in radii: the circle's diameter and a margin. */
const VISIBLE_RADII = 2.3;
const CENTER_DOT_RADIUS_RATIO = 0.06;
const CIRCLE_FILL_ALPHA = '1a';
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Fills its parent with Google tiles. It must not mount without an API key. */
export function MapView({
  center,
  radiusM,
  markers,
  selectedMarkerId,
  isDark,
  coveredEdgeHeight,
  onSelectMarker,
}: MapViewProps): ReactElement {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const colorScheme = isDark ? 'dark' : 'light';
  const span = calculateDegreeSpan(center, radiusM * VISIBLE_RADII);
  return (
    <NativeMapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      provider={PROVIDER_GOOGLE}
      // The camera moves only when these values change, so the user can pan and zoom.
      region={{ ...toLatLng(center), latitudeDelta: span.lat, longitudeDelta: span.lng }}
      mapPadding={{ top: coveredEdgeHeight, bottom: coveredEdgeHeight, left: 0, right: 0 }}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        center={toLatLng(center)}
        radius={radiusM}
        strokeColor={palette.link}
        fillColor={palette.link + CIRCLE_FILL_ALPHA}
      />
      <Circle
        center={toLatLng(center)}
        radius={radiusM * CENTER_DOT_RADIUS_RATIO}
        strokeWidth={2}
        strokeColor={palette.onHeader}
        fillColor={palette.link}
      />
      {markers.map((marker) => {
        const isSelected = marker.id === selectedMarkerId;
        return (
          <PlaceMarker
            // A marker is drawn once, so a new appearance needs a new marker.
            key={[marker.id, marker.icon, marker.isSaved, isSelected].join()}
            marker={marker}
            isSelected={isSelected}
            onPress={() => onSelectMarker(marker.id)}
          />
        );
      })}
    </NativeMapView>
  );
}

/** A saved place is a gold square and a search result is a navy circle. */
function PlaceMarker({ marker, isSelected, onPress }: PlaceMarkerProps): ReactElement {
  // While `tracksViewChanges` is true, the map redraws the marker's bitmap on every frame.
  const [hasLayout, setHasLayout] = useState(false);
  const { gold, navy, onHeader } = LIGHT_PALETTE;
  return (
    <Marker
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={isSelected ? 2 : Number(marker.isSaved)}
      tracksViewChanges={!hasLayout}
      accessibilityLabel={marker.label}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)} style={styles.target}>
        <View
          style={[
            styles.pin,
            isSelected && styles.selectedPin,
            { backgroundColor: marker.isSaved ? gold : navy, borderColor: onHeader },
            { borderRadius: marker.isSaved ? RADIUS.input : RADIUS.pill },
          ]}
        >
          <MaterialIcons
            name={marker.icon}
            size={isSelected ? 24 : 16}
            color={marker.isSaved ? navy : onHeader}
          />
        </View>
      </View>
    </Marker>
  );
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  selectedPin: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
