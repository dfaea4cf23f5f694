export const PAGE_PADDING = 16;
export const MIN_TOUCH_TARGET_SIZE = 44;
export const MAX_PORTRAIT_PAGE_WIDTH = 680;
export const MAX_LANDSCAPE_PAGE_WIDTH = 1080;

const SPACING_UNIT = 4;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24];

/** Tailwind's spacing scale in px, so that spacing is independent of the font size. */
export const spacing: Record<string, string> = Object.fromEntries(
  SPACING_STEPS.map((step) => [step, `${step * SPACING_UNIT}px`]),
);

export const borderRadii: Record<string, string> = {
  none: '0px',
  chip: '10px',
  control: '14px',
  card: '16px',
  panel: '24px',
  full: '9999px',
};
