import { fillTextField, getButton, getFigure, getText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { readTransmission, startPractice, submitAnswer } from './support/practice';
import { getBox } from './support/touch';

test('a word read from the drawn arms and typed in lowercase is correct', async ({ page }) => {
  await openApp(page, '/practice');
  await startPractice(page, ['Words', 'Fast']);

  const word = await readTransmission(page);
  await submitAnswer(page, word.toLowerCase());

  await expect(getText(page, `${word.length} of ${word.length} correct`)).toBeVisible();
});

test('letters and numbers read from the drawn arms at Real pace are correct', async ({ page }) => {
  await openApp(page, '/practice');
  await startPractice(page, ['Letters + numbers', 'Real pace', '6']);

  await submitAnswer(page, await readTransmission(page));

  await expect(getText(page, '6 of 6 correct')).toBeVisible();
});

test('the return key submits the answer', async ({ page }) => {
  await openApp(page, '/practice/run');
  await fillTextField(page, 'CAMP');

  await page.keyboard.press('Enter');

  await expect(getText(page, /^\d of 4 correct$/)).toBeVisible();
});

test.describe('above the keyboard of a 320 × 568 phone', () => {
  test.use({ viewport: { width: 320, height: 288 } });

  test.beforeEach(({ page }) => openApp(page, '/practice/run'));

  test('the header is collapsed', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Practice' })).toBeHidden();
  });

  test('the figure is at least 140 px high', async ({ page }) => {
    const { height } = await getBox(getFigure(page));

    expect(height).toBeGreaterThanOrEqual(140);
  });

  test('the figure, the input and the three buttons are fully visible', async ({ page }) => {
    await expect(getFigure(page)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    for (const name of ['Replay', 'Reveal', 'Submit']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
  });
});
