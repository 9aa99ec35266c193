import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** React Native's own mock never calls `onDismiss`, which the iOS modal calls once it is hidden. */
export default function ModalMock(props) {
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !props.visible) props.onDismiss?.();
    wasVisibleRef.current = props.visible;
  });
  return props.visible ? createElement('Modal', { ...props, 'aria-modal': true }) : null;
}
