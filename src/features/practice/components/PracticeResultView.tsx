import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Stage } from '@/components/signaller/Stage';
import type { ResultCell } from '@/domain/practice/gradeAnswer';
import { useInterruption } from '@/hooks/useInterruption';
import { usePlayback } from '@/hooks/usePlayback';
import { commonStrings } from '@/strings/common';
import { usePageLayout } from '@/theme/usePageLayout';

import type { PracticeViewProps } from './PracticeViewProps';
import { ResultCellView } from './ResultCellView';
import { ResultHeading } from './ResultHeading';

const MIN_STAGE_HEIGHT = 140;
const MIN_COLUMN_COUNT = 4;
const TARGET_CELL_WIDTH = 100;

export function PracticeResultView({ practice, speed, header }: PracticeViewProps): ReactElement {
  const { message, tokens, result, startNextRound } = practice;
  const { status, startCount, tokenIndex, pose, transitionMs, startPlayback, stopPlayback } =
    usePlayback(tokens, speed);
  const { contentWidth, isLandscape } = usePageLayout();
  const cells = useMemo<readonly ResultCell[]>(
    () => result?.grade?.cells ?? tokens.map((token) => ({ token })),
    [result, tokens],
  );
  // Extra characters have cells but no tokens.
  const playingCell =
    status === 'playing' ? cells.filter((cell) => cell.token)[tokenIndex ?? 0] : undefined;
  const columnCount = isLandscape
    ? MIN_COLUMN_COUNT
    : Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / TARGET_CELL_WIDTH));

  useInterruption(stopPlayback);

  return (
    <Screen
      scrollResetKey={startCount}
      header={header}
      stage={<Stage pose={pose} transitionMs={transitionMs} minHeight={MIN_STAGE_HEIGHT} />}
      footer={
        <Row>
          <Button
            label={commonStrings.replay}
            variant="outline"
            icon="replay"
            onPress={startPlayback}
          />
          <Button label={commonStrings.next} trailingIcon="next" onPress={startNextRound} />
        </Row>
      }
    >
      <ResultHeading message={message} grade={result?.grade} />
      <Grid columnCount={columnCount} gap={6}>
        {cells.map((cell, index) => (
          <ResultCellView key={index} cell={cell} isPlaying={cell === playingCell} />
        ))}
      </Grid>
    </Screen>
  );
}
