import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { runWithRealTimeouts } from './clock';

/** Returns one line for each element that violates an axe rule. No rule is disabled. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode opens no second page, whose timeouts would be paused.
  const builder = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await runWithRealTimeouts(page, () => builder.analyze());

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}
