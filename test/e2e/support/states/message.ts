import { type Page } from '@playwright/test';

import { advanceClock, fillTextField, tapButton, toggleSwitch } from '../app';
import { type ScreenState } from './screenState';

const MESSAGE = 'Meet at 10';

async function playMessage(page: Page): Promise<void> {
  await fillTextField(page, MESSAGE);
  await tapButton(page, 'Play');
  await advanceClock(page, 700);
}

export const MESSAGE_STATES: ScreenState[] = [
  { name: 'message-empty', path: '/message', expectedText: 'Each signal will appear here' },
  {
    name: 'message-keyboard-open',
    path: '/message',
    isKeyboardOpen: true,
    performActions: (page) => fillTextField(page, MESSAGE),
    expectedText: '10 / 500',
  },
  { name: 'message-playing', path: '/message', performActions: playMessage, expectedText: 'Pause' },
  {
    name: 'message-hidden',
    path: '/message',
    async performActions(page) {
      await playMessage(page);
      await toggleSwitch(page, 'Hide letters');
    },
    expectedText: 'Your message is hidden',
  },
  {
    name: 'message-exit-dialog',
    path: '/message',
    async performActions(page) {
      await page.getByRole('textbox').fill('Meet at the old oak at ten');
      await tapButton(page, 'Back');
    },
    expectedText: 'Discard your message?',
  },
  {
    name: 'message-unsupported-characters',
    path: '/message',
    performActions: (page) => fillTextField(page, 'Café at 5? Yes!'),
    expectedText: /^Skipped/,
  },
  {
    name: 'message-over-limit',
    path: '/message',
    async performActions(page) {
      await fillTextField(page, MESSAGE);
      await fillTextField(page, MESSAGE.repeat(51));
    },
    expectedText: /the limit is 500/,
  },
];
