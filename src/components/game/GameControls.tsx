import type { ReactElement } from 'react';

import type { Game } from '@/domain/games/game';

import { AnswerGrid, useAnswerGridHeight, type AnswerGridProps } from '../quiz/AnswerGrid';
import { Countdown } from './Countdown';

type GameControlsProps = AnswerGridProps & { game: Game; instructions: string };

/** The countdown and then the options, at one height, so that the figure never changes size. */
export function GameControls({
  game,
  instructions,
  ...gridProps
}: GameControlsProps): ReactElement {
  const height = useAnswerGridHeight(gridProps.layout);

  if (game.phase !== 'countdown') return <AnswerGrid {...gridProps} />;
  return (
    <Countdown countdownNumber={game.countdownNumber} instructions={instructions} height={height} />
  );
}
