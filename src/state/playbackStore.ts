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
  /** Replaces any playback in progress. */
  playTokens: (tokens: readonly Token[], speed: Speed, startIndex?: number) => void;
  /** Holds the pose of the token at `tokenIndex`. */
  pauseAtToken: (tokens: readonly Token[], tokenIndex: number) => void;
  /** Holds the current token. Has no effect unless playback is active. */
  pausePlayback: () => void;
  stopPlayback: () => void;
};

export function isPlaybackActive(status: PlaybackStatus): boolean {
  return status === 'leadIn' || status === 'playing';
}

export function createPlaybackStore(clock: Clock): StoreApi<PlaybackState> {
  const timer = createTimerSlot(clock);
  let activeTokens: readonly Token[] = [];

  return createStore<PlaybackState>((set, get) => {
    // Every deadline is relative to `startMs`, so a late callback delays no later step.
    function scheduleStep(timeline: Timeline, stepIndex: number, startMs: number): void {
      const step = timeline.steps[stepIndex];
      if (!step) {
        timer.schedule(startMs + timeline.durationMs, () =>
          set({ status: 'finished', tokenIndex: null }),
        );
        return;
      }
      timer.schedule(startMs + step.offsetMs, () => {
        scheduleStep(timeline, stepIndex + 1, startMs);
        set({ status: 'playing', tokenIndex: step.tokenIndex, pose: step.pose });
      });
    }

    return {
      status: 'stopped',
      tokenIndex: null,
      pose: REST_POSE,

      playTokens(tokens, speed, startIndex = 0) {
        activeTokens = tokens;
        scheduleStep(buildTimeline(tokens, speed, startIndex), 0, clock.getTime());
        set({ status: 'leadIn', tokenIndex: startIndex, pose: REST_POSE });
      },

      pauseAtToken(tokens, tokenIndex) {
        timer.cancel();
        set({ status: 'paused', tokenIndex, pose: getTokenPose(tokens[tokenIndex]) });
      },

      pausePlayback() {
        const { status, tokenIndex, pauseAtToken } = get();
        if (isPlaybackActive(status)) pauseAtToken(activeTokens, tokenIndex ?? 0);
      },

      stopPlayback() {
        timer.cancel();
        set({ status: 'stopped', tokenIndex: null, pose: REST_POSE });
      },
    };
  });
}
