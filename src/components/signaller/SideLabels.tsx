import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Viewpoint } from '@/domain/signals/pose';
import { signalStrings } from '@/strings/signals';

import { Text } from '../common/Text';

/** Names the signaller's sides. The direction is fixed, so a right-to-left locale cannot swap them. */
export function SideLabels({ viewpoint }: { viewpoint: Viewpoint }): ReactElement {
  return (
    <View className="flex-row justify-between self-stretch px-1" style={{ direction: 'ltr' }}>
      {signalStrings.sideLabels[viewpoint].map((label) => (
        <Text key={label} variant="fixedCaption" tone="ink">
          {label}
        </Text>
      ))}
    </View>
  );
}
