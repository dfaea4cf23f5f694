import { format } from 'date-fns/format';

import type { MasteryLevel } from '@/domain/records/charStats';

import { formatCount } from './formatCount';

export const progressStrings = {
  title: 'Progress',
  mastered: 'Signals mastered',
  accuracy: 'Accuracy',
  masteryNote: 'A miss makes a signal weak. Three right in a row masters it.',
  confusionsHeading: 'Often mixed up',
  recentHeading: 'Recent quizzes',
  passed: 'Passed',
  notPassed: 'Not passed',
  review: 'Review',
  reviewWeak: 'Review weak letters',
  emptyTitle: 'No quiz answers yet',
  emptyDescription:
    'Take a lesson’s quiz, and you’ll see which signals you’ve mastered and which ones you mix up.',
  emptyAction: 'Go to lessons',
  levelNames: {
    mastered: 'Mastered',
    learning: 'Learning',
    weak: 'Weak',
    new: 'New',
  } satisfies Record<MasteryLevel, string>,

  formatConfusionCount: (count: number): string => formatCount(count, 'time'),
  formatLesson: (lessonNumber: number): string => `Lesson ${lessonNumber}`,
  formatDate: (timestamp: string): string => format(timestamp, 'd MMM yyyy, HH:mm'),
};
