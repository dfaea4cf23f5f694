import { type Page } from '@playwright/test';

import { type AppQuery } from '../app';

export type ScreenState = {
  name: string;
  path: string;
  /** `progress` defaults to `midway`. */
  query?: AppQuery;
  /** The number of completed lessons in storage, for `progress=stored`. */
  storedLessonCount?: number;
  /** Shortens the viewport by the height of a keyboard. */
  isKeyboardOpen?: boolean;
  /** Leads from the screen at `path` to the state. */
  performActions?: (page: Page) => Promise<void>;
  /** Shows that the state was reached. */
  expectedText: string | RegExp;
};

export const CONFETTI_MS = 1500;

/** A spring animation needs every frame, so the clock runs instead of jumping. */
export async function finishToastAnimation(page: Page): Promise<void> {
  await page.clock.runFor(600);
}
