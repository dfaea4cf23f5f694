import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GameControls } from '@/components/game/GameControls';
import { Stage } from '@/components/signaller/Stage';
import { getGamePose, QUESTION_TRANSITION_MS } from '@/domain/games/game';
import {
  canPlayerAnswer,
  getRoundWinner,
  type Match,
  type Player,
} from '@/domain/games/twoPlayerMatch';
import type { Signal } from '@/domain/signals/signals';
import { twoPlayerStrings } from '@/strings/games';

import { ScorePanel } from './ScorePanel';

function getStatusText(match: Match, player: Player): string | undefined {
  if (match.phase !== 'feedback') {
    return match.pickedSignals[player] ? twoPlayerStrings.lockedOut : undefined;
  }
  const winner = getRoundWinner(match);
  if (!winner) return twoPlayerStrings.noPoint;
  return winner === player ? twoPlayerStrings.pointWon : twoPlayerStrings.pointLost;
}

type PlayerHalfProps = { match: Match; player: Player; onPick: (signal: Signal) => void };

export function PlayerHalf({ match, player, onPick }: PlayerHalfProps): ReactElement {
  return (
    <>
      <View className="flex-1 flex-row gap-2">
        <Stage pose={getGamePose(match)} transitionMs={QUESTION_TRANSITION_MS} minHeight={0} />
        <ScorePanel
          player={player}
          score={match.scores[player]}
          statusText={getStatusText(match, player)}
        />
      </View>
      <GameControls
        game={match}
        instructions={twoPlayerStrings.instructions}
        layout="multiTouch"
        question={match.question}
        isEnabled={canPlayerAnswer(match, player)}
        pickedSignal={match.pickedSignals[player]}
        isSolutionVisible={match.phase === 'feedback'}
        onPick={onPick}
      />
    </>
  );
}
