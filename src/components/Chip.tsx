import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  /** Empty for a chip that shows only its icon, which then needs `accessibilityLabel`. */
  label: string;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Tints the chip. A selected chip without a tone takes the primary colour. */
  tone?: Tone;
  isSelected?: boolean;
  isDisabled?: boolean;
  hasMenu?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  tone,
  isSelected,
  isDisabled,
  hasMenu,
  onPress,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const [foreground, background, border] = selectColors(tone, isSelected);
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: palette[background], borderColor: palette[border] },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        {label !== '' && (
          <AppText variant="label" color={foreground} numberOfLines={1}>
            {label}
          </AppText>
        )}
        {hasMenu && <Icon name="arrow-drop-down" size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

function selectColors(
  tone?: Tone,
  isSelected?: boolean,
): [foreground: ColorName, background: ColorName, border: ColorName] {
  if (tone) return [tone, `${tone}Tint`, isSelected ? tone : `${tone}Tint`];
  return isSelected ? ['onPrimary', 'primary', 'primary'] : ['text', 'card', 'border'];
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 256, paddingVertical: SPACE.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
