import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Stack } from './Stack';

interface BottomSheetProps extends OverlayProps {
  title: string;
  /** Fills the screen and does not scroll, for `children` that hold their own list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
}

/** Reanimated skips this animation when the system asks for reduced motion. */
const SHEET_ENTRANCE = FadeInDown.duration(200);

export function BottomSheet({
  title,
  isFullHeight,
  footer,
  children,
  ...overlayProps
}: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps}>
      <Animated.View
        entering={SHEET_ENTRANCE}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: palette.card, paddingBottom: insets.bottom + SPACE.md },
        ]}
      >
        <Stack isRow isSpread style={styles.titleRow}>
          <AppText
            role="heading"
            variant="amount"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <IconButton icon="close" label={strings.common.close} onPress={overlayProps.onClose} />
        </Stack>
        {isFullHeight ? (
          <Stack isFilling gap="sm" style={styles.content}>
            {children}
          </Stack>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Stack gap="md">{children}</Stack>
          </ScrollView>
        )}
        {!!footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullHeight: { flex: 1 },
  titleRow: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  content: { paddingHorizontal: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
