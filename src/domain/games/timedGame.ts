import type { Question } from '../quiz/question';
import type { RandomSource } from '../random';
import type { Signal } from '../signals/signals';
import {
  applyTimerEvent,
  createGame,
  createGameQuestion,
  enterPhase,
  QUESTION_TRANSITION_MS,
  type Game,
  type TimerEvent,
} from './game';
import { getRemainingMs, isTimerExpired, isTimerPaused } from './phaseTimer';

const INITIAL_TIME_LIMIT_MS = 5000;
const MIN_TIME_LIMIT_MS = 1500;
const FIXED_DECREMENT_MS = 100;
const MAX_SPEED_DECREMENT_MS = 500;

export type TimedGameEnding =
  | { readonly reason: 'timeout' | 'exit' }
  | { readonly reason: 'wrongAnswer'; readonly pickedSignal: Signal };

/** The game has no `feedback` phase: it shows `answeredQuestion` during the transition. */
export type TimedGame = Game & {
  readonly score: number;
  readonly timeLimitMs: number;
  readonly answeredQuestion: Question | null;
  readonly ending: TimedGameEnding | null;
};

export type TimedGameEvent =
  { readonly type: 'answer'; readonly pickedSignal: Signal } | { readonly type: 'exit' };

export function getNextTimeLimit(limitMs: number, answerTimeMs: number): number {
  const unusedFraction = Math.max(0, (limitMs - answerTimeMs) / limitMs);
  return Math.max(
    MIN_TIME_LIMIT_MS,
    limitMs - FIXED_DECREMENT_MS - MAX_SPEED_DECREMENT_MS * unusedFraction,
  );
}

export function createTimedGame(timeMs: number, random: RandomSource): TimedGame {
  return {
    ...createGame(timeMs, random),
    score: 0,
    timeLimitMs: INITIAL_TIME_LIMIT_MS,
    answeredQuestion: null,
    ending: null,
  };
}

function endGame(game: TimedGame, ending: TimedGameEnding): TimedGame {
  return { ...game, phase: 'over', ending };
}

function endPhase(game: TimedGame, timeMs: number): TimedGame {
  if (game.phase === 'question') return endGame(game, { reason: 'timeout' });
  return enterPhase({ ...game, answeredQuestion: null }, 'question', timeMs, game.timeLimitMs);
}

function answerQuestion(
  game: TimedGame,
  pickedSignal: Signal,
  timeMs: number,
  random: RandomSource,
): TimedGame {
  if (game.phase !== 'question' || isTimerPaused(game.timer)) return game;
  if (isTimerExpired(game.timer, timeMs)) return endPhase(game, timeMs);
  if (pickedSignal !== game.question.signal) {
    return endGame(game, { reason: 'wrongAnswer', pickedSignal });
  }

  const answerTimeMs = game.timeLimitMs - getRemainingMs(game.timer, timeMs);
  const scoredGame: TimedGame = {
    ...game,
    score: game.score + 1,
    timeLimitMs: getNextTimeLimit(game.timeLimitMs, answerTimeMs),
    answeredQuestion: game.question,
    question: createGameQuestion(game.question, random),
  };
  return enterPhase(scoredGame, 'transition', timeMs, QUESTION_TRANSITION_MS);
}

export function reduceTimedGame(
  game: TimedGame,
  event: TimedGameEvent | TimerEvent,
  timeMs: number,
  random: RandomSource,
): TimedGame {
  if (game.phase === 'over') return game;
  switch (event.type) {
    case 'answer':
      return answerQuestion(game, event.pickedSignal, timeMs, random);
    case 'exit':
      // A run that has not started has no score to count.
      return game.phase === 'countdown' ? game : endGame(game, { reason: 'exit' });
    default:
      return applyTimerEvent(game, event, timeMs, () => endPhase(game, timeMs));
  }
}
