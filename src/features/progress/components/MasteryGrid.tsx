import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { Text, type Tone } from '@/components/common/Text';
import { createRange } from '@/domain/collections';
import { getMasteryLevel, type MasteryLevel } from '@/domain/records/charStats';
import type { CharStat } from '@/domain/records/records';
import { DIGITS, LETTERS, SIGNALS, type Signal } from '@/domain/signals/signals';
import { progressStrings } from '@/strings/progress';
import { MIN_TOUCH_TARGET_SIZE } from '@/theme/layout';
import { usePageLayout } from '@/theme/usePageLayout';

type Appearance = { className: string; dotClassName: string; tone: Tone; dotCount: number };

/** The dot count distinguishes the levels without color. */
const APPEARANCES: Record<MasteryLevel, Appearance> = {
  mastered: {
    className: 'bg-successTint',
    dotClassName: 'bg-success',
    tone: 'success',
    dotCount: 3,
  },
  learning: {
    className: 'bg-warningTint',
    dotClassName: 'bg-warning',
    tone: 'warning',
    dotCount: 2,
  },
  weak: { className: 'bg-dangerTint', dotClassName: 'bg-danger', tone: 'danger', dotCount: 1 },
  new: { className: 'border border-border', dotClassName: '', tone: 'textMuted', dotCount: 0 },
};

const LEVELS = Object.keys(APPEARANCES) as MasteryLevel[];
const CONTROL_SIGNALS = SIGNALS.filter((signal) => signal.kind === 'control');
const CELL_GAP = 4;
/** The card's horizontal padding and border, both sides together. */
const CARD_INSET = 26;

function LevelDots({ level }: { level: MasteryLevel }): ReactElement {
  const { dotCount, dotClassName } = APPEARANCES[level];
  return (
    <View className="flex-row gap-0.5">
      {createRange(dotCount).map((index) => (
        <View key={index} className={`h-1.5 w-1.5 rounded-full ${dotClassName}`} />
      ))}
    </View>
  );
}

function MasteryCell({ signal, level }: { signal: Signal; level: MasteryLevel }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${signal.id}, ${progressStrings.levelNames[level]}`}
      onPress={() => router.navigate(`/chart/${signal.id}`)}
      className={`h-11 items-center justify-center rounded-chip active:opacity-70 ${APPEARANCES[level].className}`}
    >
      <Text variant="fixedLabel" tone={APPEARANCES[level].tone}>
        {signal.id}
      </Text>
      <LevelDots level={level} />
    </Pressable>
  );
}

function LegendItem({ level }: { level: MasteryLevel }): ReactElement {
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2 py-0.5 ${APPEARANCES[level].className}`}
    >
      {level !== 'new' && <LevelDots level={level} />}
      <Text variant="captionBold" tone={APPEARANCES[level].tone}>
        {progressStrings.levelNames[level]}
      </Text>
    </View>
  );
}

export function MasteryGrid({ stats }: { stats: readonly CharStat[] }): ReactElement {
  const { contentWidth } = usePageLayout();
  const columnCount = Math.floor(
    (contentWidth - CARD_INSET + CELL_GAP) / (MIN_TOUCH_TARGET_SIZE + CELL_GAP),
  );

  function renderCell(signal: Signal): ReactElement {
    return <MasteryCell key={signal.id} signal={signal} level={getMasteryLevel(stats, signal)} />;
  }

  return (
    <Card className="gap-3 p-3">
      <View style={{ gap: CELL_GAP }}>
        <Grid columnCount={columnCount} gap={CELL_GAP}>
          {LETTERS.map(renderCell)}
        </Grid>
        <Grid
          columnCount={columnCount < DIGITS.length ? DIGITS.length / 2 : DIGITS.length}
          gap={CELL_GAP}
        >
          {DIGITS.map(renderCell)}
        </Grid>
        <Grid columnCount={CONTROL_SIGNALS.length} gap={CELL_GAP}>
          {CONTROL_SIGNALS.map(renderCell)}
        </Grid>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {LEVELS.map((level) => (
          <LegendItem key={level} level={level} />
        ))}
      </View>
      <Text variant="caption" tone="textMuted">
        {progressStrings.masteryNote}
      </Text>
    </Card>
  );
}
