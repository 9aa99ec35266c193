import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HEADING_MAX_FONT_SCALE, SPACE } from '@/constants/sizes';

import { AppText } from './AppText';
import { Stack } from './Stack';

interface FirstUseMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons that offer a way forward. */
  children: ReactNode;
}

/** The illustrated state of a tab that has nothing in it yet. */
export function FirstUseMessage({
  illustration,
  title,
  message,
  children,
}: FirstUseMessageProps): ReactElement {
  return (
    <Stack gap="xl" style={styles.container}>
      {illustration}
      <Stack gap="sm">
        <AppText
          role="heading"
          variant="heading"
          isCentered
          maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      </Stack>
      <Stack gap="md">{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
