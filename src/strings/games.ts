import type { Game } from '@/domain/games/game';
import type { TimedGameEnding } from '@/domain/games/timedGame';
import { WINNING_SCORE, type Player } from '@/domain/games/twoPlayerMatch';
import type { Signal } from '@/domain/signals/signals';

import { signalStrings } from './signals';

export const gameStrings = {
  countdownNote: 'All letters, A–Z',
  paused: 'Paused',
  resume: 'Resume',
  timeLeft: 'Time left',

  getAnnouncement({ phase, countdownNumber, question }: Game): string | undefined {
    if (phase === 'countdown') return String(countdownNumber);
    return phase === 'question' ? signalStrings.describeFigure(question.signal) : undefined;
  },
};

export const timedGameStrings = {
  title: 'Beat the Clock',
  instructions: 'Name each signal before time runs out. One miss ends the run.',
  exit: 'End run',
  score: 'Score',
  bestScore: 'Best score',
  newBest: 'New best!',
  lastSignal: 'Last signal',
  noAnswer: 'no answer',
  playAgain: 'Play again',
  endingTitles: {
    timeout: 'Time ran out',
    wrongAnswer: 'Wrong answer',
    exit: 'You ended the run',
  } satisfies Record<TimedGameEnding['reason'], string>,
  formatResult: (endingTitle: string, score: number, isNewBest: boolean): string =>
    `${endingTitle}. Score: ${score}.${isNewBest ? ' New best!' : ''}`,
  formatTimeLimit: (limitMs: number): string => `${(limitMs / 1000).toFixed(1)} s each`,
};

const PLAYER_NAMES: Record<Player, string> = { bottom: 'Player 1', top: 'Player 2' };

export const twoPlayerStrings = {
  title: 'Two Players',
  playerNames: PLAYER_NAMES,
  instructions: `First to ${WINNING_SCORE} wins. One try per round.`,
  scoreTarget: `of ${WINNING_SCORE}`,
  lockedOut: 'Locked out',
  pointWon: 'Your point!',
  pointLost: 'Their point',
  noPoint: 'No point',
  exit: 'Leave match',
  exitDialog: {
    title: 'Leave the match?',
    description: 'The match ends here and the score is lost.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep playing',
  },
  youWin: 'You win!',
  goodGame: 'Good game!',
  rematch: 'Rematch',

  formatResult: (winner: Player, winnerScore: number, loserScore: number): string =>
    `${PLAYER_NAMES[winner]} wins ${winnerScore}–${loserScore}`,
  formatRoundResult: (signal: Signal, winner: Player | undefined): string =>
    `That was ${signal.id}. ${winner ? `Point to ${PLAYER_NAMES[winner]}` : 'No point'}.`,
};
