import type { Score } from '@/domain/quiz/score';
import type { Speed } from '@/domain/transmission/timeline';

export const commonStrings = {
  appName: 'Two Flags',
  back: 'Back',
  close: 'Close',
  home: 'Home',
  next: 'Next',
  replay: 'Replay',
  tryAgain: 'Try again',
  speed: 'Speed',
  speedNames: {
    slow: 'Slow',
    medium: 'Medium',
    fast: 'Fast',
    real: 'Real pace',
  } satisfies Record<Speed, string>,
  formatDwellTime: (dwellMs: number): string => `${dwellMs / 1000} s a letter`,
  formatScore: ({ correct, total }: Score): string => `${correct} of ${total}`,
  formatPercentage: (percentage: number): string => `${percentage}%`,
};
