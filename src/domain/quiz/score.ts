export type Score = { readonly correct: number; readonly total: number };

export const PASS_PERCENTAGE = 80;

export function createScore(results: readonly boolean[]): Score {
  return { correct: results.filter(Boolean).length, total: results.length };
}

/** Rounds down, so that only a perfect score is 100. */
export function getPercentage({ correct, total }: Score): number {
  return total === 0 ? 0 : Math.floor((100 * correct) / total);
}

export function isPassingScore(score: Score): boolean {
  return getPercentage(score) >= PASS_PERCENTAGE;
}
