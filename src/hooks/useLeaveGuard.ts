import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStackNavigation } from './useStackNavigation';

/**
 * While `hasUnsavedChanges`, every way of leaving the screen waits for `confirmLeave`.
 * Returns the function that turns the guard off and then calls `navigate`, for use after a save.
 */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  confirmLeave: () => Promise<boolean>,
): (navigate: () => void) => void {
  const navigation = useStackNavigation();
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);

  usePreventRemove(hasUnsavedChanges && !exit, async ({ data }) => {
    if (await confirmLeave()) setExit({ navigate: () => navigation.dispatch(data.action) });
  });
  useEffect(() => exit?.navigate(), [exit]);

  return (navigate) => setExit({ navigate });
}
