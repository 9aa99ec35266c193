import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  /** `gold` is for use over a photo or the header. */
  tone: Tone | 'gold';
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const foreground = tone === 'gold' ? 'navy' : tone;
  const backgroundColor = tone === 'gold' ? palette.gold : palette[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
