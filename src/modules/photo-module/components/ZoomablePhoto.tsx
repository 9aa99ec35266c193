import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';

interface ZoomablePhotoProps {
  fileName: string;
  label: string;
  width: number;
  height: number;
  /** While zoomed, a drag pans the photo and no longer pages. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

export function ZoomablePhoto({
  fileName,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const { files } = useRuntime();
  const [isMissing, setIsMissing] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      scale.set(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      offsetX.set(withTiming((width / 2 - x) * (targetScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (targetScale - 1)));
      scheduleOnRN(onZoomChange, targetScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  if (isMissing) {
    return (
      <View style={[styles.placeholder, { width, height }]}>
        <Icon name="image-not-supported" size={48} color="onHeaderMuted" />
        <AppText color="onHeaderMuted" isCentered>
          {strings.photo.missing}
        </AppText>
      </View>
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={{ uri: files.photos.getUri(fileName) }}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onError={() => setIsMissing(true)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Limits `offset` so that a page of `size`, enlarged by `scale`, still covers the screen. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  fill: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
});
