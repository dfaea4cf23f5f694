import { removeDuplicates } from '../collections';
import { sampleItems, shuffleItems, type RandomSource } from '../random';
import { isSimilarPose } from '../signals/pose';
import { getAlternativeSignals, type Signal } from '../signals/signals';

export type Question = { readonly signal: Signal; readonly options: readonly Signal[] };
export type Answer = { readonly signal: Signal; readonly pickedSignal: Signal };

const OPTION_COUNT = 4;
const DISTRACTOR_COUNT = OPTION_COUNT - 1;

/**
 * Creates a question whose options come from `taughtSignals`. The distractors are, by priority:
 * one similar signal, then `preferredDistractors` in order, then random signals.
 */
export function createQuestion(
  signal: Signal,
  taughtSignals: readonly Signal[],
  random: RandomSource,
  preferredDistractors: readonly Signal[] = [],
): Question {
  const candidates = getAlternativeSignals(signal).filter((other) => taughtSignals.includes(other));
  const similarSignals = candidates.filter((other) => isSimilarPose(signal, other));
  const distractors = removeDuplicates([
    ...sampleItems(similarSignals, 1, random),
    ...preferredDistractors.filter((other) => candidates.includes(other)),
    ...sampleItems(candidates, DISTRACTOR_COUNT, random),
  ]).slice(0, DISTRACTOR_COUNT);

  return { signal, options: shuffleItems([signal, ...distractors], random) };
}

export function isCorrectAnswer({ signal, pickedSignal }: Answer): boolean {
  return pickedSignal === signal;
}
