import { type Page } from '@playwright/test';

import { advanceClock, interruptApp } from '../app';
import { scoreTimedPoints, skipCountdown, TAP_GUARD_MS } from '../games';
import { tapAnswer } from '../quiz';
import { type ScreenState } from './screenState';

async function playTimedRun(page: Page, score: number): Promise<void> {
  await skipCountdown(page);
  await scoreTimedPoints(page, score);
  await tapAnswer(page, 'wrong');
  await advanceClock(page, TAP_GUARD_MS);
}

export const TIMED_GAME_STATES: ScreenState[] = [
  { name: 'timed-countdown', path: '/timed-game', expectedText: 'All letters, A–Z' },
  {
    name: 'timed-question',
    path: '/timed-game',
    async performActions(page) {
      await skipCountdown(page);
      await scoreTimedPoints(page, 2);
      await advanceClock(page, 1500);
    },
    expectedText: '2',
  },
  {
    name: 'timed-paused',
    path: '/timed-game',
    async performActions(page) {
      await skipCountdown(page);
      await interruptApp(page);
    },
    expectedText: 'Paused',
  },
  {
    name: 'timed-over-timeout',
    path: '/timed-game',
    async performActions(page) {
      await skipCountdown(page);
      await advanceClock(page, 5000);
      await advanceClock(page, TAP_GUARD_MS);
    },
    expectedText: 'Time ran out',
  },
  {
    name: 'timed-over-wrong-answer',
    path: '/timed-game',
    performActions: (page) => playTimedRun(page, 1),
    expectedText: 'Wrong answer',
  },
  {
    name: 'timed-over-new-best',
    path: '/timed-game',
    query: { progress: 'fresh' },
    performActions: (page) => playTimedRun(page, 3),
    expectedText: 'New best!',
  },
];
