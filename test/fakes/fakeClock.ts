const START_DATE_MS = Date.parse('2027-03-01T12:00:00Z');

export function createFakeClock() {
  let timeMs = 0;
  const timers = new Set<{ deadlineMs: number; callback: () => void }>();

  function getDeadlines() {
    return [...timers].map((timer) => timer.deadlineMs).sort((first, second) => first - second);
  }

  return {
    getTime: () => timeMs,
    getTimestamp: () => new Date(START_DATE_MS + timeMs).toISOString(),
    scheduleCallback(deadlineMs, callback) {
      const timer = { deadlineMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Returns the deadlines of the pending timers, earliest first. */
    getDeadlines,

    /** Moves the time and runs each due timer at its deadline, or at once if it is overdue. */
    advanceTime(durationMs) {
      const endMs = timeMs + durationMs;
      while (getDeadlines()[0] <= endMs) {
        const timer = [...timers].find(({ deadlineMs }) => deadlineMs === getDeadlines()[0]);
        timers.delete(timer);
        timeMs = Math.max(timeMs, timer.deadlineMs);
        timer.callback();
      }
      timeMs = endMs;
    },

    /** Moves the time and runs no timer, as when the JavaScript thread is blocked. */
    blockThread(durationMs) {
      timeMs += durationMs;
    },
  };
}
