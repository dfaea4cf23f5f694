import type { BrowserContext, Page } from '@playwright/test';

const START_TIME = new Date('2026-07-01T09:00:00Z');

declare global {
  interface Window {
    /** The real timeout functions, or the paused ones while the real ones are in use. */
    inactiveTimeouts: Pick<Window, 'setTimeout' | 'clearTimeout'>;
  }
}

export async function installPausedClock(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    window.inactiveTimeouts = { setTimeout, clearTimeout };
  });
  await context.clock.install({ time: 0 });
  await context.clock.pauseAt(START_TIME);
}

function swapTimeouts(page: Page): Promise<void> {
  return page.evaluate(() => {
    const activeTimeouts = { setTimeout, clearTimeout };
    Object.assign(window, window.inactiveTimeouts, { inactiveTimeouts: activeTimeouts });
  });
}

/** Timeouts that start during `action` run in real time. The app's pending timeouts stay paused. */
export async function runWithRealTimeouts<Result>(
  page: Page,
  action: () => Promise<Result>,
): Promise<Result> {
  await swapTimeouts(page);
  const result = await action();
  await swapTimeouts(page);
  return result;
}
