import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/sizes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

/** One choice in a bottom sheet. */
export function OptionRow({
  label,
  detail,
  icon,
  isSelected,
  isDestructive,
  onPress,
}: OptionRowProps): ReactElement {
  const plainColor = isDestructive ? 'negative' : 'text';
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} size={36} tone={isDestructive ? 'negative' : 'link'} />}
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'link' : plainColor}
        style={styles.label}
      >
        {label}
      </AppText>
      {isSelected && <Icon name="check" color="link" />}
      {detail !== undefined && (
        <AppText variant="label" color="mutedText">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  label: { flex: 1 },
});
