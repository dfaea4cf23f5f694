import type { Page } from '@playwright/test';

import { getText, settleScreen, tapButton } from './app';
import { DEGREES_PER_POSITION, POSES } from './poses';
import { dragFinger, getBox, type Point } from './touch';

const TARGET_COUNT = 10;
// Fractions of the figure's side.
const SHOULDER_Y = 200 / 420;
const SHOULDER_OFFSET_X = 27 / 420;
const FLAG_DISTANCE = 150 / 420;

/** The time for which a wrong pose stays on the screen. */
export const SEND_CORRECTION_MS = 1200;

export type View = 'Your view' | 'Reader’s view';

export function mirrorPosition(position: number): number {
  return (8 - position) % 8;
}

export async function readTargetName(page: Page): Promise<string> {
  const prompt = await getText(page, /^Make the /)
    .locator('..')
    .innerText();
  return prompt.split(/\s+/).at(-1) ?? '';
}

/** Returns the screen point of a flag in `position`, on an arm `offsetX` from the figure's center. */
async function getFlagPoint(page: Page, position: number, view: View, offsetX = 0): Promise<Point> {
  const pad = page.getByTestId('flag-pad');
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width: size } = await getBox(pad);
  const radians = (position * DEGREES_PER_POSITION * Math.PI) / 180;
  const directionX = view === 'Your view' ? -1 : 1;
  return {
    x: x + size * (0.5 + directionX * (offsetX - FLAG_DISTANCE * Math.sin(radians))),
    y: y + size * (SHOULDER_Y + FLAG_DISTANCE * Math.cos(radians)),
  };
}

/** Taps each position except down, where the arms start. */
export async function tapPositions(
  page: Page,
  positions: readonly number[],
  view: View = 'Your view',
): Promise<void> {
  for (const position of positions.filter((value) => value !== 0)) {
    const { x, y } = await getFlagPoint(page, position, view);
    await page.touchscreen.tap(x, y);
    await settleScreen(page);
  }
}

/** Drags the flag of a lowered `arm` to `position`. */
export async function dragFlag(
  page: Page,
  arm: 'right' | 'left',
  position: number,
  view: View,
): Promise<void> {
  const offsetX = arm === 'right' ? -SHOULDER_OFFSET_X : SHOULDER_OFFSET_X;
  const start = await getFlagPoint(page, 0, view, offsetX);
  await dragFinger(page, start, await getFlagPoint(page, position, view));
}

/** Taps the target's pose and checks it. The target must be a letter from A to G. */
export async function sendTarget(page: Page): Promise<void> {
  await tapPositions(page, POSES[await readTargetName(page)]);
  await tapButton(page, 'Check');
}

/** Sends the first `correctCount` targets and asks to be shown the others. */
export async function completeSendRound(page: Page, correctCount: number): Promise<void> {
  for (let index = 0; index < TARGET_COUNT; index += 1) {
    if (index < correctCount) await sendTarget(page);
    else await tapButton(page, 'Show me');
    await tapButton(page, /^(Next|Finish)$/);
  }
}
