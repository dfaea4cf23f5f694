import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/theme/accents';
import type { IconName } from '@/theme/icons';
import { usePageLayout } from '@/theme/usePageLayout';

import { IconChip } from './IconChip';
import { Text } from './Text';

export type ListItemContentProps = {
  title: string;
  description: string;
  icon?: IconName;
  accent?: Accent;
};

/** The icon and texts of a horizontal list item. Large text takes the icon's space. */
export function ListItemContent({
  title,
  description,
  icon,
  accent = 'primary',
}: ListItemContentProps): ReactElement {
  const { isLargeText } = usePageLayout();

  return (
    <>
      {icon && !isLargeText && <IconChip icon={icon} accent={accent} />}
      <View className="flex-1">
        <Text variant="bodyBold" tone={accent === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" tone="textMuted">
          {description}
        </Text>
      </View>
    </>
  );
}
