import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { SignalThumbnail } from '@/components/signaller/SignalThumbnail';
import { signalStrings } from '@/strings/signals';

import type { ChartEntry } from '../chartEntries';

type ChartTileProps = { entry: ChartEntry; onPress: (entry: ChartEntry) => void };

export function ChartTile({ entry, onPress }: ChartTileProps): ReactElement {
  const { name, pose, caption } = entry;

  return (
    <PressableCard
      label={`${name}, ${caption ?? signalStrings.describeArms(pose)}`}
      onPress={() => onPress(entry)}
      className="grow items-center pb-1"
    >
      <SignalThumbnail pose={pose} />
      <Text variant={name.length > 1 ? 'fixedLabel' : 'fixedHeading'} className="mt-1">
        {name}
      </Text>
      {caption !== undefined && (
        <Text variant="fixedCaption" tone="textMuted" className="px-0.5 text-center">
          {caption}
        </Text>
      )}
    </PressableCard>
  );
}

/** A full-width tile that has space for the entry's meaning. */
export function ChartMeaningTile({ entry, onPress }: ChartTileProps): ReactElement {
  return (
    <PressableCard
      label={`${entry.name}, ${entry.meaning}`}
      onPress={() => onPress(entry)}
      className="flex-row items-center gap-3 p-3"
    >
      <View className="w-24 overflow-hidden rounded-chip">
        <SignalThumbnail pose={entry.pose} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{entry.name}</Text>
        <Text variant="caption" tone="textMuted">
          {entry.meaning}
        </Text>
      </View>
    </PressableCard>
  );
}
