import { REST_POSE, type Pose } from '../signals/pose';
import type { Token } from './encodeMessage';

export const SPEEDS = ['slow', 'medium', 'fast', 'real'] as const;
export type Speed = (typeof SPEEDS)[number];

export const TIMING_BY_SPEED: Record<Speed, { dwellMs: number; restMs: number }> = {
  slow: { dwellMs: 2000, restMs: 600 },
  medium: { dwellMs: 1200, restMs: 400 },
  fast: { dwellMs: 800, restMs: 250 },
  real: { dwellMs: 500, restMs: 150 },
};

export const MAX_TRANSITION_MS = 250;
const LEAD_IN_MS = 1000;
const WORD_GAP_REST_FACTOR = 3;

/** At `offsetMs` after the start, the arms begin their transition to `pose`. */
type TimelineStep = {
  readonly offsetMs: number;
  readonly pose: Pose;
  readonly tokenIndex: number;
};

export type Timeline = { readonly steps: readonly TimelineStep[]; readonly durationMs: number };

export function getTransitionMs(speed: Speed): number {
  return Math.min(MAX_TRANSITION_MS, TIMING_BY_SPEED[speed].restMs / 3);
}

/**
 * Schedules `tokens` from `startIndex`, after a lead-in at rest. Both transitions lie inside the
 * rest time, so each pose is motionless for its full dwell time.
 */
export function buildTimeline(tokens: readonly Token[], speed: Speed, startIndex = 0): Timeline {
  const { dwellMs, restMs } = TIMING_BY_SPEED[speed];
  const transitionMs = getTransitionMs(speed);
  const steps: TimelineStep[] = [];
  let offsetMs = LEAD_IN_MS;
  let durationMs = LEAD_IN_MS;

  tokens.slice(startIndex).forEach((token, index) => {
    const tokenIndex = startIndex + index;
    if (token.type === 'wordGap') {
      steps.push({ offsetMs, pose: REST_POSE, tokenIndex });
      // The preceding character has already contributed one rest.
      offsetMs += (WORD_GAP_REST_FACTOR - 1) * restMs;
      return;
    }
    const restOffsetMs = offsetMs + transitionMs + dwellMs;
    steps.push(
      { offsetMs, pose: token.signal, tokenIndex },
      { offsetMs: restOffsetMs, pose: REST_POSE, tokenIndex },
    );
    durationMs = restOffsetMs + transitionMs;
    offsetMs += dwellMs + restMs;
  });

  return { steps, durationMs };
}
