import { advanceClock, interruptApp, tapButton, tapControl } from '../app';
import {
  getHalf,
  reachMatchPoint,
  readPoseFromSeat,
  skipCountdown,
  TAP_GUARD_MS,
  tapCorrectOption,
  winRounds,
} from '../games';
import { getWrongOption } from '../quiz';
import { type ScreenState } from './screenState';

export const TWO_PLAYER_STATES: ScreenState[] = [
  { name: 'two-player-countdown', path: '/two-player', expectedText: 'All letters, A–Z' },
  {
    name: 'two-player-question',
    path: '/two-player',
    performActions: skipCountdown,
    expectedText: 'Player 1',
  },
  {
    name: 'two-player-lockout',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await tapControl(
        getWrongOption(getHalf(page, 'bottom'), await readPoseFromSeat(page, 'bottom')),
      );
    },
    expectedText: 'Locked out',
  },
  {
    name: 'two-player-point',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await tapCorrectOption(page, 'bottom');
    },
    expectedText: 'Your point!',
  },
  {
    name: 'two-player-paused',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await interruptApp(page);
    },
    expectedText: 'Paused',
  },
  {
    name: 'two-player-exit-dialog',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await tapButton(page, 'Leave match');
    },
    expectedText: 'Leave the match?',
  },
  {
    name: 'two-player-winner',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await winRounds(page, 'top', 2);
      await reachMatchPoint(page, 'bottom');
      await tapCorrectOption(page, 'bottom');
      await advanceClock(page, TAP_GUARD_MS);
    },
    expectedText: 'You win!',
  },
];
