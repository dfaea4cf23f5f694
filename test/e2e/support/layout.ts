import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=switch], [role=slider], [role=link]';

/** Describes each visible control that is narrower or shorter than `minSize`. */
export function findSmallControls(page: Page, minSize: number): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], size) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < size)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`,
          ),
      minSize,
    );
}

/** Describes each visible text or control that crosses a side of the viewport. */
export function findHorizontalOverflows(page: Page): Promise<string[]> {
  return page
    .locator(`[dir=auto], ${CONTROL_SELECTOR}`)
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isInHorizontalList(element: Element | null): boolean {
        if (!element) return false;
        const isList = getComputedStyle(element).overflowX === 'auto';
        return isList || isInHorizontalList(element.parentElement);
      }

      return elements
        .filter((element) => !isInHorizontalList(element.parentElement))
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const isContentWider = element.scrollWidth > element.clientWidth + 1;
          return left < 0 || right > window.innerWidth || isContentWider;
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    });
}

/**
 * Returns the smallest distance from either arm's flag and staff to an edge of the stage, which is
 * the nearest ancestor that clips the figure. A negative distance means that a flag is clipped.
 */
export function measureFlagClearance(page: Page): Promise<number> {
  return page
    .getByTestId(/^(right|left)-arm$/)
    .filter({ visible: true })
    .evaluateAll((arms) => {
      const SAMPLE_COUNT = 60;
      let stage = arms[0].closest('[data-testid=signaller]');
      while (stage && getComputedStyle(stage).overflow !== 'hidden') stage = stage.parentElement;
      if (!stage) throw new Error('no ancestor of the figure clips its content');
      const { left, top, right, bottom } = stage.getBoundingClientRect();

      const paths = arms.flatMap((arm) => [...arm.querySelectorAll('path')]);
      const distances = paths.flatMap((path) =>
        Array.from({ length: SAMPLE_COUNT }, (_, index) => {
          const { x, y } = path
            .getPointAtLength((path.getTotalLength() * index) / SAMPLE_COUNT)
            .matrixTransform(path.getScreenCTM() ?? undefined);
          return Math.min(x - left, right - x, y - top, bottom - y);
        }),
      );
      return Math.min(...distances);
    });
}
