import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';
import { RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import type { Progress } from '../utils/task';

interface TaskProgressProps {
  progress: Progress;
}

/** A bar for a stage whose length is known, and a spinner for any other. */
export function TaskProgress({ progress }: TaskProgressProps): ReactElement {
  // A screen lock would suspend the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const palette = usePalette();
  const { stage, completedCount = 0, totalCount } = progress;
  const { label } = strings.backup.stages[stage];
  const percent = totalCount ? Math.floor((completedCount / totalCount) * 100) : undefined;

  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <Stack isRow isSpread gap="sm">
        <AppText variant="bodyStrong">{label}</AppText>
        {percent === undefined ? (
          <ActivityIndicator aria-hidden color={palette.link} />
        ) : (
          <AppText isTabular color="mutedText" style={styles.percent}>
            {strings.common.formatPercentage(percent)}
          </AppText>
        )}
      </Stack>
      <View style={[styles.track, { backgroundColor: palette.linkTint }]}>
        <View
          style={[styles.track, { width: `${percent ?? 0}%`, backgroundColor: palette.link }]}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  percent: { flexShrink: 0 },
  track: { height: SPACE.sm, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
