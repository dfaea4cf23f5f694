import {
  advanceClock,
  getButton,
  getFigure,
  getText,
  interruptApp,
  openApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { keepTapping, scoreTimedPoints, skipCountdown, TAP_GUARD_MS } from './support/games';
import { tapAnswer } from './support/quiz';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/', { progress: 'fresh' });
  await tapButton(page, /^Beat the Clock/);
  await skipCountdown(page);
});

test('a score earned by reading the drawn arms appears on Home', async ({ page }) => {
  await scoreTimedPoints(page, 5);
  await tapAnswer(page, 'wrong');
  await advanceClock(page, TAP_GUARD_MS);

  await tapButton(page, 'Home');

  await expect(getText(page, 'Best score: 5')).toBeVisible();
});

test('a return from the background hides the figure until Resume', async ({ page }) => {
  await interruptApp(page);
  await expect(getFigure(page)).toBeHidden();

  await tapButton(page, 'Resume');

  await expect(getFigure(page)).toBeVisible();
});

for (const name of ['Play again', 'Home']) {
  test(`a finger that keeps tapping after the run does not trigger ${name}`, async ({ page }) => {
    await tapAnswer(page, 'wrong');

    await keepTapping(getButton(page, name));

    await expect(getText(page, 'Wrong answer')).toBeVisible();
  });
}

test('Play again works once the tapping stops', async ({ page }) => {
  await tapAnswer(page, 'wrong');
  await keepTapping(getButton(page, 'Play again'));
  await advanceClock(page, TAP_GUARD_MS);

  await tapButton(page, 'Play again');

  await expect(getText(page, 'All letters, A–Z')).toBeVisible();
});
