import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/sizes';
import { useBottomInset } from '@/hooks/useLayoutMetrics';

export interface VirtualListProps<Row> extends FlashListProps<Row> {
  /** Extra room below the last row, such as `FLOATING_BUTTON_CLEARANCE`. */
  bottomClearance?: number;
  ref?: Ref<FlashListRef<Row>>;
}

/** A virtualized list with the screen margins and a gap between rows. */
export function VirtualList<Row>({
  bottomClearance = SPACE.lg,
  ...listProps
}: VirtualListProps<Row>): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // When enabled, a row that is added or sorted to the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowGap}
      contentContainerStyle={{
        paddingHorizontal: SPACE.lg,
        paddingTop: SPACE.md,
        paddingBottom: bottomClearance + bottomInset,
      }}
      {...listProps}
    />
  );
}

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: SPACE.md },
});
