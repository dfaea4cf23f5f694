export type CancelTimer = () => void;

export type Clock = {
  /** Returns monotonic milliseconds, for durations and deadlines. */
  getTime: () => number;
  /** Returns the wall-clock time as an ISO string, for stored dates. */
  getTimestamp: () => string;
  /** Calls `callback` once, when `getTime()` is at or after `deadlineMs`. */
  scheduleCallback: (deadlineMs: number, callback: () => void) => CancelTimer;
};

function getTime(): number {
  return performance.now();
}

function scheduleCallback(deadlineMs: number, callback: () => void): CancelTimer {
  let timeoutId = startTimeout();

  // A timeout can fire slightly early, because the platform's timers use a different clock.
  function startTimeout(): ReturnType<typeof setTimeout> {
    return setTimeout(
      () => {
        if (getTime() >= deadlineMs) callback();
        else timeoutId = startTimeout();
      },
      Math.ceil(deadlineMs - getTime()),
    );
  }

  return () => clearTimeout(timeoutId);
}

export const systemClock: Clock = {
  getTime,
  getTimestamp: () => new Date().toISOString(),
  scheduleCallback,
};
