import { getNextTimeLimit } from '@/domain/games/timedGame';

test.each([
  [5000, 1000, 4500],
  [5000, 0, 4400],
  [5000, 2500, 4650],
  [5000, 5000, 4900],
  [4500, 900, 4000],
  [2000, 1000, 1650],
])('from a limit of %i ms, an answer at %i ms gives %i ms', (limitMs, answerTimeMs, nextMs) => {
  expect(getNextTimeLimit(limitMs, answerTimeMs)).toBeCloseTo(nextMs);
});

test.each([2000, 1550, 1500])('from a limit of %i ms, the limit stops at 1500 ms', (limitMs) => {
  expect(getNextTimeLimit(limitMs, 0)).toBe(1500);
});

test('an answer time above the limit still subtracts 100 ms', () => {
  expect(getNextTimeLimit(5000, 6000)).toBe(4900);
});
