import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `action` each time the collector comes back to the app. */
export function useOnReturn(action: () => void): void {
  const run = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && run());
    return () => subscription.remove();
  }, []);
}
