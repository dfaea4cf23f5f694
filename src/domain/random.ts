import { getItemAt, sumNumbers } from './collections';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Picks one item with a probability that is proportional to `getWeight(item)`. */
export function pickWeightedItem<T>(
  items: readonly T[],
  getWeight: (item: T) => number,
  random: RandomSource,
): T {
  let remainingWeight = random() * sumNumbers(items.map(getWeight));
  for (const item of items.slice(0, -1)) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) return item;
  }
  return getItemAt(items, items.length - 1);
}

/** Picks up to `count` items without replacement, in random order. */
export function sampleItems<T>(items: readonly T[], count: number, random: RandomSource): T[] {
  const remainingItems = [...items];
  const sample: T[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    sample.push(...remainingItems.splice(Math.floor(random() * remainingItems.length), 1));
  }
  return sample;
}

export function shuffleItems<T>(items: readonly T[], random: RandomSource): T[] {
  return sampleItems(items, items.length, random);
}
