import type { ReactElement } from 'react';

import {
  createMatch,
  getRoundWinner,
  reduceMatch,
  type Match,
  type PlayerTap,
} from '@/domain/games/twoPlayerMatch';
import { useFeedback, type FeedbackEvent } from '@/hooks/useFeedback';
import { useGame } from '@/hooks/useGame';
import { useRestartKey } from '@/hooks/useRestartKey';

import { MatchView } from '../components/MatchView';
import { WinnerView } from '../components/WinnerView';

function getFeedbackEvent(match: Match, previousMatch: Match): FeedbackEvent | undefined {
  if (match.phase === 'over') return 'celebration';
  if (previousMatch.phase !== 'question') return undefined;
  if (getRoundWinner(match)) return 'correct';
  const isWrongTap = match.pickedSignals !== previousMatch.pickedSignals;
  return isWrongTap || match.phase === 'feedback' ? 'wrong' : undefined;
}

function TwoPlayerMatch({ onRematch }: { onRematch: () => void }): ReactElement {
  const playFeedback = useFeedback();
  const { game: match, dispatchEvent } = useGame<Match, PlayerTap>({
    createState: createMatch,
    reduceState: reduceMatch,
    onChange(nextMatch, previousMatch) {
      const event = getFeedbackEvent(nextMatch, previousMatch);
      if (event) playFeedback(event);
    },
  });

  const winner = match.phase === 'over' ? getRoundWinner(match) : undefined;
  if (winner) return <WinnerView match={match} winner={winner} onRematch={onRematch} />;
  return <MatchView match={match} dispatchEvent={dispatchEvent} />;
}

export function TwoPlayerScreen(): ReactElement {
  const [matchKey, restartMatch] = useRestartKey();
  return <TwoPlayerMatch key={matchKey} onRematch={restartMatch} />;
}
