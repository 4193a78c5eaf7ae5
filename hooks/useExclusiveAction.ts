import { useRef, useState } from 'react';

/** Returns `action` guarded against a second call while it runs, and whether it is running. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
): [runAction: (...args: Arguments) => Promise<void>, isRunning: boolean] {
  // State alone would not block a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
