import type { LessonStatus } from '@/domain/lessons/lessonProgress';
import {
  FINAL_LESSON_NUMBER,
  LESSON_COUNT,
  NUMBERS_LESSON_NUMBER,
  type Lesson,
} from '@/domain/lessons/lessons';

export const lessonStrings = {
  title: 'Lessons',
  previous: 'Prev',
  startQuiz: 'Start quiz',
  skipToQuiz: 'Skip to quiz',
  lockedDescription: 'Pass each lesson’s quiz to open the next one.',
  statusNames: {
    locked: 'Locked',
    available: 'Available',
    inProgress: 'In progress',
    completed: 'Completed',
  } satisfies Record<LessonStatus, string>,

  formatCompletedCount: (count: number): string => `${count} of ${LESSON_COUNT} completed`,
  formatLessonTitle: (lesson: Lesson): string => `Lesson ${lesson.number}: ${lesson.title}`,
  formatCardPosition: (index: number, count: number): string => `Card ${index + 1} of ${count}`,
  formatBestPercentage: (percentage: number): string => `Best ${percentage}%`,
  formatLockedMessage: (lessonNumber: number): string => `Finish lesson ${lessonNumber - 1} first.`,

  formatCharacters(lesson: Lesson): string {
    if (lesson.number === FINAL_LESSON_NUMBER) return 'All signals';
    return lesson.number === NUMBERS_LESSON_NUMBER ? 'NUM 1–0' : lesson.chars.join(' ');
  },
};
