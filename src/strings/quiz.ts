import type { Question } from '@/domain/quiz/question';
import { PASS_PERCENTAGE } from '@/domain/quiz/score';
import type { Signal } from '@/domain/signals/signals';

import { formatCount } from './formatCount';

const PASS_MARK = `Pass mark ${PASS_PERCENTAGE}%.`;
const PASSED_TITLE = 'Lesson passed!';
const FAILED_TITLE = 'Not quite yet';

export const quizStrings = {
  reviewTitle: 'Review',
  correct: 'Correct!',
  correctOption: 'correct',
  wrongOption: 'wrong',
  youPicked: 'you picked',
  missedHeading: 'Worth another look',
  reviewDoneTitle: 'Review done',
  nextLesson: 'Next lesson',
  retry: 'Retry',
  reviewAgain: 'Review again',
  done: 'Done',
  results: {
    passedReplay: { title: PASSED_TITLE, description: `${PASS_MARK} Well signalled!` },
    courseComplete: {
      title: 'Course complete!',
      description: `${PASS_MARK} You can read every signal. Build up speed in Practice.`,
    },
    failed: {
      title: FAILED_TITLE,
      description: `${PASS_MARK} Look over the ones you missed, then try again.`,
    },
    failedReplay: { title: FAILED_TITLE, description: `${PASS_MARK} This lesson stays completed.` },
  },

  formatTitle: (lessonNumber: number): string => `Lesson ${lessonNumber} quiz`,
  formatPosition: (index: number, count: number): string => `Question ${index + 1} of ${count}`,
  formatCorrection: (signal: Signal): string => `That was ${signal.id}`,
  formatUnlockedResult: (lessonNumber: number): { title: string; description: string } => ({
    title: PASSED_TITLE,
    description: `${PASS_MARK} Lesson ${lessonNumber} is now open.`,
  }),
  formatWeakCount: (count: number): string =>
    count === 0 ? 'No weak letters left.' : `${formatCount(count, 'weak letter')} to work on.`,

  getPrompt({ options }: Question): string {
    if (options.every((option) => option.kind === 'letter')) return 'Which letter is this?';
    const hasDigits = options.some((option) => option.kind === 'number');
    return hasDigits ? 'Which number is this?' : 'Which signal is this?';
  },
};
