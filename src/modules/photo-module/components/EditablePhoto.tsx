import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { PhotoThumbnail } from './PhotoThumbnail';

interface EditablePhotoProps {
  fileName: string;
  removeLabel: string;
  onRemove(): void;
}

interface AddPhotoTileProps {
  label: string;
  isBusy: boolean;
  onPress(): void;
}

const TILE_SIZE = 72;

export function EditablePhoto({
  fileName,
  removeLabel,
  onRemove,
}: EditablePhotoProps): ReactElement {
  const palette = usePalette();
  return (
    <View>
      <PhotoThumbnail fileName={fileName} size={TILE_SIZE} />
      <Touchable label={removeLabel} onPress={onRemove} style={styles.removeTarget}>
        <View style={[styles.removeIcon, { backgroundColor: palette.photoScrim }]}>
          <Icon name="close" size={16} color="onHeader" />
        </View>
      </Touchable>
    </View>
  );
}

export function AddPhotoTile({ label, isBusy, onPress }: AddPhotoTileProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.addTile, { backgroundColor: palette.linkTint }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.link} />
      ) : (
        <Icon name="add-a-photo" size={28} color="link" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACE.xs,
  },
  removeIcon: { padding: SPACE.xs, borderRadius: RADIUS.pill },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
