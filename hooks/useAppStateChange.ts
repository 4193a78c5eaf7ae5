import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `state`. */
export function useAppStateChange(state: 'active' | 'background', listener: () => void): void {
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (newState) => {
      if (newState === state) callListener();
    });
    return () => subscription.remove();
  }, [state]);
}
