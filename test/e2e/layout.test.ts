import { expect, test } from './support/fixtures';
import { findHorizontalOverflows, findSmallControls } from './support/layout';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

test.use({ viewport: { width: 320, height: 568 } });

for (const state of SCREEN_STATES) {
  test(`${state.name} fits a 320 × 568 phone`, async ({ page }) => {
    await openScreenState(page, state);

    expect.soft(await findHorizontalOverflows(page), 'horizontal overflows').toEqual([]);
    expect.soft(await findSmallControls(page, 44), 'controls under 44 px').toEqual([]);
  });
}
