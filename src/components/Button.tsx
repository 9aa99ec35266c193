import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { foreground: 'link', background: 'card', border: 'border' },
  destructive: { foreground: 'negative', background: 'negativeTint', border: 'negativeTint' },
  text: { foreground: 'link', background: null, border: null },
} satisfies Record<string, Record<string, ColorName | null>>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy = false,
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { foreground, background, border } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && {
          backgroundColor: palette[background],
          borderColor: palette[border],
          borderWidth: 1,
        },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[foreground]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />
      )}
      <AppText variant={isCompact ? 'bodyStrong' : 'title'} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.input,
  },
});
