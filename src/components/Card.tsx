import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card one button. */
  action?: { label: string; onPress(): void };
  /** Removes the padding and gap, for rows and photos that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ action, isFlush, style, children }: CardProps): ReactElement {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    isFlush ? styles.flush : styles.padded,
    {
      backgroundColor: palette.card,
      borderColor: palette.border,
      boxShadow: `0 1px 4px ${palette.shadow}`,
    },
    style,
  ];
  return action ? (
    <Touchable {...action} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { overflow: 'hidden' },
});
