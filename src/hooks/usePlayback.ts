import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Pose } from '@/domain/signals/pose';
import type { Token } from '@/domain/transmission/encodeMessage';
import { getTransitionMs, type Speed } from '@/domain/transmission/timeline';
import { useDependencies } from '@/infrastructure/dependencies';
import { createPlaybackStore, type PlaybackStatus } from '@/state/playbackStore';

export type Playback = {
  status: PlaybackStatus;
  tokenIndex: number | null;
  pose: Pose;
  transitionMs: number;
  playFrom: (tokenIndex: number) => void;
  pauseAt: (tokenIndex: number) => void;
  pausePlayback: () => void;
  stopPlayback: () => void;
};

/** Plays `tokens`. A change of `tokens` stops playback, and so does unmounting. */
export function usePlayback(tokens: readonly Token[], speed: Speed): Playback {
  const { clock } = useDependencies();
  const [store] = useState(() => createPlaybackStore(clock));
  const { status, tokenIndex, pose, playTokens, pauseAtToken, pausePlayback, stopPlayback } =
    useStore(store);

  useEffect(() => stopPlayback, [stopPlayback, tokens]);

  const playFrom = useCallback(
    (startIndex: number) => playTokens(tokens, speed, startIndex),
    [playTokens, tokens, speed],
  );
  const pauseAt = useCallback(
    (index: number) => pauseAtToken(tokens, index),
    [pauseAtToken, tokens],
  );

  return {
    status,
    tokenIndex,
    pose,
    transitionMs: getTransitionMs(speed),
    playFrom,
    pauseAt,
    pausePlayback,
    stopPlayback,
  };
}
