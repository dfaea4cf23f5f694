import type { CancelTimer, Clock } from './clock';

/** Holds at most one pending timer: `schedule` cancels the previous one. */
export type TimerSlot = {
  schedule: (deadlineMs: number, callback: () => void) => void;
  cancel: () => void;
};

export function createTimerSlot(clock: Clock): TimerSlot {
  let cancelTimer: CancelTimer | undefined;

  return {
    schedule(deadlineMs, callback) {
      cancelTimer?.();
      cancelTimer = clock.schedule(deadlineMs, callback);
    },
    cancel() {
      cancelTimer?.();
    },
  };
}
