import { advanceClock, getText, openApp, selectChoice, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { POSES, readArmAngles } from './support/poses';
import { dragFlag, readTargetName, SEND_CORRECTION_MS, tapPositions } from './support/send';

/** For each view, the screen angles of the right and the left arm. */
const VIEWS = [
  { view: 'Your view', anglesOfQ: [270, 135], anglesOfW: [135, 90], anglesOfE: [0, 135] },
  { view: 'Reader’s view', anglesOfQ: [90, 225], anglesOfW: [225, 270], anglesOfE: [0, 225] },
];

for (const { view, anglesOfQ, anglesOfW, anglesOfE } of VIEWS) {
  test.describe(`in ${view}`, () => {
    test.beforeEach(async ({ page }) => {
      await openApp(page, '/send', { seed: 1 });
      await selectChoice(page, view);
      expect(await readTargetName(page)).toBe('E');
    });

    test('a flag dragged to the target’s position is correct', async ({ page }) => {
      await dragFlag(page, 'left', 5, view);
      await tapButton(page, 'Check');

      await expect(getText(page, 'Correct!')).toBeVisible();
    });

    test('a tap on the target’s position is correct', async ({ page }) => {
      await tapPositions(page, POSES.E, view);
      await tapButton(page, 'Check');

      await expect(getText(page, 'Correct!')).toBeVisible();
    });

    test('each flag follows its own drag', async ({ page }) => {
      await dragFlag(page, 'right', 2, view);
      await dragFlag(page, 'left', 5, view);

      expect(await readArmAngles(page)).toEqual(anglesOfQ);
    });

    test('a tap moves the flag on that side', async ({ page }) => {
      await tapPositions(page, POSES.Q, view);

      expect(await readArmAngles(page)).toEqual(anglesOfQ);
    });

    test('a flag can be dragged across the body', async ({ page }) => {
      await dragFlag(page, 'right', 5, view);
      await dragFlag(page, 'left', 6, view);

      expect(await readArmAngles(page)).toEqual(anglesOfW);
    });

    test('the mirror image is named and then corrected', async ({ page }) => {
      await dragFlag(page, 'right', 3, view);
      await tapButton(page, 'Check');
      await expect(getText(page, 'That’s C, the mirror image of E')).toBeVisible();

      await advanceClock(page, SEND_CORRECTION_MS);

      expect(await readArmAngles(page)).toEqual(anglesOfE);
    });
  });
}
