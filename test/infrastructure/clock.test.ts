import { systemClock } from '@/infrastructure/clock';
import { createTimerSlot } from '@/infrastructure/timerSlot';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00:00Z') }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('returns the wall-clock time as an ISO string', () => {
  expect(systemClock.getTimestamp()).toBe('2027-03-01T12:00:00.000Z');
});

it('measures durations independently of the wall clock', () => {
  jest.advanceTimersByTime(250);
  jest.setSystemTime(0);

  expect(systemClock.getTime()).toBe(250);
});

it.each([
  [799, 0],
  [800, 1],
])('has after %i ms run a callback due at 800 ms %i times', (elapsedMs, expectedCallCount) => {
  const callback = jest.fn();
  systemClock.scheduleCallback(800, callback);

  jest.advanceTimersByTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(expectedCallCount);
});

it('waits for the deadline when the platform timer fires early', () => {
  const callTimes = [];
  systemClock.scheduleCallback(800, () => callTimes.push(systemClock.getTime()));
  jest.spyOn(performance, 'now').mockReturnValueOnce(799).mockReturnValueOnce(799);

  jest.advanceTimersByTime(900);

  expect(callTimes).toEqual([801]);
});

it('cancels a timer that was restarted after firing early', () => {
  const cancelTimer = systemClock.scheduleCallback(800, jest.fn());
  jest.spyOn(performance, 'now').mockReturnValue(799);
  jest.advanceTimersByTime(800);

  cancelTimer();

  expect(jest.getTimerCount()).toBe(0);
});

it('replaces the pending timer of a timer slot', () => {
  const timer = createTimerSlot(systemClock);
  const callback = jest.fn();
  timer.scheduleCallback(100, () => callback('first'));
  timer.scheduleCallback(200, () => callback('second'));

  jest.runAllTimers();

  expect(callback.mock.calls).toEqual([['second']]);
});
