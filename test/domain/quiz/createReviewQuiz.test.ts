import { createReviewQuiz } from '@/domain/quiz/createQuiz';
import { applyAnswer, getMasteryLevel } from '@/domain/records/charStats';
import { getSignal } from '@/domain/signals/signals';

import { createSeededRandom } from '../../../dev/seededRandom';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function createStat(charId, changes) {
  return {
    charId,
    seen: 1,
    correct: 1,
    consecutiveCorrectCount: 1,
    confusionCounts: {},
    ...changes,
  };
}

function createReviews(learnedIds, stats, reviewCount = 100) {
  const random = createSeededRandom(1);
  return Array.from({ length: reviewCount }, () =>
    createReviewQuiz([...learnedIds].map(getSignal), stats, random),
  );
}

function getAskedIds(questions) {
  return questions.map((question) => question.signal.id).join('');
}

function getOptionIds(question) {
  return question.options.map((option) => option.id).join('');
}

function findQuestions(reviews, id) {
  return reviews.flat().filter((question) => question.signal.id === id);
}

test('a review without any stats asks ten learned signals', () => {
  const askedIds = createReviews('ABCD', []).map(getAskedIds);

  expect(askedIds.filter((ids) => !/^[A-D]{10}$/.test(ids))).toEqual([]);
});

test('a review also asks a signal that was seen but not learned', () => {
  const askedIds = getAskedIds(createReviews('ABCD', [createStat('F')]).flat());

  expect([...new Set(askedIds)].sort().join('')).toBe('ABCDF');
});

test('consecutive questions never share a pose', () => {
  const stats = [createStat('1', { seen: 50, correct: 0, consecutiveCorrectCount: 0 })];
  const askedIds = createReviews('ABCD', stats).map(getAskedIds);

  expect(askedIds.filter((ids) => /(.)\1|A1|1A/.test(ids))).toEqual([]);
});

test.each([
  ['1 + its errors for a signal that is not weak', 1, 0.5],
  ['tripled for a weak signal', 0, 0.75],
])('the weight is %s', (_description, consecutiveCorrectCount, expectedFraction) => {
  // A has the weight 3 or 9 against 1 each for B, C and D.
  const stats = [createStat('A', { seen: 3, correct: 1, consecutiveCorrectCount })];
  const firstQuestions = createReviews('ABCD', stats, 1000).map(([question]) => question);

  expect(findQuestions(firstQuestions, 'A').length / 1000).toBeCloseTo(expectedFraction, 1);
});

test('a signal’s two most frequent confusions are always among its options', () => {
  const confusionCounts = { C: 1, T: 3, Z: 2 };
  const reviews = createReviews(ALPHABET, [createStat('M', { seen: 7, confusionCounts })]);
  const optionIds = findQuestions(reviews, 'M').map(getOptionIds);

  expect(optionIds).not.toHaveLength(0);
  expect(optionIds.filter((ids) => !ids.includes('T') || !ids.includes('Z'))).toEqual([]);
});

test('the only digit that was seen gets four digits as options', () => {
  const optionIds = findQuestions(createReviews('ABCD', [createStat('7')]), '7').map(getOptionIds);

  expect(optionIds).not.toHaveLength(0);
  expect(optionIds.filter((ids) => !/^\d{4}$/.test(ids))).toEqual([]);
});

describe('a simulated learner', () => {
  const CONFUSED_IDS = { M: 'L', L: 'M' };

  function answerReview(stats, pickedIds, random) {
    return createReviewQuiz([...ALPHABET].map(getSignal), stats, random).reduce(
      (nextStats, { signal }) =>
        applyAnswer(nextStats, {
          signal,
          pickedSignal: getSignal(pickedIds[signal.id] ?? signal.id),
        }),
      stats,
    );
  }

  function simulateConfusion(random) {
    let stats = [];
    for (let index = 0; index < 30; index += 1) stats = answerReview(stats, CONFUSED_IDS, random);
    return stats;
  }

  test('who always confuses M and L gets those two most often', () => {
    const stats = simulateConfusion(createSeededRandom(1));

    const mostSeenStats = stats.sort((first, second) => second.seen - first.seen).slice(0, 2);

    expect(mostSeenStats.map((stat) => stat.charId).sort()).toEqual(['L', 'M']);
  });

  test('sees M and L leave the weak level after one correct review', () => {
    const random = createSeededRandom(1);
    const findWeakIds = (stats) =>
      [...ALPHABET].filter((id) => getMasteryLevel(stats, getSignal(id)) === 'weak');
    const stats = simulateConfusion(random);

    expect(findWeakIds(stats)).toEqual(['L', 'M']);
    expect(findWeakIds(answerReview(stats, {}, random))).toEqual([]);
  });
});
