import { useCallback, useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

import { useDependencies } from '@/infrastructure/dependencies';
import { createTimerSlot } from '@/infrastructure/timerSlot';

const IDLE_DURATION_MS = 700;

type TapGuard = {
  /** Disable the screen's buttons while this is true. */
  isGuardActive: boolean;
  /** Spread these on a view that contains the whole screen. */
  guardProps: Pick<ViewProps, 'onStartShouldSetResponderCapture'>;
};

/** Stays active from mount until no touch has started for `IDLE_DURATION_MS`. */
export function useTapGuard(): TapGuard {
  const { clock } = useDependencies();
  const [timer] = useState(() => createTimerSlot(clock));
  const [isGuardActive, setIsGuardActive] = useState(true);

  const restartTimer = useCallback(
    () => timer.scheduleCallback(clock.getTime() + IDLE_DURATION_MS, () => setIsGuardActive(false)),
    [clock, timer],
  );

  useEffect(() => {
    restartTimer();
    return timer.cancelTimer;
  }, [restartTimer, timer]);

  function observeTouchStart(): boolean {
    if (isGuardActive) restartTimer();
    return false;
  }

  return { isGuardActive, guardProps: { onStartShouldSetResponderCapture: observeTouchStart } };
}
