import type { RandomSource } from '@/domain/random';

/** Returns a deterministic random source: a counter passed through the MurmurHash3 finalizer. */
export function createSeededRandom(seed: number): RandomSource {
  let counter = Math.imul(seed, 0x2c1b3c6d);

  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}
