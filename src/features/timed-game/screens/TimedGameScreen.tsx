import { useEffect, useState, type ReactElement } from 'react';

import { isTimerPaused } from '@/domain/games/phaseTimer';
import {
  createTimedGame,
  reduceTimedGame,
  type TimedGame,
  type TimedGameEvent,
} from '@/domain/games/timedGame';
import { isNewBestScore } from '@/domain/records/records';
import { goBack } from '@/hooks/navigation';
import { useFeedback } from '@/hooks/useFeedback';
import { useGame } from '@/hooks/useGame';
import { useRestartKey } from '@/hooks/useRestartKey';
import { useProgressStore } from '@/state/progressContext';

import { GameOverView } from '../components/GameOverView';
import { RunView } from '../components/RunView';

function TimedGameRun({ onRestart }: { onRestart: () => void }): ReactElement {
  const playFeedback = useFeedback();
  const { gameRecord, recordBestScore, recordGameScore } = useProgressStore().getState();
  const [previousRecord] = useState(gameRecord);

  function handleChange({ score, timer, ending }: TimedGame, previousGame: TimedGame): void {
    if (score > previousGame.score) playFeedback('correct');
    // The system may terminate the app while the run is paused in the background.
    if (isTimerPaused(timer) && isNewBestScore(previousRecord, score)) recordBestScore(score);
    if (!ending) return;
    recordGameScore(score);
    if (isNewBestScore(previousRecord, score)) playFeedback('celebration');
    else if (ending.reason !== 'exit') playFeedback('wrong');
  }

  const { game, dispatchEvent } = useGame<TimedGame, TimedGameEvent>({
    createState: createTimedGame,
    reduceState: reduceTimedGame,
    onChange: handleChange,
  });

  // Leaving by any route ends the run, so that its score counts.
  useEffect(() => () => dispatchEvent({ type: 'exit' }), [dispatchEvent]);

  if (game.ending) {
    return (
      <GameOverView
        game={game}
        ending={game.ending}
        previousRecord={previousRecord}
        onRestart={onRestart}
      />
    );
  }
  return (
    <RunView
      game={game}
      bestScore={previousRecord.bestScore}
      onPick={(pickedSignal) => dispatchEvent({ type: 'answer', pickedSignal })}
      onResume={() => dispatchEvent({ type: 'resume' })}
      onExit={game.phase === 'countdown' ? goBack : () => dispatchEvent({ type: 'exit' })}
    />
  );
}

export function TimedGameScreen(): ReactElement {
  const [runKey, restartRun] = useRestartKey();
  return <TimedGameRun key={runKey} onRestart={restartRun} />;
}
