import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Stack } from '@/components/Stack';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import { TABLE_NAMES, type RecordCounts } from '../utils/backup-format';

interface CountsComparisonProps {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

const text = strings.backup.confirm;

/** A table of what this phone holds beside what the backup holds. */
export function CountsComparison({
  currentCounts,
  backupCounts,
}: CountsComparisonProps): ReactElement {
  const palette = usePalette();
  const cellProps = {
    isTabular: true,
    maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
    style: styles.countCell,
  };

  return (
    <Stack gap="sm" style={[styles.table, { backgroundColor: palette.background }]}>
      <Stack aria-hidden isRow gap="xs">
        <Stack style={styles.nameCell} />
        <AppText {...cellProps} variant="captionStrong" color="mutedText">
          {text.thisPhone}
        </AppText>
        <AppText {...cellProps} variant="captionStrong" color="link">
          {text.backup}
        </AppText>
      </Stack>
      <Divider />
      {TABLE_NAMES.map((table) => {
        const currentCount = text.formatNumber(currentCounts[table]);
        const backupCount = text.formatNumber(backupCounts[table]);
        return (
          <Stack
            key={table}
            accessible
            aria-label={text.formatRowLabel(text.tables[table], currentCount, backupCount)}
            isRow
            gap="xs"
          >
            <AppText {...cellProps} style={styles.nameCell}>
              {text.tables[table]}
            </AppText>
            <AppText {...cellProps} color="mutedText">
              {currentCount}
            </AppText>
            <AppText {...cellProps} variant="bodyStrong">
              {backupCount}
            </AppText>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  table: { padding: SPACE.md, borderRadius: RADIUS.card },
  nameCell: { flex: 1 },
  countCell: { flex: 1, textAlign: 'right' },
});
