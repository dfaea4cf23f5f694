import * as fc from 'fast-check';

import { getRemainingMs } from '@/domain/games/phaseTimer';
import { createTimedGame, reduceTimedGame } from '@/domain/games/timedGame';
import { createMatch, reduceMatch } from '@/domain/games/twoPlayerMatch';

import { createGameDriver } from './gameDriver';

/** The weights favour correct taps and short delays, so that some games reach a high score. */
const actionArbitrary = fc.record({
  delayMs: fc.oneof(
    { arbitrary: fc.nat(1000), weight: 60 },
    { arbitrary: fc.constantFrom(0, 5000, 6000, 3_600_000), weight: 2 },
  ),
  type: fc.oneof(
    { arbitrary: fc.constantFrom('tick', 'correctTap', 'resume'), weight: 12 },
    { arbitrary: fc.constantFrom('pause', 'wrongTap'), weight: 1 },
  ),
  player: fc.constantFrom('top', 'bottom'),
});

const TIMED_GAME = {
  createState: createTimedGame,
  reduceState: reduceTimedGame,
  tapType: 'answer',
};
const MATCH = { createState: createMatch, reduceState: reduceMatch, tapType: 'tap' };

function createEvent(game, tapType, { type, player }) {
  if (type === 'correctTap') {
    return { type: tapType, player, pickedSignal: game.state.question.signal };
  }
  if (type === 'wrongTap')
    return { type: tapType, player, pickedSignal: game.getWrongSignals()[0] };
  return { type };
}

/** Sends random taps, pauses and clock jumps, and asserts `isValidStep` after each one. */
function assertInvariant({ createState, reduceState, tapType }, isValidStep) {
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 400, size: 'max' });

  fc.assert(
    fc.property(fc.integer(), actionsArbitrary, (seed, actions) => {
      const game = createGameDriver(createState, reduceState, seed);
      return actions.every((action) => {
        const previous = game.state;
        game.dispatchAfter(action.delayMs, createEvent(game, tapType, action));
        return isValidStep({ previous, current: game.state, action, timeMs: game.timeMs });
      });
    }),
    { seed: 1, numRuns: 200 },
  );
}

function isScoringTap({ previous, action, timeMs }) {
  const { deadlineMs, pausedAtMs } = previous.timer;
  const isQuestionOpen = previous.phase === 'question' && pausedAtMs === null;
  return action.type === 'correctTap' && isQuestionOpen && timeMs < deadlineMs;
}

describe.each([
  ['Beat the Clock', TIMED_GAME, 5000],
  ['Two Players', MATCH, 6000],
])('%s', (_name, rules, maxRemainingMs) => {
  test(`the remaining time stays between 0 and ${maxRemainingMs} ms`, () => {
    assertInvariant(rules, ({ current, timeMs }) => {
      const remainingMs = getRemainingMs(current.timer, timeMs);
      return remainingMs >= 0 && remainingMs <= maxRemainingMs;
    });
  });

  test('only a resume changes a paused game', () => {
    assertInvariant(rules, ({ previous, current, action }) => {
      if (previous.timer.pausedAtMs === null || action.type === 'resume') return true;
      return JSON.stringify(current) === JSON.stringify(previous);
    });
  });

  test('a finished game never changes', () => {
    assertInvariant(
      rules,
      ({ previous, current }) => previous.phase !== 'over' || current === previous,
    );
  });
});

test('the Beat the Clock score counts exactly the correct taps before the deadline', () => {
  assertInvariant(
    TIMED_GAME,
    (step) => step.current.score === step.previous.score + (isScoringTap(step) ? 1 : 0),
  );
});

test('the time limit never grows and never falls below 1500 ms', () => {
  assertInvariant(
    TIMED_GAME,
    ({ previous, current }) =>
      current.timeLimitMs <= previous.timeLimitMs && current.timeLimitMs >= 1500,
  );
});

test('a player gains a point only by a correct first tap before the deadline', () => {
  assertInvariant(MATCH, (step) =>
    ['top', 'bottom'].every((player) => {
      const isFirstTap = step.action.player === player && !step.previous.pickedSignals[player];
      const gainedPoints = step.current.scores[player] - step.previous.scores[player];
      return gainedPoints === (isFirstTap && isScoringTap(step) ? 1 : 0);
    }),
  );
});

test('a match is over exactly when a player has 10 points', () => {
  assertInvariant(MATCH, ({ current: { phase, scores } }) => {
    const highestScore = Math.max(scores.top, scores.bottom);
    return phase === 'over' ? highestScore === 10 : highestScore < 10;
  });
});
