import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { AddPhotoTile, EditablePhoto } from '@/modules/photo-module/components/EditablePhoto';

import { useVisitField } from '../hooks/useVisitField';
import type { VisitPhotos } from '../hooks/useVisitPhotos';

interface VisitPhotosCardProps {
  photos: VisitPhotos;
}

const text = strings.photo;

export function VisitPhotosCard({ photos }: VisitPhotosCardProps): ReactElement {
  const [photoFiles, setPhotoFiles] = useVisitField('photos');
  return (
    <Card>
      <Stack isRow isSpread>
        <AppText role="heading" variant="title">
          {text.title}
        </AppText>
        <AppText variant="secondary" color="mutedText">
          {text.formatUsage(photoFiles.length)}
        </AppText>
      </Stack>
      <Stack isRow isWrapping gap="sm">
        {photoFiles.map(({ id, fileName }, index) => (
          <EditablePhoto
            key={id}
            fileName={fileName}
            removeLabel={text.formatRemove(index + 1)}
            onRemove={() => setPhotoFiles(photoFiles.filter((photo) => photo.id !== id))}
          />
        ))}
        <AddPhotoTile
          label={text.add}
          isBusy={photos.isImporting}
          onPress={() => photos.addPhotos({ itemId: null })}
        />
      </Stack>
    </Card>
  );
}
