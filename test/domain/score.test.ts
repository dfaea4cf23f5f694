import { createScore, getPercentage, isPassingScore } from '@/domain/quiz/score';

it('counts the correct results', () => {
  expect(createScore([true, false, true])).toEqual({ correct: 2, total: 3 });
});

it.each([
  [8, 10, 80],
  [999, 1000, 99],
  [0, 0, 0],
])('converts %i of %i to %i percent', (correct, total, expectedPercentage) => {
  expect(getPercentage({ correct, total })).toBe(expectedPercentage);
});

it.each([
  [7, false],
  [8, true],
])('judges whether %i of 10 passes: %s', (correct, isPassing) => {
  expect(isPassingScore({ correct, total: 10 })).toBe(isPassing);
});
