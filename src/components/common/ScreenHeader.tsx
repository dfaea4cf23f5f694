import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/strings/common';

import { IconButton } from './IconButton';
import { Text } from './Text';

type HeaderLayoutProps = {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  trailing?: ReactNode;
};

export function HeaderLayout({
  title,
  subtitle,
  leading,
  trailing,
}: HeaderLayoutProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

type ScreenHeaderProps = Omit<HeaderLayoutProps, 'leading'> & {
  /** `back` for a screen that the user browses, `close` for an activity. */
  exitIcon: 'back' | 'close';
  onExit: () => void;
  isExitDisabled?: boolean;
};

export const ScreenHeader = memo(function ScreenHeader({
  exitIcon,
  onExit,
  isExitDisabled,
  ...layoutProps
}: ScreenHeaderProps): ReactElement {
  return (
    <HeaderLayout
      {...layoutProps}
      leading={
        <IconButton
          icon={exitIcon}
          label={commonStrings[exitIcon]}
          onPress={onExit}
          isDisabled={isExitDisabled}
        />
      }
    />
  );
});
