import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { BAR_MAX_FONT_SCALE, RADIUS } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { useLinks } from '@/hooks/useLinks';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { MAX_FILE_SIZE_MB, MAX_ROW_COUNT, type FileProblem } from '../utils/place-file-error';

interface ImportGuideProps {
  problem: FileProblem | null;
  isReading: boolean;
  onChooseFile(): void;
}

const SOURCES = ['google', 'mapstr', 'spreadsheet'] as const;
const TAKEOUT_URL = 'https://takeout.google.com/';

/** Explains how to get a file, and why the last one was refused. */
export function ImportGuide({ problem, isReading, onChooseFile }: ImportGuideProps): ReactElement {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const { openUrl } = useLinks();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('google');
  const text = strings.placeImport.guide;

  return (
    <ScreenFrame
      // A new problem remounts the scroll view, which brings the message at its top into view.
      key={problem?.title}
      isScrollable
      header={<ScreenHeader title={strings.placeImport.title} onBack={() => navigation.goBack()} />}
      footer={
        <Button
          icon="folder-open"
          label={problem ? text.chooseAnotherFile : text.chooseFile}
          isBusy={isReading}
          onPress={onChooseFile}
        />
      }
    >
      <View>
        {problem ? (
          <StatusMessage icon="error-outline" tone="negative" {...problem} />
        ) : (
          <StatusMessage icon="bookmarks" tone="idea" title={text.title} message={text.message} />
        )}
      </View>
      <SegmentedControl
        label={text.sourceLabel}
        options={SOURCES.map((value) => ({ value, label: text.sources[value].label }))}
        value={source}
        onChange={setSource}
      />
      <Card>
        {text.sources[source].steps.map((step, index) => (
          <Stack key={step} isRow gap="md" style={styles.step}>
            <View style={[styles.stepNumber, { backgroundColor: palette.linkTint }]}>
              <AppText variant="label" color="link" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {index + 1}
              </AppText>
            </View>
            <AppText>{step}</AppText>
          </Stack>
        ))}
        {source === 'google' && (
          <Button
            isCompact
            variant="secondary"
            icon="open-in-new"
            label={text.openTakeout}
            onPress={() => openUrl(TAKEOUT_URL)}
          />
        )}
      </Card>
      <AppText variant="caption" color="mutedText" isCentered>
        {text.formatLimits(MAX_FILE_SIZE_MB, MAX_ROW_COUNT)}
      </AppText>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
