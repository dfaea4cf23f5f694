import { createTimedGame, reduceTimedGame } from '@/domain/games/timedGame';
import { createGameStore } from '@/state/gameStore';

import { createSeededRandom } from '../../dev/seededRandom';
import { createFakeClock } from '../fakes/fakeClock';

/** The countdown takes 3000 ms and the first transition 250 ms. */
const FIRST_QUESTION_MS = 3250;

function startStore() {
  const clock = createFakeClock();
  const store = createGameStore(
    { clock, random: createSeededRandom(1) },
    { createState: createTimedGame, reduceState: reduceTimedGame },
  );
  const { startTimers, dispatchEvent } = store.getState();
  return { clock, store, dispatchEvent, cancelTimers: startTimers() };
}

test('the clock drives the game from the countdown to a timeout', () => {
  const { clock, store } = startStore();
  const changes = [];
  store.subscribe(({ game }) => changes.push([clock.getTime(), game.phase]));

  clock.advanceTime(60_000);

  expect(changes).toEqual([
    [1000, 'countdown'],
    [2000, 'countdown'],
    [3000, 'transition'],
    [3250, 'question'],
    [8250, 'over'],
  ]);
});

test('a late countdown callback moves no later deadline', () => {
  const { clock } = startStore();

  clock.blockThread(1120);
  clock.advanceTime(0);

  expect(clock.getDeadlines()).toEqual([2000]);
});

test('an answer after the deadline is a timeout even before the timer has fired', () => {
  const { clock, store, dispatchEvent } = startStore();
  clock.advanceTime(FIRST_QUESTION_MS);
  clock.blockThread(5000);

  dispatchEvent({ type: 'answer', pickedSignal: store.getState().game.question.signal });

  expect(store.getState().game.ending).toEqual({ reason: 'timeout' });
});

test.each(['pause', 'exit'])('the %s event leaves no timer', (type) => {
  const { clock, dispatchEvent } = startStore();
  clock.advanceTime(FIRST_QUESTION_MS);

  dispatchEvent({ type });

  expect(clock.getDeadlines()).toEqual([]);
});

test('a resume schedules the remaining time', () => {
  const { clock, dispatchEvent } = startStore();
  clock.advanceTime(400);
  dispatchEvent({ type: 'pause' });
  clock.advanceTime(9600);

  dispatchEvent({ type: 'resume' });

  expect(clock.getDeadlines()).toEqual([10_600]);
});

test('an ignored event notifies no subscriber', () => {
  const { store, dispatchEvent } = startStore();
  const listener = jest.fn();
  store.subscribe(listener);

  dispatchEvent({ type: 'tick' });

  expect(listener).not.toHaveBeenCalled();
});

test('the function that startTimers returns cancels the timer of a later phase', () => {
  const { clock, cancelTimers } = startStore();
  clock.advanceTime(FIRST_QUESTION_MS);

  cancelTimers();

  expect(clock.getDeadlines()).toEqual([]);
});
