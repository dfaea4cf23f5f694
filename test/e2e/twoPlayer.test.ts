import { advanceClock, getButton, getText, openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getHalf,
  getScore,
  keepTapping,
  reachMatchPoint,
  readPoseFromSeat,
  skipCountdown,
  TAP_GUARD_MS,
  tapCorrectOption,
} from './support/games';
import { getOption, getWrongOption } from './support/quiz';
import { createTouchscreen, getCenter } from './support/touch';

// The first question of this seed is S. Its mirror image is M.
test.beforeEach(async ({ page }) => {
  await openApp(page, '/two-player', { seed: 1 });
  await skipCountdown(page);
});

for (const player of ['top', 'bottom']) {
  test(`the ${player} player sees the asymmetric letter that scores from their own seat`, async ({
    page,
  }) => {
    expect(await readPoseFromSeat(page, player)).toBe('S');

    await getOption(getHalf(page, player), 'S').tap();

    await expect(getScore(page, player)).toHaveText('1');
  });
}

for (const [holder, scorer] of [
  ['bottom', 'top'],
  ['top', 'bottom'],
]) {
  test(`a finger that the ${holder} player holds on a wrong option does not block the ${scorer} player`, async ({
    page,
  }) => {
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFinger(await getCenter(getWrongOption(getHalf(page, holder), 'S')));
    await advanceClock(page, 1000);
    await expect(getText(getHalf(page, holder), 'Locked out')).toBeVisible();

    await touchscreen.pressFinger(await getCenter(getOption(getHalf(page, scorer), 'S')));

    await expect(getScore(page, scorer)).toHaveText('1');
  });
}

test('a finger that rests outside the options blocks no answer', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFinger(await getCenter(getScore(page, 'bottom')));

  await touchscreen.pressFinger(await getCenter(getOption(getHalf(page, 'top'), 'S')));

  await expect(getScore(page, 'top')).toHaveText('1');
});

test('of two fingers on the correct letter, only the first scores', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFinger(await getCenter(getOption(getHalf(page, 'top'), 'S')));
  await touchscreen.pressFinger(await getCenter(getOption(getHalf(page, 'bottom'), 'S')));
  await touchscreen.releaseFingers();

  await expect(page.getByTestId('player-score')).toHaveText(['1', '0']);
});

test('a finger held from one round does not block the other player in the next', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFinger(await getCenter(getOption(getHalf(page, 'bottom'), 'S')));
  await advanceClock(page, 1000);

  const letter = await readPoseFromSeat(page, 'top');
  await touchscreen.pressFinger(await getCenter(getOption(getHalf(page, 'top'), letter)));

  await expect(page.getByTestId('player-score')).toHaveText(['1', '1']);
});

test.describe('at the end of a match', () => {
  test.beforeEach(async ({ page }) => {
    await reachMatchPoint(page, 'bottom');
    await tapCorrectOption(page, 'bottom');
  });

  test('a finger that keeps tapping starts no rematch', async ({ page }) => {
    await keepTapping(getButton(getHalf(page, 'bottom'), 'Rematch'));

    await expect(getText(page, 'You win!')).toBeVisible();
  });

  test('Rematch works once the tapping stops', async ({ page }) => {
    await keepTapping(getButton(getHalf(page, 'bottom'), 'Rematch'));
    await advanceClock(page, TAP_GUARD_MS);

    await tapButton(getHalf(page, 'bottom'), 'Rematch');

    await expect(page.getByTestId('player-score')).toHaveText(['0', '0']);
  });
});
