import { createTimedGame, reduceTimedGame } from '@/domain/games/timedGame';

import { createGameDriver } from './gameDriver';

const HOUR_MS = 3_600_000;

function createCountdown() {
  return createGameDriver(createTimedGame, reduceTimedGame);
}

function startGame() {
  const game = createCountdown();
  game.advanceToQuestion();
  return game;
}

function answerCorrectly(game, delayMs) {
  game.dispatchAfter(delayMs, { type: 'answer', pickedSignal: game.state.question.signal });
}

describe('countdown', () => {
  test('it shows 3, 2 and 1 for 1 s each', () => {
    const game = createCountdown();

    const displayedValues = [999, 1000, 1999, 2000, 2999, 3000].map((timeMs) => {
      game.dispatchAt(timeMs, { type: 'tick' });
      return game.state.phase === 'countdown' ? game.state.countdownNumber : game.state.phase;
    });

    expect(displayedValues).toEqual([3, 2, 2, 1, 1, 'transition']);
  });

  test('an answer during it is ignored', () => {
    const game = createCountdown();

    answerCorrectly(game, 100);

    expect(game.state).toMatchObject({ phase: 'countdown', score: 0 });
  });

  test('a pause stops it', () => {
    const game = createCountdown();
    game.dispatchAt(400, { type: 'pause' });

    game.dispatchAt(HOUR_MS, { type: 'tick' });

    expect(game.state.countdownNumber).toBe(3);
  });
});

describe('answers', () => {
  test('a correct answer 1 ms before the deadline scores', () => {
    const game = startGame();

    answerCorrectly(game, 4999);

    expect(game.state).toMatchObject({ score: 1, ending: null });
  });

  test('a correct answer exactly at the deadline is a timeout', () => {
    const game = startGame();

    answerCorrectly(game, 5000);

    expect(game.state).toMatchObject({ score: 0, ending: { reason: 'timeout' } });
  });

  test('a wrong answer ends the run and records the picked signal', () => {
    const game = startGame();
    const [pickedSignal] = game.getWrongSignals();

    game.dispatchAfter(100, { type: 'answer', pickedSignal });

    expect(game.state.ending).toEqual({ reason: 'wrongAnswer', pickedSignal });
  });

  test('a second tap between questions is ignored', () => {
    const game = startGame();
    answerCorrectly(game, 100);

    game.dispatchAfter(50, { type: 'answer', pickedSignal: game.getWrongSignals()[0] });

    expect(game.state).toMatchObject({ score: 1, ending: null });
  });

  test('the next question starts within 300 ms', () => {
    const game = startGame();
    answerCorrectly(game, 1000);

    game.dispatchAfter(300, { type: 'tick' });

    expect(game.state.phase).toBe('question');
  });

  test('the next question gets its whole limit even when it starts late', () => {
    const game = startGame();
    answerCorrectly(game, 1000);

    game.dispatchAt(10_000, { type: 'tick' });

    expect(game.state.timer.deadlineMs).toBe(14_500);
  });

  test('a long run asks all of A–Z and never the same letter twice in a row', () => {
    const game = startGame();

    const askedIds = Array.from({ length: 500 }, () => {
      answerCorrectly(game, 100);
      game.advanceToQuestion();
      return game.state.question.signal.id;
    });

    expect([...new Set(askedIds)].sort().join('')).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
    expect(askedIds.join('')).not.toMatch(/(.)\1/);
  });
});

describe('pausing', () => {
  test('an hour of pause is no part of the answer time', () => {
    const game = startGame();
    game.dispatchAfter(1000, { type: 'pause' });
    game.dispatchAfter(HOUR_MS, { type: 'resume' });

    answerCorrectly(game, 0);

    expect(game.state).toMatchObject({ score: 1, timeLimitMs: 4500 });
  });

  test('a second pause keeps the remaining time of the first', () => {
    const game = startGame();
    game.dispatchAfter(1000, { type: 'pause' });
    game.dispatchAfter(2000, { type: 'pause' });

    game.dispatchAt(100_000, { type: 'resume' });

    expect(game.state.timer.deadlineMs).toBe(104_000);
  });

  test('an answer during a pause is ignored', () => {
    const game = startGame();
    game.dispatchAfter(1000, { type: 'pause' });

    answerCorrectly(game, 0);

    expect(game.state).toMatchObject({ score: 0, ending: null });
  });
});

describe('exiting', () => {
  test('it ends the run and keeps the score', () => {
    const game = startGame();
    answerCorrectly(game, 100);

    game.dispatchAfter(0, { type: 'exit' });

    expect(game.state).toMatchObject({ score: 1, ending: { reason: 'exit' } });
  });

  test('during the countdown it produces no result', () => {
    const game = createCountdown();

    game.dispatchAt(100, { type: 'exit' });

    expect(game.state.ending).toBeNull();
  });
});
