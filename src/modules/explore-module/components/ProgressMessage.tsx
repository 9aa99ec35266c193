import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

interface ProgressMessageProps {
  message: string;
  /** Shows one line, which leaves room for other content. */
  isCompact: boolean;
}

export function ProgressMessage({ message, isCompact }: ProgressMessageProps): ReactElement {
  const palette = usePalette();
  return (
    <Stack isRow={isCompact} gap="md" style={isCompact ? styles.compact : styles.full}>
      <ActivityIndicator aria-hidden size={isCompact ? 'small' : 'large'} color={palette.link} />
      <AppText aria-live="polite" color="mutedText" isCentered={!isCompact}>
        {message}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  compact: { padding: SPACE.xs },
  full: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.xxl * 2 },
});
