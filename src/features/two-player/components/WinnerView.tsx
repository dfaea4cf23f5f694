import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Confetti } from '@/components/common/Confetti';
import { Grid } from '@/components/common/Grid';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Stage } from '@/components/signaller/Stage';
import { getOpponent, type Match, type Player } from '@/domain/games/twoPlayerMatch';
import { REST_POSE, VICTORY_POSE } from '@/domain/signals/pose';
import { goHome } from '@/hooks/navigation';
import { useTapGuard } from '@/hooks/useTapGuard';
import { commonStrings } from '@/strings/common';
import { twoPlayerStrings } from '@/strings/games';

import { ScorePanel } from './ScorePanel';
import { SplitLayout } from './SplitLayout';

type WinnerViewProps = { match: Match; winner: Player; onRematch: () => void };

export function WinnerView({ match, winner, onRematch }: WinnerViewProps): ReactElement {
  const { isGuardActive, guardProps } = useTapGuard();
  const { scores, question } = match;
  const resultText = twoPlayerStrings.formatResult(
    winner,
    scores[winner],
    scores[getOpponent(winner)],
  );
  useAnnouncement(resultText);

  function renderHalf(player: Player): ReactElement {
    const isWinner = player === winner;
    return (
      <>
        <View className="flex-1 flex-row gap-2">
          <Stage
            pose={isWinner ? VICTORY_POSE : REST_POSE}
            initialPose={question.signal}
            minHeight={0}
          />
          <ScorePanel player={player} score={scores[player]} />
        </View>
        <View className="items-center">
          <Text role="heading" variant="fixedTitle">
            {isWinner ? twoPlayerStrings.youWin : twoPlayerStrings.goodGame}
          </Text>
          <Text variant="fixedCaption" tone="textMuted">
            {resultText}
          </Text>
        </View>
        <Grid columnCount={2} gap={8}>
          <Button
            label={commonStrings.home}
            variant="outline"
            size="compact"
            icon="home"
            isDisabled={isGuardActive}
            onPress={goHome}
          />
          <Button
            label={twoPlayerStrings.rematch}
            size="compact"
            icon="replay"
            isDisabled={isGuardActive}
            onPress={onRematch}
          />
        </Grid>
        {isWinner && <Confetti />}
      </>
    );
  }

  return (
    <SplitLayout
      {...guardProps}
      renderHalf={renderHalf}
      divider={<View className="my-1.5 h-0.5 rounded-full bg-border" />}
    />
  );
}
