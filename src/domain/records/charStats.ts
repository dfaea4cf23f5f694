import { sumNumbers } from '../collections';
import { isCorrectAnswer, type Answer } from '../quiz/question';
import type { Score } from '../quiz/score';
import { getSignal, SIGNALS, type Signal } from '../signals/signals';
import type { CharStat } from './records';

export type MasteryLevel = 'new' | 'weak' | 'learning' | 'mastered';

/** Two signals and how often either was mistaken for the other. */
export type Confusion = { signal: Signal; pickedSignal: Signal; count: number };

type Stats = readonly CharStat[];

const MASTERED_CONSECUTIVE_COUNT = 3;

function getCharStat(stats: Stats, signal: Signal): CharStat {
  return (
    stats.find((stat) => stat.charId === signal.id) ?? {
      charId: signal.id,
      seen: 0,
      correct: 0,
      consecutiveCorrectCount: 0,
      confusionCounts: {},
    }
  );
}

function getConfusionCount(stat: CharStat, pickedSignal: Signal): number {
  return stat.confusionCounts[pickedSignal.id] ?? 0;
}

export function applyAnswer(stats: Stats, answer: Answer): CharStat[] {
  const stat = getCharStat(stats, answer.signal);
  const changes: Partial<CharStat> = isCorrectAnswer(answer)
    ? { correct: stat.correct + 1, consecutiveCorrectCount: stat.consecutiveCorrectCount + 1 }
    : {
        consecutiveCorrectCount: 0,
        confusionCounts: {
          ...stat.confusionCounts,
          [answer.pickedSignal.id]: getConfusionCount(stat, answer.pickedSignal) + 1,
        },
      };
  return [...stats.filter((other) => other !== stat), { ...stat, ...changes, seen: stat.seen + 1 }];
}

export function getMasteryLevel(stats: Stats, signal: Signal): MasteryLevel {
  const { seen, consecutiveCorrectCount } = getCharStat(stats, signal);
  if (seen === 0) return 'new';
  if (consecutiveCorrectCount === 0) return 'weak';
  return consecutiveCorrectCount < MASTERED_CONSECUTIVE_COUNT ? 'learning' : 'mastered';
}

export function countSignalsAtLevel(stats: Stats, level: MasteryLevel): number {
  return SIGNALS.filter((signal) => getMasteryLevel(stats, signal) === level).length;
}

export function getReviewWeight(stats: Stats, signal: Signal): number {
  const { seen, correct } = getCharStat(stats, signal);
  return 1 + (seen - correct);
}

export function getOverallScore(stats: Stats): Score {
  return {
    correct: sumNumbers(stats.map((stat) => stat.correct)),
    total: sumNumbers(stats.map((stat) => stat.seen)),
  };
}

/** Returns the signals that the learner picked instead of `signal`, most frequent first. */
export function getConfusedSignals(stats: Stats, signal: Signal): Signal[] {
  const stat = getCharStat(stats, signal);
  return SIGNALS.filter((other) => getConfusionCount(stat, other) > 0).sort(
    (first, second) => getConfusionCount(stat, second) - getConfusionCount(stat, first),
  );
}

/** Returns each confused pair once, most frequent first, in its more frequent direction. */
export function getConfusions(stats: Stats): Confusion[] {
  const directedConfusions = stats.flatMap((stat) =>
    Object.entries(stat.confusionCounts).map(([pickedId, count]) => ({
      signal: getSignal(stat.charId),
      pickedSignal: getSignal(pickedId),
      count,
    })),
  );
  const confusionsByPair = new Map<string, Confusion>();
  for (const confusion of sortByCount(directedConfusions)) {
    const pairKey = [confusion.signal.id, confusion.pickedSignal.id].sort().join();
    const opposite = confusionsByPair.get(pairKey);
    confusionsByPair.set(
      pairKey,
      opposite ? { ...opposite, count: opposite.count + confusion.count } : confusion,
    );
  }
  return sortByCount([...confusionsByPair.values()]);
}

function sortByCount(confusions: Confusion[]): Confusion[] {
  return confusions.sort((first, second) => second.count - first.count);
}
