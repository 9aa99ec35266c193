import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';

export interface OverlayProps {
  isVisible: boolean;
  /** Called for a tap outside, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  /** Called once the overlay has left the screen, when iOS can present something else. */
  onDismissed?: () => void;
  children: ReactNode;
}

/** The modal, scrim and keyboard avoidance that the dialog and the bottom sheet share. */
export function Overlay({ isVisible, onClose, onDismissed, children }: OverlayProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const wasVisibleRef = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // The Android modal has no onDismiss event.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !isVisible) notifyDismissed();
    wasVisibleRef.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingTop: insets.top + SPACE.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
});
