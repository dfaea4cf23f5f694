import { advanceClock } from '../app';
import { answerQuestion, completeQuiz, isDigitQuestion, tapAnswer } from '../quiz';
import { CONFETTI_MS, type ScreenState } from './screenState';

export const QUIZ_STATES: ScreenState[] = [
  { name: 'quiz-question', path: '/lessons/3/quiz', expectedText: 'Which letter is this?' },
  {
    name: 'quiz-feedback-correct',
    path: '/lessons/3/quiz',
    performActions: (page) => tapAnswer(page, 'correct'),
    expectedText: 'Correct!',
  },
  {
    name: 'quiz-feedback-wrong',
    path: '/lessons/3/quiz',
    async performActions(page) {
      await answerQuestion(page, 'correct');
      await tapAnswer(page, 'wrong');
    },
    expectedText: /^That was/,
  },
  {
    name: 'quiz-digit-question',
    path: '/lessons/7/quiz',
    query: { progress: 'complete' },
    async performActions(page) {
      while (!(await isDigitQuestion(page))) await answerQuestion(page, 'correct');
    },
    expectedText: 'Which number is this?',
  },
  {
    name: 'quiz-passed',
    path: '/lessons/3/quiz',
    async performActions(page) {
      await completeQuiz(page, 9);
      await advanceClock(page, CONFETTI_MS);
    },
    expectedText: 'Lesson passed!',
  },
  {
    name: 'quiz-failed',
    path: '/lessons/3/quiz',
    performActions: (page) => completeQuiz(page, 6),
    expectedText: 'Not quite yet',
  },
  {
    name: 'quiz-course-complete',
    path: '/lessons/8/quiz',
    query: { progress: 'stored' },
    storedLessonCount: 7,
    performActions: completeQuiz,
    expectedText: 'Course complete!',
  },
  { name: 'review-question', path: '/review', expectedText: 'Question 1 of 10' },
  {
    name: 'review-result',
    path: '/review',
    async performActions(page) {
      await completeQuiz(page, 8);
      await advanceClock(page, CONFETTI_MS);
    },
    expectedText: 'Review done',
  },
];
