import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { VirtualList } from '@/components/VirtualList';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';

import type { PlaceSelection } from '../hooks/usePlaceSelection';
import type { ImportPreview } from '../services/place-import-service';
import type { ImportedPlace } from '../utils/imported-place';
import { NewPlaceCard, UnnamedPlaceCard } from './ChoiceCards';
import { SavedPlaceCard, SkippedRowCard } from './ExcludedCards';
import { PlaceNameSheet } from './PlaceNameSheet';

export type ReviewSection = keyof typeof strings.placeImport.preview.sections;

interface ReviewListProps {
  section: ReviewSection;
  preview: ImportPreview;
  selection: PlaceSelection;
}

const text = strings.placeImport.preview;

export function ReviewList({ section, preview, selection }: ReviewListProps): ReactElement {
  if (section === 'new') return <NewPlaceList places={preview.newPlaces} selection={selection} />;
  if (section === 'unnamed') {
    return <UnnamedPlaceList places={preview.unnamedPlaces} selection={selection} />;
  }
  return section === 'saved' ? (
    <VirtualList
      data={preview.savedMatches}
      ListHeaderComponent={<SectionHelp message={text.sectionHelp.saved} />}
      renderItem={({ item }) => <SavedPlaceCard match={item} />}
    />
  ) : (
    <VirtualList
      data={preview.skippedRows}
      ListHeaderComponent={<SectionHelp message={text.sectionHelp.skipped} />}
      renderItem={({ item }) => <SkippedRowCard row={item} />}
    />
  );
}

interface PlaceListProps {
  places: ImportedPlace[];
  selection: PlaceSelection;
}

function NewPlaceList({ places, selection }: PlaceListProps): ReactElement {
  const { selectedPlaces, setSelected } = selection;
  const selectedCount = places.filter((place) => selectedPlaces.has(place)).length;
  const isAllSelected = selectedCount === places.length;
  return (
    <VirtualList
      data={places}
      ListHeaderComponent={
        <Stack isRow isSpread isWrapping style={styles.selectionBar}>
          <AppText variant="label" color="mutedText">
            {text.formatSelection(selectedCount, places.length)}
          </AppText>
          <Button
            isCompact
            variant="text"
            label={isAllSelected ? text.selectNone : text.selectAll}
            onPress={() => setSelected(places, !isAllSelected)}
          />
        </Stack>
      }
      renderItem={({ item }) => (
        <NewPlaceCard
          place={item}
          isSelected={selectedPlaces.has(item)}
          onSelect={(isSelected) => setSelected([item], isSelected)}
        />
      )}
    />
  );
}

function UnnamedPlaceList({ places, selection }: PlaceListProps): ReactElement {
  const [editedPlace, setEditedPlace] = useState<ImportedPlace | null>(null);
  const [editedName, setEditedName] = useState('');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(place: ImportedPlace): void {
    setEditedPlace(place);
    setEditedName(selection.typedNames.get(place) ?? '');
    setIsSheetVisible(true);
  }

  return (
    <>
      <VirtualList
        data={places}
        ListHeaderComponent={<SectionHelp message={text.sectionHelp.unnamed} />}
        renderItem={({ item }) => (
          <UnnamedPlaceCard
            place={item}
            typedName={selection.typedNames.get(item)}
            onPress={() => openSheet(item)}
          />
        )}
      />
      {editedPlace && (
        <PlaceNameSheet
          isVisible={isSheetVisible}
          place={editedPlace}
          name={editedName}
          onChangeName={setEditedName}
          onClose={() => {
            selection.setName(editedPlace, editedName);
            setIsSheetVisible(false);
          }}
        />
      )}
    </>
  );
}

function SectionHelp({ message }: { message: string }): ReactElement {
  return (
    <AppText variant="secondary" color="mutedText" style={styles.help}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  selectionBar: { marginTop: -SPACE.sm, marginBottom: SPACE.xs, paddingLeft: SPACE.xs },
  help: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md },
});
