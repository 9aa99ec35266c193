import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/context/runtime';
import { getLocalDate, toLocalTime } from '@/utils/dates';

/** Returns the phone's date as "YYYY-MM-DD", read again when the app returns to the foreground. */
export function useToday(): string {
  const { getNow } = useRuntime();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(toLocalTime(getNow())));
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
