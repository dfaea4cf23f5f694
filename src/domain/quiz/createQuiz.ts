import { removeDuplicates } from '../collections';
import {
  FINAL_LESSON_NUMBER,
  getLessonSignals,
  LESSONS,
  NUMBERS_LESSON_NUMBER,
  type Lesson,
} from '../lessons/lessons';
import { sampleItems, shuffleItems, type RandomSource } from '../random';
import { getConfusedSignals, getMasteryLevel, getReviewWeight } from '../records/charStats';
import type { CharStat } from '../records/records';
import { DIGITS, getSignal, SIGNALS, type Signal } from '../signals/signals';
import { drawSignals, repeatPool, type SignalPool } from './drawSignals';
import { createQuestion, type Question } from './question';

export const QUESTION_COUNT = 10;
const EARLIER_QUESTION_COUNT = 3;
const WEAK_WEIGHT_FACTOR = 3;

/** Returns `count` pools for the questions about the lesson's own signals. */
function createOwnPools(lesson: Lesson, count: number, random: RandomSource): SignalPool[] {
  const createPools = (required: readonly Signal[], others: readonly Signal[]): SignalPool[] => [
    ...required.map((signal) => ({ signals: [signal] })),
    ...repeatPool({ signals: others }, count - required.length),
  ];
  const ownSignals = getLessonSignals([lesson]);

  switch (lesson.number) {
    case NUMBERS_LESSON_NUMBER:
      return createPools([getSignal('NUM'), ...sampleItems(DIGITS, count - 1, random)], []);
    case FINAL_LESSON_NUMBER:
      return createPools(
        [getSignal('CANCEL')],
        ownSignals.filter((signal) => signal.id !== 'CANCEL'),
      );
    default:
      return createPools(ownSignals, ownSignals);
  }
}

export function createQuiz(
  lesson: Lesson,
  stats: readonly CharStat[],
  random: RandomSource,
): Question[] {
  const taughtLessons = LESSONS.slice(0, lesson.number);
  const earlierPool: SignalPool = {
    signals: getLessonSignals(taughtLessons.slice(0, -1)),
    getWeight: (signal) => getReviewWeight(stats, signal),
  };
  const earlierCount = earlierPool.signals.length > 0 ? EARLIER_QUESTION_COUNT : 0;
  const pools = [
    ...createOwnPools(lesson, QUESTION_COUNT - earlierCount, random),
    ...repeatPool(earlierPool, earlierCount),
  ];
  const taughtSignals = getLessonSignals(taughtLessons);

  return drawSignals(shuffleItems(pools, random), random).map((signal) =>
    createQuestion(signal, taughtSignals, random),
  );
}

/** Creates the weak-letter review from the learned signals and any others that were seen. */
export function createReviewQuiz(
  learnedSignals: readonly Signal[],
  stats: readonly CharStat[],
  random: RandomSource,
): Question[] {
  const seenSignals = SIGNALS.filter((signal) => getMasteryLevel(stats, signal) !== 'new');
  const pool: SignalPool = {
    signals: removeDuplicates([...learnedSignals, ...seenSignals]),
    getWeight: (signal) =>
      getReviewWeight(stats, signal) *
      (getMasteryLevel(stats, signal) === 'weak' ? WEAK_WEIGHT_FACTOR : 1),
  };

  return drawSignals(repeatPool(pool, QUESTION_COUNT), random).map((signal) => {
    const confusedSignals = getConfusedSignals(stats, signal);
    // One lesson teaches all digits, so a digit that was seen has all of them as options.
    const taughtSignals = [...pool.signals, ...confusedSignals, ...DIGITS];
    return createQuestion(signal, taughtSignals, random, confusedSignals);
  });
}
