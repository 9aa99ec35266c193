import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function FloatingButton({ label, icon, onPress }: FloatingButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: palette.gold, boxShadow: `0 6px 16px ${palette.strongShadow}` },
      ]}
    >
      <Icon name={icon} size={22} color="navy" />
      <AppText variant="title" color="navy" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.lg + SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
