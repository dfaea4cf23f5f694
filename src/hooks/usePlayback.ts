import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Token } from '@/domain/transmission/encodeMessage';
import { getTransitionMs, type Speed } from '@/domain/transmission/timeline';
import { useDependencies } from '@/infrastructure/dependencies';
import { createPlaybackStore, type PlaybackState } from '@/state/playbackStore';

export type Playback = Pick<
  PlaybackState,
  'status' | 'startCount' | 'tokenIndex' | 'pose' | 'pausePlayback' | 'stopPlayback'
> & {
  transitionMs: number;
  startPlayback: () => void;
  resumePlayback: () => void;
  pauseAtToken: (tokenIndex: number) => void;
};

/** Plays `tokens`. A change of `tokens` stops playback, and so does unmounting. */
export function usePlayback(tokens: readonly Token[], speed: Speed): Playback {
  const { clock } = useDependencies();
  const [store] = useState(() => createPlaybackStore(clock));
  const { playTokens, resumePlayback, pauseAtToken, ...state } = useStore(store);

  useEffect(() => state.stopPlayback, [state.stopPlayback, tokens]);

  return {
    ...state,
    transitionMs: getTransitionMs(speed),
    startPlayback: useCallback(() => playTokens(tokens, speed), [playTokens, tokens, speed]),
    resumePlayback: () => resumePlayback(tokens, speed),
    pauseAtToken: useCallback((index) => pauseAtToken(tokens, index), [pauseAtToken, tokens]),
  };
}
