import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/FormTextField';
import { FLAG_STYLES } from '@/components/record-styles';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { AddPhotoTile, EditablePhoto } from '@/modules/photo-module/components/EditablePhoto';

import { useVisitField } from '../hooks/useVisitField';
import type { Dish } from '../utils/dish';
import type { VisitFormValues } from '../utils/visit-form-values';
import { FormRatingInput } from './FormRatingInput';
import { ItemNameField } from './ItemNameField';

interface ItemEditorProps {
  index: number;
  dishes: Dish[];
  isImportingPhoto: boolean;
  onAddPhoto(): void;
  onRemove(): void;
  onDone(): void;
}

const text = strings.visit.items;
const KIND_OPTIONS = (['dish', 'drink'] as const).map((value) => ({
  value,
  label: strings.common.kinds[value],
}));

/** All the fields of one item. It opens in place, so the draft includes what is being typed. */
export function ItemEditor({
  index,
  dishes,
  isImportingPhoto,
  onAddPhoto,
  onRemove,
  onDone,
}: ItemEditorProps): ReactElement {
  const [kind, setKind] = useVisitField(`items.${index}.kind`);
  const [flag, setFlag] = useVisitField(`items.${index}.flag`);
  const [photo, setPhoto] = useVisitField(`items.${index}.photo`);

  return (
    <Stack gap="sm">
      <ItemNameField index={index} dishes={dishes} />
      <FormRatingInput name={`items.${index}.rating`} label={text.rating} />
      <Stack isRow isWrapping gap="sm">
        {(['orderAgain', 'avoid'] as const).map((option) => (
          <Chip
            key={option}
            label={strings.common.flags[option]}
            icon={flag === option ? 'check' : FLAG_STYLES[option].icon}
            tone={flag === option ? FLAG_STYLES[option].tone : undefined}
            isSelected={flag === option}
            onPress={() => setFlag(flag === option ? 'none' : option)}
          />
        ))}
      </Stack>
      <SegmentedControl
        role="radio"
        label={text.kind}
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <FormTextField<VisitFormValues>
        name={`items.${index}.priceText`}
        label={text.price}
        inputMode="decimal"
      />
      <Stack isRow gap="sm">
        <FormTextField<VisitFormValues>
          name={`items.${index}.notes`}
          label={text.notes}
          multiline
          style={styles.fill}
        />
        {photo ? (
          <EditablePhoto
            fileName={photo.fileName}
            removeLabel={text.removePhoto}
            onRemove={() => setPhoto(null)}
          />
        ) : (
          <AddPhotoTile label={text.addPhoto} isBusy={isImportingPhoto} onPress={onAddPhoto} />
        )}
      </Stack>
      <Stack isRow isWrapping gap="sm">
        <Button
          isCompact
          variant="destructive"
          label={text.remove}
          onPress={onRemove}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          icon="check"
          label={strings.common.done}
          onPress={onDone}
          style={styles.action}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { flexGrow: 1 },
});
