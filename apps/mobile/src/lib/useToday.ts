import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from './calendarDate';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the `YYYY-MM-DD` date, also on a screen that stayed mounted in the background for days. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
