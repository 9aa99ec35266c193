import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/palette';
import { RADIUS } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'mutedText', background: null },
  tinted: { foreground: 'link', background: 'linkTint' },
  header: { foreground: 'onHeader', background: 'headerControl' },
  overPhoto: { foreground: 'onHeader', background: 'photoScrim' },
} satisfies Record<string, Record<string, ColorName | null>>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
