import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text, type TextVariant, type Tone } from './Text';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', tone: 'onAccent' },
  outline: { className: 'border-primary bg-background', tone: 'primary' },
  danger: { className: 'border-danger bg-danger', tone: 'onAccent' },
  /** For use on the hero card and on the stage. */
  raised: { className: 'border-background bg-background', tone: 'primary' },
  tinted: { className: 'border-warningTint bg-warningTint', tone: 'warning' },
} satisfies Record<string, { className: string; tone: Tone }>;

const SIZES = {
  regular: { className: 'min-h-14 rounded-control px-3', textVariant: 'heading' },
  /** Keeps its size at any font scale, for a row that must fit above the keyboard. */
  compact: { className: 'min-h-12 rounded-control px-1', textVariant: 'fixedLabel' },
  pill: { className: 'min-h-11 rounded-panel px-3', textVariant: 'captionBold' },
  /** Keeps its size at any font scale, so that it covers no flag. */
  stagePill: { className: 'min-h-11 rounded-full px-3', textVariant: 'fixedCaptionBold' },
} satisfies Record<string, { className: string; textVariant: TextVariant }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { className, tone } = VARIANTS[variant];
  const opacityClassName = isDisabled ? 'opacity-40' : 'opacity-100';

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 border py-1 active:opacity-70 ${SIZES[size].className} ${className} ${opacityClassName}`}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={SIZES[size].textVariant} tone={tone} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={18} />}
    </Pressable>
  );
}
