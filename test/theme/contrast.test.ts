import { colorsByScheme } from '@/theme/colors';

const ACCENTS = ['primary', 'secondary', 'success', 'warning', 'danger'];
const PAGE_BACKGROUNDS = ['background', 'surface'];
const TINTS = ACCENTS.map((accent) => `${accent}Tint`);

const TEXT_PAIRS = [
  ...[...PAGE_BACKGROUNDS, ...TINTS].flatMap((background) => [
    ['text', background],
    ['textMuted', background],
  ]),
  ...ACCENTS.flatMap((accent) => [
    ...[...PAGE_BACKGROUNDS, `${accent}Tint`].map((background) => [accent, background]),
    ['onAccent', accent],
  ]),
  ...['sky', 'sea', 'sand', 'highlight'].map((background) => ['ink', background]),
  ['onAccent', 'text'],
  ['textMuted', 'border'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast ratio of #767676 on white is 4.54', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(colorsByScheme))('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(PAGE_BACKGROUNDS)('a control outline on %s reaches 3:1', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
