/** One family name per weight: Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
} as const;

export const MAX_FONT_SCALE = 2;

/** Font size and line height. `rem` sizes follow the system font scale, and `px` sizes do not. */
export const fontSizes: Record<string, string | [string, string]> = {
  caption: ['0.875rem', '1.25rem'],
  body: ['1rem', '1.375rem'],
  heading: ['1.125rem', '1.5rem'],
  subtitle: ['1.25rem', '1.625rem'],
  title: ['1.75rem', '2.25rem'],
  fixedCaption: ['14px', '18px'],
  fixedLabel: ['18px', '24px'],
  fixedHeading: ['20px', '26px'],
  fixedTitle: ['28px', '36px'],
  /** Has no line height, which would shift the text of a single-line input on iOS. */
  answer: '22px',
  signal: ['38px', '46px'],
  display: ['56px', '64px'],
};
