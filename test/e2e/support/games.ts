import type { Locator, Page } from '@playwright/test';

import { advanceClock, settleScreen } from './app';
import { readPoseName } from './poses';
import { getOption, tapAnswer } from './quiz';
import { getCenter } from './touch';

const COUNTDOWN_STEP_COUNT = 3;
const COUNTDOWN_STEP_MS = 1000;
const ROUND_FEEDBACK_MS = 1000;
const WINNING_SCORE = 10;
const REPEATED_TAP_COUNT = 10;
const REPEATED_TAP_INTERVAL_MS = 250;

/** Longer than the time for which an end screen ignores taps. */
export const TAP_GUARD_MS = 800;

export type Player = 'top' | 'bottom';

export async function skipCountdown(page: Page): Promise<void> {
  for (let index = 0; index < COUNTDOWN_STEP_COUNT; index += 1) {
    await page.clock.fastForward(COUNTDOWN_STEP_MS);
  }
  await settleScreen(page);
}

/** Answers `score` questions of Beat the Clock correctly. */
export async function scoreTimedPoints(page: Page, score: number): Promise<void> {
  for (let index = 0; index < score; index += 1) {
    await tapAnswer(page, 'correct');
    await settleScreen(page);
  }
}

export function getHalf(page: Page, player: Player): Locator {
  return page.getByTestId(`player-${player}`);
}

export function getScore(page: Page, player: Player): Locator {
  return getHalf(page, player).getByTestId('player-score');
}

/** Names the pose in the player's half, as seen from that player's seat. */
export function readPoseFromSeat(page: Page, player: Player): Promise<string> {
  return readPoseName(getHalf(page, player), player === 'top' ? 180 : 0);
}

export async function tapCorrectOption(page: Page, player: Player): Promise<void> {
  await getOption(getHalf(page, player), await readPoseFromSeat(page, player)).tap();
}

export async function winRounds(page: Page, player: Player, roundCount: number): Promise<void> {
  for (let index = 0; index < roundCount; index += 1) {
    await tapCorrectOption(page, player);
    await advanceClock(page, ROUND_FEEDBACK_MS);
  }
}

/** Plays until `player` needs one more point. */
export async function reachMatchPoint(page: Page, player: Player): Promise<void> {
  await winRounds(page, player, WINNING_SCORE - 1);
}

/** Taps the location of `control` four times a second for 2.5 s, even while it is disabled. */
export async function keepTapping(control: Locator): Promise<void> {
  const page = control.page();
  const { x, y } = await getCenter(control);
  for (let index = 0; index < REPEATED_TAP_COUNT; index += 1) {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(REPEATED_TAP_INTERVAL_MS);
  }
}
