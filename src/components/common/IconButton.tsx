import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLarge?: boolean;
  isDisabled?: boolean;
};

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  isLarge = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const sizeClassName = isLarge ? 'h-14 w-14' : 'h-11 w-11';
  const opacityClassName = isDisabled ? 'opacity-40' : 'opacity-100';

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center justify-center rounded-full border border-border bg-surface active:bg-border ${sizeClassName} ${opacityClassName}`}
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
});
