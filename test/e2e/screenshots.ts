import type { Page } from '@playwright/test';

import { COLOR_SCHEMES, setColorScheme } from './support/app';
import { test } from './support/fixtures';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

const DEVICES = [
  { width: 320, height: 568 },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

/**
 * Covers the system bars' area in gray, so that a screen has the height that it has on a phone.
 * Emulated safe-area insets have no effect, because expo-router reports zero insets on the web.
 */
async function reserveSystemBars(
  page: Page,
  insets: { top: number; bottom: number },
): Promise<void> {
  await page.addInitScript(({ top, bottom }) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(
      `#root { box-sizing: border-box; border: solid gray; border-width: ${top}px 0 ${bottom}px }`,
    );
    document.adoptedStyleSheets.push(styleSheet);
  }, insets);
}

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  await page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: 'disabled' });
}

/** Adds `<name>.end.png` if the screen scrolls. */
async function saveScrolledScreenshot(page: Page, variant: string, name: string): Promise<void> {
  const hasScrolled = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        element.scrollHeight - element.scrollTop > element.clientHeight + 1 &&
        getComputedStyle(element).overflowY === 'auto',
    );
    for (const element of scrollViews) element.scrollTop = element.scrollHeight;
    return scrollViews.length > 0;
  });
  if (hasScrolled) await saveScreenshot(page, variant, `${name}.end`);
}

// A title lists the variants and then the state: `--grep "390x844-dark.* quiz-"` selects by both.
for (const { width, height, insets } of DEVICES) {
  const size = `${width}x${height}`;

  test.describe(() => {
    test.use({ viewport: { width, height } });

    if (insets) test.beforeEach(({ page }) => reserveSystemBars(page, insets));

    for (const state of SCREEN_STATES) {
      test(`${size}-light ${size}-dark ${state.name}`, async ({ page }) => {
        await openScreenState(page, state);
        for (const colorScheme of COLOR_SCHEMES) {
          await setColorScheme(page, colorScheme);
          await saveScreenshot(page, `${size}-${colorScheme}`, state.name);
        }
        await setColorScheme(page, 'light');
        await saveScrolledScreenshot(page, `${size}-light`, state.name);
      });

      test(`${size}-large-text ${state.name}`, async ({ page }) => {
        await openScreenState(page, state, 2);
        await saveScreenshot(page, `${size}-large-text`, state.name);
        await saveScrolledScreenshot(page, `${size}-large-text`, state.name);
      });
    }
  });
}
