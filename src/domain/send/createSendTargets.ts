import { QUESTION_COUNT } from '../quiz/createQuiz';
import { drawSignal } from '../quiz/drawSignals';
import type { RandomSource } from '../random';
import type { Signal } from '../signals/signals';

/** A signal that was already asked is this many times less likely to be drawn. */
const REPEAT_WEIGHT_DIVISOR = 100;

/** Draws the signals to send. Consecutive signals never share a pose, and repeats are rare. */
export function createSendTargets(
  learnedSignals: readonly Signal[],
  random: RandomSource,
): Signal[] {
  const targets: Signal[] = [];
  const getWeight = (signal: Signal): number =>
    REPEAT_WEIGHT_DIVISOR ** -targets.filter((target) => target === signal).length;

  while (targets.length < QUESTION_COUNT) {
    targets.push(drawSignal({ signals: learnedSignals, getWeight }, [targets.at(-1)], random));
  }
  return targets;
}
