import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

/** A row of a flush card that opens something, as on the Settings tab. */
export function ActionRow({
  icon,
  title,
  subtitle,
  value,
  isDestructive,
  isBusy = false,
  onPress,
}: ActionRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} size={36} tone={isDestructive ? 'negative' : 'link'} />
      <Stack isFilling>
        <Stack isRow isSpread isWrapping gap="xs">
          <AppText variant="bodyStrong" color={isDestructive ? 'negative' : 'text'}>
            {title}
          </AppText>
          {value !== undefined && <AppText color="mutedText">{value}</AppText>}
        </Stack>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </Stack>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.link} />
      ) : (
        <Icon name="chevron-right" color="inactiveIcon" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
});
