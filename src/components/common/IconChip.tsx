import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tintClassNames, type Accent } from '@/theme/accents';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';

type IconChipProps = { icon: IconName; accent: Accent };

export function IconChip({ icon, accent }: IconChipProps): ReactElement {
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-control ${tintClassNames[accent]}`}
    >
      <Icon name={icon} tone={accent} size={22} />
    </View>
  );
}
