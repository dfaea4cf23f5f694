import type { Locator, Page } from '@playwright/test';
import { setTimeout as delay } from 'node:timers/promises';

import { settleScreen } from './app';

const DRAG_STEP_COUNT = 6;
/** Chromium treats a release in motion as a fling, and discards the next tap to stop it. */
const DRAG_HOLD_MS = 150;

export type Point = { x: number; y: number };
export type Box = Point & { width: number; height: number };

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

type Touchscreen = {
  /** Adds a touch point and keeps the earlier ones down. */
  pressFinger: (point: Point) => Promise<void>;
  /** Moves the touch point that was added last. */
  moveFinger: (point: Point) => Promise<void>;
  releaseFingers: () => Promise<void>;
};

/** Sends touches through the DevTools protocol, because Playwright's own touchscreen only taps. */
export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const client = await page.context().newCDPSession(page);
  let points: Point[] = [];

  async function dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    nextPoints: Point[],
  ): Promise<void> {
    points = nextPoints;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    pressFinger: (point) => dispatchTouches('touchStart', [...points, point]),
    moveFinger: (point) => dispatchTouches('touchMove', [...points.slice(0, -1), point]),
    releaseFingers: () => dispatchTouches('touchEnd', []),
  };
}

export async function dragFinger(page: Page, start: Point, end: Point): Promise<void> {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFinger(start);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await touchscreen.moveFinger({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
  }
  await delay(DRAG_HOLD_MS);
  await touchscreen.releaseFingers();
  await settleScreen(page);
}
