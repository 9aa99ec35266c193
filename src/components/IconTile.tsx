import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADIUS } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, size = 40, tone = 'link', style }: IconTileProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }, style]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
});
