import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { splitIntoChunks } from '@/domain/collections';
import { chartStrings } from '@/strings/chart';
import { PAGE_PADDING } from '@/theme/layout';
import { usePageLayout } from '@/theme/usePageLayout';

import { SECTIONS_BY_TAB, type ChartEntry, type ChartTab } from '../chartEntries';
import { ChartMeaningTile, ChartTile } from './ChartTile';

const TILE_GAP = 8;
const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_WIDTH = 120;
const INITIAL_ROW_COUNT = 5;

type ChartRow = { title?: string; entries: readonly ChartEntry[]; columnCount: number };

function createRows(tab: ChartTab, columnCount: number): ChartRow[] {
  return SECTIONS_BY_TAB[tab].flatMap((section) =>
    splitIntoChunks(section.entries, columnCount).map((entries, index) => ({
      title: index === 0 ? section.title : undefined,
      entries,
      columnCount,
    })),
  );
}

function openEntry(entry: ChartEntry): void {
  router.navigate(`/chart/${entry.id}`);
}

const ChartRowView = memo(function ChartRowView({ row }: { row: ChartRow }): ReactElement {
  const Tile = row.columnCount === 1 ? ChartMeaningTile : ChartTile;

  return (
    <View className="gap-2">
      {row.title !== undefined && (
        <Text role="heading" variant="heading" className="mt-2">
          {row.title}
        </Text>
      )}
      <Grid columnCount={row.columnCount} gap={TILE_GAP}>
        {row.entries.map((entry) => (
          <Tile key={entry.id} entry={entry} onPress={openEntry} />
        ))}
      </Grid>
    </View>
  );
});

/** Mounts the visible rows first and the rest one at a time, so that no frame is blocked. */
export function ChartList({ tab }: { tab: ChartTab }): ReactElement {
  const { contentWidth } = usePageLayout();
  const gridColumnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / TARGET_TILE_WIDTH));
  const columnCount = tab === 'special' ? 1 : gridColumnCount;
  const rows = useMemo(() => createRows(tab, columnCount), [tab, columnCount]);
  const note = chartStrings.tabNotes[tab];

  return (
    <FlatList
      key={tab}
      data={rows}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <ChartRowView row={item} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={1}
      ListHeaderComponent={note === undefined ? undefined : <Notice text={note} accent="primary" />}
      contentContainerStyle={{ gap: TILE_GAP, padding: PAGE_PADDING, paddingTop: 0 }}
    />
  );
}
