import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Pose } from '@/domain/signals/pose';

import { SignalThumbnail } from '../signaller/SignalThumbnail';
import { Screen } from './Screen';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type StatusScreenProps = {
  pose: Pose;
  title: string;
  description: string;
  header?: ReactNode;
  /** The buttons that say what to do next. */
  children: ReactNode;
};

/** A whole screen for an empty, locked or error state. */
export function StatusScreen({
  pose,
  title,
  description,
  header,
  children,
}: StatusScreenProps): ReactElement {
  useAnnouncement(title);

  return (
    <Screen header={header} footer={children}>
      <View className="grow items-center justify-center gap-3 px-2">
        <View className="mb-2 w-3/5 max-w-[280px] overflow-hidden rounded-panel">
          <SignalThumbnail pose={pose} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="textMuted" className="max-w-[420px] text-center">
          {description}
        </Text>
      </View>
    </Screen>
  );
}
