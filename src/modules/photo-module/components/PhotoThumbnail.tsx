import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { RADIUS } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';
import { useRuntime } from '@/context/runtime';

interface PhotoThumbnailProps {
  fileName: string | null | undefined;
  /** Shown when there is no photo or its file is missing. */
  fallbackIcon?: IconName;
  /** The edge of a square thumbnail. Without it, `style` sets the dimensions. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_ICON_SIZE = 36;

export function PhotoThumbnail({
  fileName,
  fallbackIcon = 'image-not-supported',
  size,
  style,
}: PhotoThumbnailProps): ReactElement {
  const palette = usePalette();
  const { files } = useRuntime();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: palette.linkTint },
        style,
      ]}
    >
      {fileName && fileName !== failedFileName ? (
        <Image
          source={{ uri: files.photos.getUri(fileName) }}
          recyclingKey={fileName}
          // A disk cache would keep a copy of a photo after its deletion.
          cachePolicy="memory"
          // Otherwise iOS decodes and caches every photo at full size.
          enforceEarlyResizing={size !== undefined}
          onError={() => setFailedFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={fallbackIcon}
          size={size ? Math.min(size / 2, MAX_ICON_SIZE) : MAX_ICON_SIZE}
          color="link"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
  },
});
