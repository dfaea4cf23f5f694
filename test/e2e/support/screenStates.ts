import { expect, type Page } from '@playwright/test';

import { getText, openApp, settleScreen, waitUntilVisible } from './app';
import { storeCompletedLessons } from './lessons';
import type { ScreenState } from './states/screenState';
import { SHELL_STATES } from './states/shell';
import { LESSON_STATES } from './states/lesson';
import { QUIZ_STATES } from './states/quiz';
import { PRACTICE_STATES } from './states/practice';
import { MESSAGE_STATES } from './states/message';
import { TIMED_GAME_STATES } from './states/timedGame';
import { TWO_PLAYER_STATES } from './states/twoPlayer';
import { CHART_AND_PROGRESS_STATES } from './states/chartAndProgress';
import { SEND_STATES } from './states/send';

const KEYBOARD_HEIGHT = 280;

/** Every screen and state. The screenshots and the accessibility and layout tests share it. */
export const SCREEN_STATES: readonly ScreenState[] = [
  ...SHELL_STATES,
  ...LESSON_STATES,
  ...QUIZ_STATES,
  ...PRACTICE_STATES,
  ...MESSAGE_STATES,
  ...TIMED_GAME_STATES,
  ...TWO_PLAYER_STATES,
  ...CHART_AND_PROGRESS_STATES,
  ...SEND_STATES,
];

export async function openScreenState(
  page: Page,
  state: ScreenState,
  fontScale = 1,
): Promise<void> {
  const viewport = page.viewportSize();
  if (state.isKeyboardOpen && viewport) {
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  }
  if (state.storedLessonCount) await storeCompletedLessons(page, state.storedLessonCount);
  await openApp(page, state.path, { ...state.query, fontScale });
  if (state.performActions) {
    await state.performActions(page);
    await settleScreen(page);
  }
  await waitUntilVisible(getText(page, state.expectedText).first());
  // Chromium keeps a tapped control in its pressed style for a moment of real time.
  await expect(page.locator(':active')).toHaveCount(0);
}
