import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';
import { useBottomInset } from '@/hooks/useLayoutMetrics';

interface ScreenFrameProps {
  header?: ReactNode;
  /** The main action. It stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Puts `children` in a padded scroll view that keeps the focused input above the keyboard. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Room below the focused input for its error message or suggestions. */
const FOCUSED_INPUT_MARGIN = 64;

export function ScreenFrame({
  header,
  footer,
  isScrollable,
  children,
}: ScreenFrameProps): ReactElement {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACE.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
            style={[
              styles.footer,
              {
                backgroundColor: palette.card,
                borderColor: palette.border,
                paddingBottom: SPACE.md + bottomInset,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, borderTopWidth: 1 },
});
