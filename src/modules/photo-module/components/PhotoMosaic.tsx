import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoMosaicProps {
  fileNames: string[];
}

const TILE_COUNT = 3;

/** One large photo and up to two small ones. Each opens the viewer on all of `fileNames`. */
export function PhotoMosaic({ fileNames }: PhotoMosaicProps): ReactElement {
  const navigation = useStackNavigation();
  const hiddenCount = fileNames.length - TILE_COUNT;

  const [largeTile, ...smallTiles] = fileNames.slice(0, TILE_COUNT).map((fileName, index) => (
    <Touchable
      key={fileName}
      label={strings.photo.formatPosition(index + 1, fileNames.length)}
      onPress={() => navigation.navigate('PhotoViewer', { fileNames, initialIndex: index })}
      style={index === 0 ? styles.largeTile : styles.fill}
    >
      <PhotoThumbnail fileName={fileName} style={styles.photo} />
      {hiddenCount > 0 && index === TILE_COUNT - 1 && (
        <View style={styles.badge}>
          <Badge tone="gold" label={strings.photo.formatMore(hiddenCount)} />
        </View>
      )}
    </Touchable>
  ));

  return (
    <View style={styles.mosaic}>
      {largeTile}
      {smallTiles.length > 0 && <View style={styles.column}>{smallTiles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: SPACE.sm, aspectRatio: 2 },
  column: { flex: 1, gap: SPACE.sm },
  largeTile: { flex: 2 },
  fill: { flex: 1 },
  photo: { flex: 1, borderRadius: RADIUS.card },
  badge: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
});
