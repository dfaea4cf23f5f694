import { tapButton } from '../app';
import { openLastCard } from '../lessons';
import { finishToastAnimation, type ScreenState } from './screenState';

export const LESSON_STATES: ScreenState[] = [
  {
    name: 'lessons-first-launch',
    path: '/lessons',
    query: { progress: 'fresh' },
    expectedText: '0 of 8 completed',
  },
  { name: 'lessons-in-progress', path: '/lessons', expectedText: 'In progress' },
  {
    name: 'lessons-course-complete',
    path: '/lessons',
    query: { progress: 'complete' },
    expectedText: '8 of 8 completed',
  },
  {
    name: 'lessons-locked-toast',
    path: '/lessons',
    async performActions(page) {
      await tapButton(page, /^Lesson 4/);
      await finishToastAnimation(page);
    },
    expectedText: 'Finish lesson 3 first.',
  },
  { name: 'lesson-locked-link', path: '/lessons/5', expectedText: 'Finish lesson 4 first.' },
  {
    name: 'lesson-first-card',
    path: '/lessons/1',
    query: { progress: 'fresh' },
    expectedText: 'Card 1 of 4',
  },
  { name: 'lesson-resumed-card', path: '/lessons/3', expectedText: 'Skip to quiz' },
  {
    name: 'lesson-last-card',
    path: '/lessons/3',
    performActions: openLastCard,
    expectedText: 'Start quiz',
  },
  {
    name: 'lesson-num-card',
    path: '/lessons/7',
    query: { progress: 'complete' },
    expectedText: 'Card 1 of 11',
  },
  {
    name: 'lesson-digit-card',
    path: '/lessons/7',
    query: { progress: 'complete' },
    performActions: (page) => tapButton(page, 'Next'),
    expectedText: 'Card 2 of 11',
  },
  {
    name: 'lesson-cancel-card',
    path: '/lessons/8',
    query: { progress: 'complete' },
    expectedText: 'Card 1 of 38',
  },
  {
    name: 'lesson-save-failed-toast',
    path: '/lessons/3',
    query: { fault: 'write' },
    async performActions(page) {
      await tapButton(page, 'Next');
      await finishToastAnimation(page);
    },
    expectedText: "Couldn't save progress",
  },
];
