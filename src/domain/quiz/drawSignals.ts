import { pickWeightedItem, type RandomSource } from '../random';
import { isSamePose } from '../signals/pose';
import type { Signal } from '../signals/signals';

/** The signals that one index of a sequence may hold. Without `getWeight` the draw is uniform. */
export type SignalPool = {
  readonly signals: readonly Signal[];
  readonly getWeight?: (signal: Signal) => number;
};

export function repeatPool(pool: SignalPool, count: number): SignalPool[] {
  return Array.from({ length: count }, () => pool);
}

/** Draws one signal whose pose differs from the pose of each defined signal in `neighbors`. */
export function drawSignal(
  { signals, getWeight = () => 1 }: SignalPool,
  neighbors: readonly (Signal | undefined)[],
  random: RandomSource,
): Signal {
  const candidates = signals.filter(
    (signal) => !neighbors.some((neighbor) => neighbor && isSamePose(signal, neighbor)),
  );
  return pickWeightedItem(candidates, getWeight, random);
}

/**
 * Draws one signal per pool so that no two consecutive signals share a pose. A pool holds either
 * one signal, whose pose no other one-signal pool has, or at least three distinct poses.
 */
export function drawSignals(pools: readonly SignalPool[], random: RandomSource): Signal[] {
  const signals: Signal[] = [];
  pools.forEach((pool, index) => {
    const nextSignals = pools[index + 1]?.signals;
    const fixedNextSignal = nextSignals?.length === 1 ? nextSignals[0] : undefined;
    signals.push(drawSignal(pool, [signals.at(-1), fixedNextSignal], random));
  });
  return signals;
}
