import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tintClassNames } from '@/theme/accents';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = { text: string; accent: 'primary' | 'warning' | 'danger' };

/** An inline note. A warning or an error is also announced. */
export function Notice({ text, accent }: NoticeProps): ReactElement {
  const isProblem = accent !== 'primary';
  useAnnouncement(isProblem ? text : undefined);

  return (
    <View
      className={`flex-row items-center gap-2 rounded-chip px-3 py-2 ${tintClassNames[accent]}`}
    >
      <Icon name={isProblem ? 'warning' : 'hints'} tone={accent} size={16} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
