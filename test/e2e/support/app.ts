import { expect, type Locator, type Page } from '@playwright/test';

const FRAME_MS = 16;
/** The longest arm transition. */
const TRANSITION_MS = 250;

/** The query parameters of the dev entry point. */
export type AppQuery = {
  progress?: 'fresh' | 'midway' | 'complete' | 'heavy' | 'stored';
  seed?: number;
  fault?: 'read' | 'write' | 'newer-version' | 'render';
  fontScale?: number;
};

/** The paused clock replaces `requestAnimationFrame`, but a `ResizeObserver` follows real frames. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const observer = new ResizeObserver(() => {
          observer.disconnect();
          resolve();
        });
        observer.observe(document.body);
      }),
  );
}

/** Runs one layout pass and the timers and animation frames that it schedules. */
async function flushFrames(page: Page): Promise<void> {
  await waitForLayout(page);
  await page.clock.runFor(2 * FRAME_MS);
}

/** Completes pending layout measurements and arm transitions. Advances the clock by about 350 ms. */
export async function settleScreen(page: Page): Promise<void> {
  await flushFrames(page);
  await flushFrames(page);
  await page.clock.fastForward(TRANSITION_MS);
  await page.clock.runFor(2 * FRAME_MS);
}

/** Jumps `durationMs` ahead, firing each due timer once, and then settles the screen. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.clock.fastForward(durationMs);
  await settleScreen(page);
}

/** Fires zero-delay timers, without advancing the clock, until `locator` is visible. */
export async function waitUntilVisible(locator: Locator): Promise<void> {
  await expect(async () => {
    await locator.page().clock.runFor(0);
    expect(await locator.isVisible(), `${locator} is visible`).toBe(true);
  }).toPass({ intervals: [20], timeout: 20_000 });
}

export async function openApp(page: Page, path: string, query: AppQuery = {}): Promise<void> {
  const parameters = Object.entries(query).map(([name, value]) => [name, String(value)]);
  await page.goto(`${path}?${new URLSearchParams(parameters)}`);
  await waitUntilVisible(page.getByRole('main'));
  await settleScreen(page);
}

/** Ignores the screens that the navigation stack keeps mounted beneath the visible one. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function tapControl(control: Locator): Promise<void> {
  await control.tap();
  await settleScreen(control.page());
}

export async function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await tapControl(getButton(scope, name));
}

export async function selectChoice(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('radio', { name, exact: true }));
}

export async function toggleSwitch(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('switch', { name, exact: true }));
}

export async function fillTextField(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await settleScreen(page);
}

/** Sends the app to the background and brings it back. */
export async function interruptApp(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await settleScreen(page);
}

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Changes the system theme while the app is open. */
export async function setColorScheme(
  page: Page,
  colorScheme: (typeof COLOR_SCHEMES)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await flushFrames(page);
  await flushFrames(page);
}

/** The animated figure, as opposed to a thumbnail. */
export function getFigure(page: Page): Locator {
  return page.getByRole('img', { name: /^Signaller/ });
}
