import { createStore, type StoreApi } from 'zustand';

import { REST_POSE, type Pose } from '@/domain/signals/pose';
import { getTokenPose, type Token } from '@/domain/transmission/encodeMessage';
import { buildTimeline, type Speed, type Timeline } from '@/domain/transmission/timeline';
import type { Clock } from '@/infrastructure/clock';
import { createTimerSlot } from '@/infrastructure/timerSlot';

export type PlaybackStatus = 'stopped' | 'leadIn' | 'playing' | 'paused' | 'finished';

export type PlaybackState = {
  status: PlaybackStatus;
  /** `null` when playback is stopped or finished. */
  tokenIndex: number | null;
  pose: Pose;
  /** How often playback has started or resumed. */
  startCount: number;
  /** Replaces any playback in progress. */
  playTokens: (tokens: readonly Token[], speed: Speed) => void;
  /** Holds the pose of the token at `tokenIndex`. */
  pauseAtToken: (tokens: readonly Token[], tokenIndex: number) => void;
  /** Holds the current pose. Has no effect unless playback is active. */
  pausePlayback: () => void;
  /** Continues after a pause without sending any signal twice. */
  resumePlayback: (tokens: readonly Token[], speed: Speed) => void;
  stopPlayback: () => void;
};

export function isPlaybackActive(status: PlaybackStatus): boolean {
  return status === 'leadIn' || status === 'playing';
}

export function createPlaybackStore(clock: Clock): StoreApi<PlaybackState> {
  const timer = createTimerSlot(clock);
  /** Index of the first token that has not had its full dwell time. */
  let resumeIndex = 0;

  return createStore<PlaybackState>((set, get) => {
    // Every deadline is relative to `startMs`, so a late callback delays no later step.
    function scheduleStep(timeline: Timeline, stepIndex: number, startMs: number): void {
      const step = timeline.steps[stepIndex];
      if (!step) {
        timer.scheduleCallback(startMs + timeline.durationMs, () =>
          set({ status: 'finished', tokenIndex: null }),
        );
        return;
      }
      timer.scheduleCallback(startMs + step.offsetMs, () => {
        scheduleStep(timeline, stepIndex + 1, startMs);
        resumeIndex = step.tokenIndex + (step.pose === REST_POSE ? 1 : 0);
        set({ status: 'playing', tokenIndex: step.tokenIndex, pose: step.pose });
      });
    }

    return {
      status: 'stopped',
      tokenIndex: null,
      pose: REST_POSE,
      startCount: 0,

      playTokens(tokens, speed) {
        resumeIndex = 0;
        scheduleStep(buildTimeline(tokens, speed), 0, clock.getTime());
        set({ status: 'leadIn', tokenIndex: 0, pose: REST_POSE, startCount: get().startCount + 1 });
      },

      pauseAtToken(tokens, tokenIndex) {
        timer.cancelTimer();
        resumeIndex = tokenIndex;
        set({ status: 'paused', tokenIndex, pose: getTokenPose(tokens[tokenIndex]) });
      },

      pausePlayback() {
        if (!isPlaybackActive(get().status)) return;
        timer.cancelTimer();
        set({ status: 'paused' });
      },

      // The arms keep their pose during the lead-in: a rest would make a held signal look repeated.
      resumePlayback(tokens, speed) {
        scheduleStep(buildTimeline(tokens, speed, resumeIndex), 0, clock.getTime());
        set({ status: 'leadIn', startCount: get().startCount + 1 });
      },

      stopPlayback() {
        timer.cancelTimer();
        set({ status: 'stopped', tokenIndex: null, pose: REST_POSE });
      },
    };
  });
}
