import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { HEADING_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface StatusMessageProps {
  icon: IconName;
  /** `negative` marks an error, which is also announced. */
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons that offer a way forward. */
  children?: ReactNode;
}

/** An empty, no-match, error or done state. */
export function StatusMessage({
  icon,
  tone = 'link',
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  useAnnouncement(tone === 'negative' ? title : null);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} style={styles.tile} />
      <AppText
        role="heading"
        variant="amount"
        isCentered
        maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  tile: { alignSelf: 'center', marginBottom: SPACE.sm, borderRadius: RADIUS.sheet },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
});
