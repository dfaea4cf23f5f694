import { canPlayerAnswer, createMatch, reduceMatch } from '@/domain/games/twoPlayerMatch';

import { createGameDriver } from './gameDriver';

function startMatch() {
  const match = createGameDriver(createMatch, reduceMatch);
  match.advanceToQuestion();
  return match;
}

function tapCorrectOption(match, player, delayMs = 0) {
  match.dispatchAfter(delayMs, { type: 'tap', player, pickedSignal: match.state.question.signal });
}

function tapWrongOption(match, player) {
  match.dispatchAfter(0, { type: 'tap', player, pickedSignal: match.getWrongSignals()[0] });
}

function winRounds(match, player, roundCount) {
  for (let index = 0; index < roundCount; index += 1) {
    match.advanceToQuestion();
    tapCorrectOption(match, player);
  }
}

test.each([
  ['top', 'bottom', { top: 1, bottom: 0 }],
  ['bottom', 'top', { top: 0, bottom: 1 }],
])(
  'when %s and then %s are correct at the same time, the first scores',
  (first, second, scores) => {
    const match = startMatch();

    tapCorrectOption(match, first);
    tapCorrectOption(match, second);

    expect(match.state.scores).toEqual(scores);
  },
);

test('a player who taps all four options gets only the first as an answer', () => {
  const match = startMatch();

  for (const pickedSignal of [...match.getWrongSignals(), match.state.question.signal]) {
    match.dispatchAfter(0, { type: 'tap', player: 'top', pickedSignal });
  }

  expect(match.state).toMatchObject({ phase: 'question', scores: { top: 0, bottom: 0 } });
});

test('the opponent of a locked-out player can still score', () => {
  const match = startMatch();
  tapWrongOption(match, 'bottom');

  tapCorrectOption(match, 'top', 1000);

  expect(match.state.scores).toEqual({ top: 1, bottom: 0 });
});

test('a lockout ends with the round', () => {
  const match = startMatch();
  tapWrongOption(match, 'bottom');
  tapCorrectOption(match, 'top');

  match.advanceToQuestion();

  expect(canPlayerAnswer(match.state, 'bottom')).toBe(true);
});

test('two wrong answers end the round without a point', () => {
  const match = startMatch();

  tapWrongOption(match, 'top');
  tapWrongOption(match, 'bottom');

  expect(match.state).toMatchObject({ phase: 'feedback', scores: { top: 0, bottom: 0 } });
});

test.each([
  [5999, 'question'],
  [6000, 'feedback'],
])('after %i ms without an answer the phase is %s', (delayMs, phase) => {
  const match = startMatch();

  match.dispatchAfter(delayMs, { type: 'tick' });

  expect(match.state).toMatchObject({ phase, scores: { top: 0, bottom: 0 } });
});

test('a correct tap exactly at the deadline scores nothing', () => {
  const match = startMatch();

  tapCorrectOption(match, 'top', 6000);

  expect(match.state).toMatchObject({ phase: 'feedback', scores: { top: 0, bottom: 0 } });
});

test.each([
  [999, 'feedback'],
  [1000, 'transition'],
])('%i ms after a point the phase is %s, and a tap does nothing', (delayMs, phase) => {
  const match = startMatch();
  tapCorrectOption(match, 'top');
  match.dispatchAfter(delayMs, { type: 'tick' });
  const stateBeforeTap = match.state;

  tapCorrectOption(match, 'bottom');

  expect(match.state.phase).toBe(phase);
  expect(match.state).toEqual(stateBeforeTap);
});

test('a tap during a pause does nothing', () => {
  const match = startMatch();
  match.dispatchAfter(100, { type: 'pause' });

  tapCorrectOption(match, 'top');

  expect(match.state.scores).toEqual({ top: 0, bottom: 0 });
});

test('a lead of one point wins at 10', () => {
  const match = startMatch();
  winRounds(match, 'top', 9);

  winRounds(match, 'bottom', 10);

  expect(match.state).toMatchObject({ phase: 'over', scores: { top: 9, bottom: 10 } });
});

test('nothing scores after 10 points', () => {
  const match = startMatch();
  winRounds(match, 'top', 10);

  tapCorrectOption(match, 'bottom');
  match.dispatchAfter(10_000, { type: 'tick' });
  tapCorrectOption(match, 'top');

  expect(match.state).toMatchObject({ phase: 'over', scores: { top: 10, bottom: 0 } });
});
