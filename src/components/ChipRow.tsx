import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/sizes';

interface ChipRowProps {
  children: ReactNode;
}

/** Scrolls sideways, to the edges of a parent whose horizontal padding is `SPACE.lg`. */
export function ChipRow({ children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
