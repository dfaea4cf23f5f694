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
import { isTimerExpired, isTimerPaused } from './phaseTimer';

export const WINNING_SCORE = 10;
const ROUND_MS = 6000;
const FEEDBACK_MS = 1000;

export type Player = 'top' | 'bottom';
const PLAYERS: readonly Player[] = ['top', 'bottom'];

export type Match = Game & {
  readonly scores: Readonly<Record<Player, number>>;
  /** Each player's answer in the current round. */
  readonly pickedSignals: Readonly<Partial<Record<Player, Signal>>>;
};

export type PlayerTap = {
  readonly type: 'tap';
  readonly player: Player;
  readonly pickedSignal: Signal;
};

export function getOpponent(player: Player): Player {
  return player === 'top' ? 'bottom' : 'top';
}

/** Returns the player who scored in the current round. In phase `over`, this is the match winner. */
export function getRoundWinner(match: Match): Player | undefined {
  return PLAYERS.find((player) => match.pickedSignals[player] === match.question.signal);
}

export function canPlayerAnswer(match: Match, player: Player): boolean {
  return match.phase === 'question' && !isTimerPaused(match.timer) && !match.pickedSignals[player];
}

export function createMatch(timeMs: number, random: RandomSource): Match {
  return { ...createGame(timeMs, random), scores: { top: 0, bottom: 0 }, pickedSignals: {} };
}

function endRound(match: Match, timeMs: number): Match {
  return enterPhase(match, 'feedback', timeMs, FEEDBACK_MS);
}

function endPhase(match: Match, timeMs: number, random: RandomSource): Match {
  if (match.phase === 'transition') return enterPhase(match, 'question', timeMs, ROUND_MS);
  if (match.phase === 'question') return endRound(match, timeMs);
  const question = createGameQuestion(match.question, random);
  const nextRound: Match = { ...match, question, pickedSignals: {} };
  return enterPhase(nextRound, 'transition', timeMs, QUESTION_TRANSITION_MS);
}

function applyPlayerTap(match: Match, { player, pickedSignal }: PlayerTap, timeMs: number): Match {
  if (!canPlayerAnswer(match, player)) return match;
  if (isTimerExpired(match.timer, timeMs)) return endRound(match, timeMs);

  const answeredMatch: Match = {
    ...match,
    pickedSignals: { ...match.pickedSignals, [player]: pickedSignal },
  };
  if (pickedSignal !== match.question.signal) {
    return canPlayerAnswer(match, getOpponent(player))
      ? answeredMatch
      : endRound(answeredMatch, timeMs);
  }

  const score = match.scores[player] + 1;
  const scoredMatch: Match = { ...answeredMatch, scores: { ...match.scores, [player]: score } };
  return score === WINNING_SCORE
    ? { ...scoredMatch, phase: 'over' }
    : endRound(scoredMatch, timeMs);
}

export function reduceMatch(
  match: Match,
  event: PlayerTap | TimerEvent,
  timeMs: number,
  random: RandomSource,
): Match {
  if (match.phase === 'over') return match;
  if (event.type === 'tap') return applyPlayerTap(match, event, timeMs);
  return applyTimerEvent(match, event, timeMs, () => endPhase(match, timeMs, random));
}
