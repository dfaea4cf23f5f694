import { getSignal, type Signal } from './signals';

/** The seven traditional groups. Within a circle, one flag keeps its position. */
export const CIRCLES: readonly (readonly Signal[])[] = [
  ['A', 'B', 'C', 'D', 'E', 'F', 'G'],
  ['H', 'I', 'K', 'L', 'M', 'N'],
  ['O', 'P', 'Q', 'R', 'S'],
  ['T', 'U', 'Y', 'CANCEL'],
  ['NUM', 'J', 'V'],
  ['W', 'X'],
  ['Z'],
].map((ids) => ids.map(getSignal));
