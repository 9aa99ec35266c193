import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import { useLinks } from '@/hooks/useLinks';

import type { ImportedPlace } from '../utils/imported-place';
import { describeLocation } from '../utils/place-location';

interface PlaceNameSheetProps {
  isVisible: boolean;
  place: ImportedPlace;
  name: string;
  onChangeName(name: string): void;
  /** Every way of closing the sheet keeps `name`. */
  onClose(): void;
}

export function PlaceNameSheet({
  isVisible,
  place,
  name,
  onChangeName,
  onClose,
}: PlaceNameSheetProps): ReactElement {
  const { openUrl, openDirections } = useLinks();
  const text = strings.placeImport.preview;
  const link = place.mapUrl ?? place.website;
  return (
    <BottomSheet
      title={text.nameTitle}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={strings.common.done} onPress={onClose} />}
    >
      <TextField
        autoFocus
        label={text.nameLabel}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={onChangeName}
        onSubmitEditing={onClose}
      />
      <Stack isRow isSpread isWrapping gap="sm">
        <AppText variant="secondary" color="mutedText" numberOfLines={2}>
          {describeLocation(place)}
        </AppText>
        <Chip
          icon="open-in-new"
          tone="link"
          label={text.openLink}
          onPress={() => (link ? openUrl(link) : openDirections(place))}
        />
      </Stack>
    </BottomSheet>
  );
}
