import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDependencies } from '@/infrastructure/dependencies';

/**
 * Calls `onInterrupt` when the app leaves the foreground, and when the screen loses focus or
 * unmounts. A change of `onInterrupt` also calls the previous function, so pass a stable one.
 */
export function useInterruption(onInterrupt: () => void): void {
  const { appState } = useDependencies();

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appState.subscribeToDeactivation(onInterrupt);
      return () => {
        unsubscribe();
        onInterrupt();
      };
    }, [appState, onInterrupt]),
  );
}
