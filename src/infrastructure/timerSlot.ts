import type { CancelTimer, Clock } from './clock';

/** Holds at most one pending timer: `scheduleCallback` cancels the previous one. */
export type TimerSlot = {
  scheduleCallback: (deadlineMs: number, callback: () => void) => void;
  cancelTimer: () => void;
};

export function createTimerSlot(clock: Clock): TimerSlot {
  let cancelPendingTimer: CancelTimer | undefined;

  return {
    scheduleCallback(deadlineMs, callback) {
      cancelPendingTimer?.();
      cancelPendingTimer = clock.scheduleCallback(deadlineMs, callback);
    },
    cancelTimer() {
      cancelPendingTimer?.();
    },
  };
}
