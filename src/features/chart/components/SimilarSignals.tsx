import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { Text } from '@/components/common/Text';
import { isMirrorPose } from '@/domain/signals/pose';
import { getSimilarSignals, type Signal } from '@/domain/signals/signals';
import { chartStrings } from '@/strings/chart';
import { usePageLayout } from '@/theme/usePageLayout';

import { createSignalEntry } from '../chartEntries';
import { ChartTile } from './ChartTile';

const MIN_TILE_WIDTH = 84;
const LANDSCAPE_COLUMN_COUNT = 4;

export function SimilarSignals({ signal }: { signal: Signal }): ReactElement {
  const { contentWidth, isLandscape } = usePageLayout();
  const entries = getSimilarSignals(signal).map((other) => ({
    ...createSignalEntry(other),
    caption: isMirrorPose(signal, other) ? chartStrings.mirrorImage : chartStrings.oneStepApart,
  }));

  return (
    <View className="gap-2">
      <Text role="heading" variant="heading">
        {chartStrings.similarHeading}
      </Text>
      <Grid
        columnCount={
          isLandscape ? LANDSCAPE_COLUMN_COUNT : Math.floor(contentWidth / MIN_TILE_WIDTH)
        }
        gap={8}
      >
        {entries.map((entry) => (
          <ChartTile key={entry.id} entry={entry} onPress={({ id }) => router.setParams({ id })} />
        ))}
      </Grid>
    </View>
  );
}
