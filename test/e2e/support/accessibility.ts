import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { runWithRealTimeouts } from './clock';

/** Concerns only the outline of the HTML page: a phone's headings have no level. */
const HOST_PAGE_RULES = ['page-has-heading-one'];

/** Returns one entry for each element that violates an axe rule. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode opens no second page, whose timeouts would be paused.
  const builder = new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(HOST_PAGE_RULES)
    .setLegacyMode();
  const { violations } = await runWithRealTimeouts(page, () => builder.analyze());

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}
