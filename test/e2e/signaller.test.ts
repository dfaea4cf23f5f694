import { openApp, selectChoice } from './support/app';
import { expect, test } from './support/fixtures';
import { measureFlagClearance } from './support/layout';
import { measureCards } from './support/lessons';
import { POSES, readArmAngles } from './support/poses';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];

test('all 28 poses are drawn at their angles', async ({ page }) => {
  await openApp(page, '/lessons/8', { progress: 'complete' });

  const positionsByName = await measureCards(page, async () =>
    (await readArmAngles(page)).map((angle) => angle / 45),
  );

  expect(positionsByName).toMatchObject(POSES);
});

for (const viewport of VIEWPORTS) {
  test(`both flags stay inside the stage in every pose at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, '/lessons/8', { progress: 'complete' });

    const clearancesByName = await measureCards(page, () => measureFlagClearance(page));

    expect(Object.entries(clearancesByName).filter(([, clearance]) => clearance < 0)).toEqual([]);
  });
}

test('Your view draws the mirror image of the reader’s view', async ({ page }) => {
  await openApp(page, '/chart/Q');

  await selectChoice(page, 'Your view');

  expect(await readArmAngles(page)).toEqual([270, 135]);
});

test('Reduce Motion draws the same pose', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await openApp(page, '/chart/Q');

  expect(await readArmAngles(page)).toEqual([90, 225]);
});
