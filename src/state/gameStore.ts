import { createStore, type StoreApi } from 'zustand';

import type { Game, GameReducer, TimerEvent } from '@/domain/games/game';
import { isTimerPaused } from '@/domain/games/phaseTimer';
import type { RandomSource } from '@/domain/random';
import type { Dependencies } from '@/infrastructure/dependencies';
import { createTimerSlot } from '@/infrastructure/timerSlot';

export type GameRules<State extends Game, Event> = {
  createState: (timeMs: number, random: RandomSource) => State;
  reduceState: GameReducer<State, Event>;
};

export type GameStoreState<State extends Game, Event> = {
  game: State;
  dispatchEvent: (event: Event | TimerEvent) => void;
  /** Starts the timer of the current phase. Returns the function that cancels the pending timer. */
  startTimers: () => () => void;
};

/** Runs a game's state machine on the clock: a `tick` is dispatched at each phase's deadline. */
export function createGameStore<State extends Game, Event>(
  { clock, random }: Pick<Dependencies, 'clock' | 'random'>,
  { createState, reduceState }: GameRules<State, Event>,
): StoreApi<GameStoreState<State, Event>> {
  const timer = createTimerSlot(clock);

  return createStore<GameStoreState<State, Event>>((set, get) => {
    function scheduleTick(game: State): void {
      if (game.phase === 'over' || isTimerPaused(game.timer)) timer.cancelTimer();
      else
        timer.scheduleCallback(game.timer.deadlineMs, () => get().dispatchEvent({ type: 'tick' }));
    }

    return {
      game: createState(clock.getTime(), random),

      dispatchEvent(event) {
        const game = reduceState(get().game, event, clock.getTime(), random);
        if (game === get().game) return;
        scheduleTick(game);
        set({ game });
      },

      startTimers() {
        scheduleTick(get().game);
        return timer.cancelTimer;
      },
    };
  });
}
