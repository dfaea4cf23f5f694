import type { Page } from '@playwright/test';

import { getButton, tapButton } from './app';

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
