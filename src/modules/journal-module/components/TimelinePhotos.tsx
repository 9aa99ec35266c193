import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';

interface TimelinePhotosProps {
  fileNames: string[];
}

const MAX_VISIBLE_PHOTOS = 3;
const PHOTO_GAP = 2;

/** The first photo, with up to two more beside it and a count of the rest. */
export function TimelinePhotos({ fileNames }: TimelinePhotosProps): ReactElement {
  const [leadFileName, ...sideFileNames] = fileNames.slice(0, MAX_VISIBLE_PHOTOS);
  const hiddenCount = fileNames.length - MAX_VISIBLE_PHOTOS;
  return (
    <View style={styles.collage}>
      {/* The lead photo is as wide as one side photo, or twice as wide as a column of two. */}
      <PhotoThumbnail
        fileName={leadFileName}
        style={[styles.photo, { flex: Math.max(sideFileNames.length, 1) }]}
      />
      {sideFileNames.length > 0 && (
        <View style={styles.column}>
          {sideFileNames.map((fileName, index) => (
            <PhotoThumbnail key={index} fileName={fileName} style={styles.photo} />
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <Badge tone="gold" label={strings.photo.formatMore(hiddenCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { aspectRatio: 1.9, flexDirection: 'row', gap: PHOTO_GAP },
  column: { flex: 1, gap: PHOTO_GAP },
  photo: { flex: 1, borderRadius: 0 },
  hiddenCount: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
});
