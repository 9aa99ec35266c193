import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface ToastProps {
  message: string;
  onExpire(): void;
}

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 60;
/** Clears the tab bar and the footer of a screen. */
const BOTTOM_CLEARANCE = 88;
const TOAST_ENTRANCE = FadeInDown.duration(160);

export function Toast({ message, onExpire }: ToastProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(
      onExpire,
      BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [message, onExpire]);

  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE;
  return (
    <Animated.View
      entering={TOAST_ENTRANCE}
      style={[styles.toast, { bottom, backgroundColor: palette.text }]}
    >
      <AppText role="alert" variant="bodyStrong" color="card">
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.input,
    pointerEvents: 'none',
  },
});
