import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Does nothing while an earlier `action` is still running, as after a double tap. */
  runExclusive(action: () => Promise<void>): Promise<void>;
}

export function useExclusiveAction(): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isLockedRef = useRef(false);

  function setLocked(isLocked: boolean): void {
    isLockedRef.current = isLocked;
    setIsRunning(isLocked);
  }

  return {
    isRunning,
    async runExclusive(action) {
      if (isLockedRef.current) return;
      setLocked(true);
      await action().finally(() => setLocked(false));
    },
  };
}
