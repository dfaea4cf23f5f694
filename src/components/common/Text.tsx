import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';

/** A variant that does not scale is already large, or sits in a tile of fixed size. */
const VARIANTS = {
  caption: { className: 'font-regular text-caption', isScalable: true },
  captionBold: { className: 'font-bold text-caption', isScalable: true },
  body: { className: 'font-regular text-body', isScalable: true },
  bodyBold: { className: 'font-bold text-body', isScalable: true },
  heading: { className: 'font-bold text-heading', isScalable: true },
  subtitle: { className: 'font-bold text-subtitle', isScalable: true },
  title: { className: 'font-bold text-title', isScalable: true },
  fixedCaption: { className: 'font-regular text-fixedCaption', isScalable: false },
  fixedCaptionBold: { className: 'font-bold text-fixedCaption', isScalable: false },
  fixedLabel: { className: 'font-bold text-fixedLabel', isScalable: false },
  fixedHeading: { className: 'font-bold text-fixedHeading', isScalable: false },
  fixedTitle: { className: 'font-bold text-fixedTitle', isScalable: false },
  signal: { className: 'font-bold text-signal', isScalable: false },
  display: { className: 'font-bold text-display', isScalable: false },
};

const TONE_CLASS_NAMES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  onAccent: 'text-onAccent',
  ink: 'text-ink',
  primary: 'text-primary',
  secondary: 'text-secondary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextVariant = keyof typeof VARIANTS;
export type Tone = keyof typeof TONE_CLASS_NAMES;

type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone };

export function Text({
  variant = 'body',
  tone = 'text',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      allowFontScaling={VARIANTS[variant].isScalable}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANTS[variant].className} ${TONE_CLASS_NAMES[tone]} ${className}`}
      {...props}
    />
  );
}
