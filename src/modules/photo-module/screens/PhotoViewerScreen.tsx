import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import type { StackScreenProps } from '@/types/routes';

import { ZoomablePhoto } from '../components/ZoomablePhoto';

const text = strings.photo;

export function PhotoViewerScreen({
  route,
  navigation,
}: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { fileNames, initialIndex } = route.params;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const listRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={[styles.screen, { backgroundColor: palette.viewerBackground }]}>
      <FlatList
        ref={listRef}
        data={fileNames}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        // Only the current photo and its neighbours are decoded.
        initialNumToRender={1}
        windowSize={3}
        initialScrollIndex={initialIndex}
        keyExtractor={(fileName) => fileName}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            fileName={item}
            label={text.formatPosition(index + 1, fileNames.length)}
            width={width}
            height={height}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <Stack isRow style={[styles.bar, { top: insets.top + SPACE.sm }]}>
        <IconButton
          variant="overPhoto"
          icon="close"
          label={strings.common.close}
          onPress={navigation.goBack}
        />
      </Stack>
      {fileNames.length > 1 && !isZoomed && (
        <Stack isRow isSpread style={[styles.bar, { bottom: insets.bottom + SPACE.lg }]}>
          <IconButton
            variant="overPhoto"
            icon="chevron-left"
            label={text.previous}
            isDisabled={currentIndex <= 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <Badge tone="gold" label={text.formatPosition(currentIndex + 1, fileNames.length)} />
          <IconButton
            variant="overPhoto"
            icon="chevron-right"
            label={text.next}
            isDisabled={currentIndex >= fileNames.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
});
