import type { ReactElement } from 'react';
import { View } from 'react-native';

import { gameStrings } from '@/strings/games';

import { Button } from '../common/Button';
import { IconChip } from '../common/IconChip';
import { Text } from '../common/Text';

/** Replaces the figure and the options, so that a pause gives no extra time to think. */
export function PausePanel({ onResume }: { onResume: () => void }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 rounded-panel border border-border bg-surface p-4">
      <IconChip icon="pause" accent="primary" />
      <Text role="heading" variant="fixedTitle">
        {gameStrings.paused}
      </Text>
      <View className="w-full max-w-[280px]">
        <Button label={gameStrings.resume} icon="play" onPress={onResume} />
      </View>
    </View>
  );
}
