import { findAxeViolations } from './support/accessibility';
import { COLOR_SCHEMES, setColorScheme } from './support/app';
import { expect, test } from './support/fixtures';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no axe violation in either theme`, async ({ page }) => {
    await openScreenState(page, state);

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await findAxeViolations(page), `${colorScheme} theme`).toEqual([]);
    }
  });
}
