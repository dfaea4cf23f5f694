import { tapButton } from '../app';
import { finishToastAnimation, type ScreenState } from './screenState';

export const SHELL_STATES: ScreenState[] = [
  {
    name: 'home-first-launch',
    path: '/',
    query: { progress: 'fresh' },
    expectedText: 'Start Lesson 1',
  },
  { name: 'home-in-progress', path: '/', expectedText: 'Continue Lesson 3' },
  {
    name: 'home-course-complete',
    path: '/',
    query: { progress: 'complete' },
    expectedText: 'Course complete',
  },
  {
    name: 'home-not-saving',
    path: '/',
    query: { fault: 'read' },
    performActions: (page) => tapButton(page, 'Continue without saving'),
    expectedText: /isn’t being saved/,
  },
  { name: 'settings', path: '/settings', expectedText: 'Show hints' },
  {
    name: 'settings-reset-dialog',
    path: '/settings',
    performActions: (page) => tapButton(page, /^Reset progress/),
    expectedText: 'Reset all progress?',
  },
  {
    name: 'settings-reset-toast',
    path: '/settings',
    async performActions(page) {
      await tapButton(page, /^Reset progress/);
      await tapButton(page, 'Reset');
      await finishToastAnimation(page);
    },
    expectedText: 'Progress reset',
  },
  { name: 'error-unknown-link', path: '/unknown', expectedText: 'This link leads nowhere' },
  {
    name: 'error-storage-read',
    path: '/',
    query: { fault: 'read' },
    expectedText: 'Couldn’t load your progress',
  },
  {
    name: 'error-newer-version',
    path: '/',
    query: { fault: 'newer-version' },
    expectedText: 'Your progress needs a newer app',
  },
  {
    name: 'error-boundary',
    path: '/review',
    query: { fault: 'render' },
    expectedText: 'Something went wrong',
  },
];
