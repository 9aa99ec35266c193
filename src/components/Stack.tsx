import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/sizes';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Lays the children out side by side, centred vertically. */
  isRow?: boolean;
  isWrapping?: boolean;
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
  /** Takes the remaining space of the parent. */
  isFilling?: boolean;
}

/** A flex container on the spacing scale. */
export function Stack({
  gap,
  isRow,
  isWrapping,
  isSpread,
  isFilling,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACE[gap] },
        isRow && styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        isFilling && styles.filling,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  filling: { flex: 1 },
});
