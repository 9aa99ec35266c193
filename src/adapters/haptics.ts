import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects these calls, which needs no handling.

export function playSelectionHaptic(): void {
  void Promise.allSettled([selectionAsync()]);
}

export function playSuccessHaptic(): void {
  void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
}
