import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Game, TimerEvent } from '@/domain/games/game';
import { isTimerPaused } from '@/domain/games/phaseTimer';
import { useDependencies } from '@/infrastructure/dependencies';
import { createGameStore, type GameRules } from '@/state/gameStore';

import { useFeedback } from './useFeedback';
import { useInterruption } from './useInterruption';
import { useScreenAwake } from './useScreenAwake';

type GameOptions<State extends Game, Event> = GameRules<State, Event> & {
  /** Runs synchronously after each state change. Only the first render's function is used. */
  onChange: (game: State, previousGame: State) => void;
};

type GameSession<State extends Game, Event> = {
  game: State;
  dispatchEvent: (event: Event | TimerEvent) => void;
};

/** Runs one game from mount to unmount, with its countdown sounds, pausing and keep-awake. */
export function useGame<State extends Game, Event>(
  options: GameOptions<State, Event>,
): GameSession<State, Event> {
  const dependencies = useDependencies();
  const playFeedback = useFeedback();
  const [store] = useState(() => {
    const gameStore = createGameStore(dependencies, options);
    gameStore.subscribe((state, previousState) => options.onChange(state.game, previousState.game));
    return gameStore;
  });
  const { game, dispatchEvent, startTimers } = useStore(store);

  useEffect(startTimers, [startTimers]);
  useEffect(() => playFeedback('countdown'), [playFeedback, game.countdownNumber]);
  useInterruption(useCallback(() => dispatchEvent({ type: 'pause' }), [dispatchEvent]));
  useScreenAwake(game.phase !== 'over' && !isTimerPaused(game.timer));

  return { game, dispatchEvent };
}
