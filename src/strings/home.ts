import { formatCount } from './formatCount';

export const homeStrings = {
  tagline: 'Learn flag semaphore',
  courseComplete: 'Course complete',
  replayLessons: 'Replay a lesson',
  practiceDescription: 'Read a message as it is sent',
  tools: 'Tools',
  chart: 'Chart',
  send: 'Send',
  message: 'Message',
  progress: 'Progress',
  notSaving: 'Progress isn’t being saved, because your earlier progress couldn’t be loaded.',
  formatStartLesson: (lessonNumber: number): string => `Start Lesson ${lessonNumber}`,
  formatContinueLesson: (lessonNumber: number): string => `Continue Lesson ${lessonNumber}`,
  formatBestScore: (score: number): string => `Best score: ${score}`,
  formatWinningScore: (score: number): string => `First to ${score} wins`,
  formatReviewLink: (weakCount: number): string =>
    `Review ${formatCount(weakCount, 'weak letter')}`,
};
