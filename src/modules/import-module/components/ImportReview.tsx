import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { BAR_MAX_FONT_SCALE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';

import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { usePlaceSelection } from '../hooks/usePlaceSelection';
import {
  importPlaces,
  type ImportPreview,
  type ImportResult,
} from '../services/place-import-service';
import { ReviewList, type ReviewSection } from './ReviewList';

interface ImportReviewProps {
  preview: ImportPreview;
  onImported(result: ImportResult): void;
  onClose(): void;
}

/** Shows what a file holds and adds the chosen places. Going back closes the file. */
export function ImportReview({ preview, onImported, onClose }: ImportReviewProps): ReactElement {
  const text = strings.placeImport.preview;
  const rowCounts: [ReviewSection, number][] = [
    ['new', preview.newPlaces.length],
    ['unnamed', preview.unnamedPlaces.length],
    ['saved', preview.savedMatches.length],
    ['skipped', preview.skippedRows.length],
  ];
  const sections = rowCounts
    .filter(([, count]) => count > 0)
    .map(([value, count]) => ({ value, label: text.formatSection(text.sections[value], count) }));

  const confirmDiscard = useDiscardConfirmation();
  const { isWriting, runWrite } = useDiaryWrite();
  const selection = usePlaceSelection(preview);
  const [section, setSection] = useState(sections[0]?.value ?? 'new');
  const selectedCount = selection.selectedPlaces.size;
  const unnamedCount = preview.unnamedPlaces.length - selection.typedNames.size;
  const hasUnsavedPlaces = preview.newPlaces.length + preview.unnamedPlaces.length > 0;

  async function requestClose(): Promise<void> {
    if (isWriting) return;
    if (selection.typedNames.size === 0 || (await confirmDiscard())) onClose();
  }

  usePreventRemove(true, requestClose);

  const importFooter = (
    <>
      {unnamedCount > 0 && (
        <AppText
          variant="caption"
          color="mutedText"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {text.formatUnnamedLeft(unnamedCount)}
        </AppText>
      )}
      <Button
        label={text.formatAdd(selectedCount)}
        isBusy={isWriting}
        isDisabled={selectedCount === 0}
        onPress={() =>
          runWrite((runtime) => importPlaces(runtime, selection.listChosenPlaces()), onImported)
        }
      />
    </>
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={hasUnsavedPlaces ? strings.placeImport.title : text.nothingNew}
          subtitle={preview.fileName}
          onBack={requestClose}
        >
          {sections.length > 1 && (
            <SegmentedControl
              variant="header"
              label={text.sectionLabel}
              options={sections}
              value={section}
              onChange={setSection}
            />
          )}
        </ScreenHeader>
      }
      footer={
        hasUnsavedPlaces ? (
          importFooter
        ) : (
          <Button label={strings.placeImport.done.importAnother} onPress={onClose} />
        )
      }
    >
      <ReviewList key={section} section={section} preview={preview} selection={selection} />
    </ScreenFrame>
  );
}
