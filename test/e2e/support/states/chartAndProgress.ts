import { selectChoice } from '../app';
import { type ScreenState } from './screenState';

export const CHART_AND_PROGRESS_STATES: ScreenState[] = [
  { name: 'chart-letters', path: '/chart', expectedText: 'Signal chart' },
  {
    name: 'chart-circles',
    path: '/chart',
    performActions: (page) => selectChoice(page, 'Circles'),
    expectedText: 'Circle 1',
  },
  {
    name: 'chart-numbers',
    path: '/chart',
    performActions: (page) => selectChoice(page, 'Numbers'),
    expectedText: 'Pose of A',
  },
  {
    name: 'chart-special',
    path: '/chart',
    performActions: (page) => selectChoice(page, 'Special'),
    expectedText: 'Letters follow',
  },
  { name: 'chart-detail-letter', path: '/chart/Q', expectedText: 'Letter Q' },
  {
    name: 'chart-detail-your-view',
    path: '/chart/W',
    performActions: (page) => selectChoice(page, 'Your view'),
    expectedText: 'Your left',
  },
  { name: 'chart-detail-number', path: '/chart/0', expectedText: 'Number 0' },
  { name: 'chart-detail-rest', path: '/chart/rest', expectedText: 'Rest' },
  {
    name: 'progress-empty',
    path: '/progress',
    query: { progress: 'fresh' },
    expectedText: 'No quiz answers yet',
  },
  { name: 'progress-in-progress', path: '/progress', expectedText: 'Review weak letters' },
  {
    name: 'progress-long-history',
    path: '/progress',
    query: { progress: 'heavy' },
    expectedText: 'Recent quizzes',
  },
];
