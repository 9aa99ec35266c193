import { useEffect, useState } from 'react';

import { useRuntime } from '@/context/runtime';

/** Null until the first reading. A reading that fails counts as online. */
export function useIsOnline(): boolean | null {
  const { connectivity } = useRuntime();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);

  useEffect(() => {
    // An event that arrives during the first reading is newer than that reading.
    const applyReading = (reading: boolean): void => setIsOnline((current) => current ?? reading);
    connectivity.readIsOnline().then(applyReading, () => applyReading(true));
    return connectivity.addListener(setIsOnline);
  }, [connectivity]);

  return isOnline;
}
