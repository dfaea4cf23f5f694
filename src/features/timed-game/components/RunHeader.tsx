import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { timedGameStrings } from '@/strings/games';

type RunHeaderProps = { score: number; bestScore: number; onExit: () => void };

export function RunHeader({ score, bestScore, onExit }: RunHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <View className="flex-1 items-start">
        <IconButton icon="close" label={timedGameStrings.exit} onPress={onExit} />
      </View>
      <View
        accessible
        role="heading"
        aria-label={`${timedGameStrings.score}: ${score}`}
        className="items-center"
      >
        <Text variant="signal" tone={score > bestScore ? 'success' : 'text'}>
          {score}
        </Text>
        <Text variant="fixedCaption" tone="textMuted" className="-mt-1">
          {timedGameStrings.score}
        </Text>
      </View>
      <View
        accessible
        role="group"
        aria-label={`${timedGameStrings.bestScore}: ${bestScore}`}
        className="flex-1 items-end"
      >
        <Badge label={String(bestScore)} variant="warning" icon="best" />
      </View>
    </View>
  );
}
