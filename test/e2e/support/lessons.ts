import type { Page } from '@playwright/test';

import { getButton, getFigure, getText, tapButton } from './app';
import { dragFinger, getCenter } from './touch';

export async function openLastCard(page: Page): Promise<void> {
  while (await getButton(page, 'Next').isVisible()) await getButton(page, 'Next').tap();
}

export async function startQuiz(page: Page): Promise<void> {
  await openLastCard(page);
  await tapButton(page, 'Start quiz');
}

/** Stores progress in storage format 1 for `progress=stored`. Call it before `openApp`. */
export async function storeCompletedLessons(page: Page, completedCount: number): Promise<void> {
  const data = Array.from({ length: completedCount }, (_, index) => ({
    lessonNumber: index + 1,
    status: 'completed',
    cardIndex: 0,
    bestQuizPct: 90,
    attempts: 1,
    updatedAt: '2026-06-01T16:30:00.000Z',
  }));
  await page.addInitScript(
    (value) => localStorage.setItem('two-flags/lesson-progress', value),
    JSON.stringify({ version: 1, data }),
  );
}

/** Drags a finger across the figure. A negative `distance` is a swipe to the left. */
export async function swipeCard(page: Page, distance: number): Promise<void> {
  const start = await getCenter(getFigure(page));
  await dragFinger(page, start, { x: start.x + distance, y: start.y });
}

/** Steps through the open lesson, and returns the result of `measureCard` by each card's name. */
export async function measureCards<Value>(
  page: Page,
  measureCard: () => Promise<Value>,
): Promise<Record<string, Value>> {
  const valuesByName: Record<string, Value> = {};
  for (;;) {
    const name = await getText(page, /^([A-Z0-9]|NUM|CANCEL)$/).innerText();
    valuesByName[name] = await measureCard();
    if (!(await getButton(page, 'Next').isVisible())) return valuesByName;
    await tapButton(page, 'Next');
  }
}
