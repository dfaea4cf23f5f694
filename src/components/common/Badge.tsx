import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text, type Tone } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primaryTint', tone: 'primary' },
  success: { className: 'bg-successTint', tone: 'success' },
  warning: { className: 'bg-warningTint', tone: 'warning' },
  danger: { className: 'bg-dangerTint', tone: 'danger' },
  plain: { className: 'bg-transparent', tone: 'textMuted' },
  /** For use on the stage. It keeps its size at any font scale, so that it covers no flag. */
  raised: { className: 'bg-background', tone: 'primary' },
} satisfies Record<string, { className: string; tone: Tone }>;

export type BadgeVariant = keyof typeof VARIANTS;

type BadgeProps = { label: string; variant: BadgeVariant; icon?: IconName };

export const Badge = memo(function Badge({ label, variant, icon }: BadgeProps): ReactElement {
  const { className, tone } = VARIANTS[variant];

  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant={variant === 'raised' ? 'fixedCaptionBold' : 'captionBold'} tone={tone}>
        {label}
      </Text>
    </View>
  );
});
