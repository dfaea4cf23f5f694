import { encodeMessage } from '@/domain/transmission/encodeMessage';
import { createPlaybackStore } from '@/state/playbackStore';

import { createFakeClock } from '../fakes/fakeClock';

/** At `slow`, letter N starts at 1000 + 2600 N ms, and its rest 2200 ms later. */
function startPlayback(text) {
  const clock = createFakeClock();
  const store = createPlaybackStore(clock);
  const tokens = encodeMessage(text);
  store.getState().playTokens(tokens, 'slow');
  return { clock, store, tokens, getPoseId: () => store.getState().pose.id ?? 'rest' };
}

test('playback rests for 1 s and then shows each pose and each rest', () => {
  const { clock, store, getPoseId } = startPlayback('AB');
  const changes = [];
  store.subscribe(({ status }) => changes.push([clock.getTime(), status, getPoseId()]));

  clock.advanceTime(60_000);

  expect(changes).toEqual([
    [1000, 'playing', 'A'],
    [3200, 'playing', 'rest'],
    [3600, 'playing', 'B'],
    [5800, 'playing', 'rest'],
    [6000, 'finished', 'rest'],
  ]);
});

test('a callback that is 120 ms late moves no later deadline', () => {
  const { clock } = startPlayback('AB');

  clock.blockThread(1120);
  clock.advanceTime(0);

  expect(clock.getDeadlines()).toEqual([3200]);
});

test('20 letters end on time when the thread is blocked for 120 ms in every 370 ms', () => {
  const { clock } = startPlayback('ABCDEFGHIJKLMNOPQRST');
  const scheduleSpy = jest.spyOn(clock, 'scheduleCallback');

  while (clock.getDeadlines().length > 0) {
    clock.blockThread(120);
    clock.advanceTime(250);
  }

  expect(scheduleSpy).toHaveBeenLastCalledWith(52_800, expect.any(Function));
});

test('playback continues at the pose that is due after a long block', () => {
  const { clock, getPoseId } = startPlayback('ABCD');

  clock.blockThread(7000);
  clock.advanceTime(0);

  expect(getPoseId()).toBe('C');
});

test('playing again leaves one playback, which starts from the beginning', () => {
  const { clock, store, tokens, getPoseId } = startPlayback('AB');
  clock.advanceTime(4000);

  store.getState().playTokens(tokens, 'slow');
  store.getState().playTokens(tokens, 'slow');

  expect(getPoseId()).toBe('rest');
  expect(clock.getDeadlines()).toEqual([5000]);
});

test('a 500-character message has one pending timer', () => {
  expect(startPlayback('AB'.repeat(250)).clock.getDeadlines()).toEqual([1000]);
});

test('a pause holds the current pose', () => {
  const { clock, store, getPoseId } = startPlayback('ABC');
  clock.advanceTime(4000);

  store.getState().pausePlayback();
  clock.advanceTime(60_000);

  expect([store.getState().status, getPoseId()]).toEqual(['paused', 'B']);
});

test('a pause after the end does nothing', () => {
  const { clock, store } = startPlayback('A');
  clock.advanceTime(60_000);

  store.getState().pausePlayback();

  expect(store.getState().status).toBe('finished');
});

test('a stop returns to rest and leaves no timer', () => {
  const { clock, store, getPoseId } = startPlayback('AB');
  clock.advanceTime(2000);

  store.getState().stopPlayback();

  expect(getPoseId()).toBe('rest');
  expect(clock.getDeadlines()).toEqual([]);
});
