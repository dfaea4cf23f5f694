import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { Screen } from '@/components/common/Screen';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { GameControls } from '@/components/game/GameControls';
import { PausePanel } from '@/components/game/PausePanel';
import { TimeBar } from '@/components/game/TimeBar';
import { Stage } from '@/components/signaller/Stage';
import { getGamePose, QUESTION_TRANSITION_MS } from '@/domain/games/game';
import { isTimerPaused } from '@/domain/games/phaseTimer';
import type { TimedGame } from '@/domain/games/timedGame';
import type { Signal } from '@/domain/signals/signals';
import { useDependencies } from '@/infrastructure/dependencies';
import { gameStrings, timedGameStrings } from '@/strings/games';

import { RunHeader } from './RunHeader';

type RunViewProps = {
  game: TimedGame;
  bestScore: number;
  onPick: (signal: Signal) => void;
  onResume: () => void;
  onExit: () => void;
};

export function RunView({ game, bestScore, onPick, onResume, onExit }: RunViewProps): ReactElement {
  const { clock } = useDependencies();
  const { phase, timer, answeredQuestion } = game;
  useAnnouncement(gameStrings.getAnnouncement(game));

  const header = (
    <>
      <RunHeader score={game.score} bestScore={bestScore} onExit={onExit} />
      <TimeBar phase={phase} timer={timer} getTime={clock.getTime} origin="left" />
    </>
  );

  if (isTimerPaused(timer)) {
    return (
      <Screen header={header}>
        <PausePanel onResume={onResume} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      stage={
        <Stage
          pose={getGamePose(game)}
          transitionMs={QUESTION_TRANSITION_MS}
          topStart={
            <Badge
              label={timedGameStrings.formatTimeLimit(game.timeLimitMs)}
              variant="raised"
              icon="timedGame"
            />
          }
        />
      }
    >
      <GameControls
        game={game}
        instructions={timedGameStrings.instructions}
        question={answeredQuestion ?? game.question}
        isEnabled={phase === 'question'}
        isSolutionVisible={answeredQuestion !== null}
        onPick={onPick}
      />
    </Screen>
  );
}
