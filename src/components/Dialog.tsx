import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HEADING_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';
import { useIsNarrow } from '@/hooks/useLayoutMetrics';

import { AppText } from './AppText';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  title: string;
  message?: string;
}

/** A centred dialog with custom content. For a plain question, call `showDialog`. */
export function Dialog({ title, message, children, ...overlayProps }: DialogProps): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  return (
    <Overlay {...overlayProps}>
      <View style={[styles.frame, isNarrow && styles.narrowFrame]}>
        <ScrollView
          role="alertdialog"
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, { backgroundColor: palette.card }]}
          contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
        >
          <AppText role="heading" variant="amount" maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}>
            {title}
          </AppText>
          {message !== undefined && <AppText color="mutedText">{message}</AppText>}
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.xxl,
    pointerEvents: 'box-none',
  },
  narrowFrame: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.lg },
  narrowContent: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: RADIUS.sheet },
  content: { gap: SPACE.sm, padding: SPACE.xl },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
});
