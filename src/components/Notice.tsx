import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface NoticeProps {
  icon: IconName;
  /** `negative` marks an error, which is also announced. */
  tone?: Tone;
  title: string;
  message?: string;
  /** Chips that act on the notice. */
  children?: ReactNode;
}

/** A tinted banner within a screen. */
export function Notice({
  icon,
  tone = 'link',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  useAnnouncement(tone === 'negative' ? title : null);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <Stack isFilling>
        <AppText variant="bodyStrong" color={tone}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="secondary">{message}</AppText>}
        {!!children && <View style={styles.actions}>{children}</View>}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    marginTop: SPACE.xs,
    marginBottom: -SPACE.xs,
  },
});
