import { drawSignal } from '../quiz/drawSignals';
import { createQuestion, type Question } from '../quiz/question';
import type { RandomSource } from '../random';
import { REST_POSE, type Pose } from '../signals/pose';
import { LETTERS } from '../signals/signals';
import { isTimerExpired, pauseTimer, resumeTimer, startTimer, type PhaseTimer } from './phaseTimer';

/** Duration of the `transition` phase, in which the arms move to the next question's pose. */
export const QUESTION_TRANSITION_MS = 250;
const COUNTDOWN_START = 3;
const COUNTDOWN_STEP_MS = 1000;

/** The state that both games share. */
export type Game = {
  readonly phase: 'countdown' | 'transition' | 'question' | 'feedback' | 'over';
  readonly timer: PhaseTimer;
  readonly countdownNumber: number;
  readonly question: Question;
};

export type TimerEvent = { readonly type: 'tick' | 'pause' | 'resume' };

export type GameReducer<State extends Game, Event> = (
  state: State,
  event: Event | TimerEvent,
  timeMs: number,
  random: RandomSource,
) => State;

export function createGameQuestion(previous: Question | undefined, random: RandomSource): Question {
  const signal = drawSignal({ signals: LETTERS }, [previous?.signal], random);
  return createQuestion(signal, LETTERS, random);
}

export function createGame(timeMs: number, random: RandomSource): Game {
  return {
    phase: 'countdown',
    timer: startTimer(timeMs, COUNTDOWN_STEP_MS),
    countdownNumber: COUNTDOWN_START,
    question: createGameQuestion(undefined, random),
  };
}

export function getGamePose(game: Game): Pose {
  return game.phase === 'countdown' ? REST_POSE : game.question.signal;
}

export function enterPhase<State extends Game>(
  state: State,
  phase: Game['phase'],
  timeMs: number,
  durationMs: number,
): State {
  return { ...state, phase, timer: startTimer(timeMs, durationMs) };
}

function advanceCountdown<State extends Game>(state: State, timeMs: number): State {
  if (state.countdownNumber === 1) {
    return enterPhase(state, 'transition', timeMs, QUESTION_TRANSITION_MS);
  }
  return {
    ...state,
    countdownNumber: state.countdownNumber - 1,
    timer: startTimer(state.timer.deadlineMs, COUNTDOWN_STEP_MS),
  };
}

/** Applies a timer event. `endPhase` supplies the game's own rules for the phases after the countdown. */
export function applyTimerEvent<State extends Game>(
  state: State,
  event: TimerEvent,
  timeMs: number,
  endPhase: (state: State) => State,
): State {
  switch (event.type) {
    case 'pause':
      return { ...state, timer: pauseTimer(state.timer, timeMs) };
    case 'resume':
      return { ...state, timer: resumeTimer(state.timer, timeMs) };
    case 'tick':
      if (!isTimerExpired(state.timer, timeMs)) return state;
      return state.phase === 'countdown' ? advanceCountdown(state, timeMs) : endPhase(state);
  }
}
