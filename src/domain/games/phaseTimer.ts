/** The timer of a game's current phase. Times come from the monotonic clock. */
export type PhaseTimer = {
  readonly durationMs: number;
  readonly deadlineMs: number;
  /** `null` while the timer runs. */
  readonly pausedAtMs: number | null;
};

export function startTimer(timeMs: number, durationMs: number): PhaseTimer {
  return { durationMs, deadlineMs: timeMs + durationMs, pausedAtMs: null };
}

export function isTimerPaused(timer: PhaseTimer): boolean {
  return timer.pausedAtMs !== null;
}

export function isTimerExpired(timer: PhaseTimer, timeMs: number): boolean {
  return !isTimerPaused(timer) && timeMs >= timer.deadlineMs;
}

export function getRemainingMs(timer: PhaseTimer, timeMs: number): number {
  return Math.max(0, timer.deadlineMs - (timer.pausedAtMs ?? timeMs));
}

export function pauseTimer(timer: PhaseTimer, timeMs: number): PhaseTimer {
  return isTimerPaused(timer) ? timer : { ...timer, pausedAtMs: timeMs };
}

export function resumeTimer(timer: PhaseTimer, timeMs: number): PhaseTimer {
  if (!isTimerPaused(timer)) return timer;
  return { ...timer, deadlineMs: timeMs + getRemainingMs(timer, timeMs), pausedAtMs: null };
}
