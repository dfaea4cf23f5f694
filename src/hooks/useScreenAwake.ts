import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { useDependencies } from '@/infrastructure/dependencies';

/** Keeps the display on while `isEnabled` is true and the screen has focus. */
export function useScreenAwake(isEnabled: boolean): void {
  const { keepScreenAwake } = useDependencies();
  const tag = useId();

  useFocusEffect(
    useCallback(
      () => (isEnabled ? keepScreenAwake(tag) : undefined),
      [isEnabled, keepScreenAwake, tag],
    ),
  );
}
