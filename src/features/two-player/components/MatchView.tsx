import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { PausePanel } from '@/components/game/PausePanel';
import { TimeBar } from '@/components/game/TimeBar';
import type { TimerEvent } from '@/domain/games/game';
import { isTimerPaused } from '@/domain/games/phaseTimer';
import {
  getRoundWinner,
  type Match,
  type Player,
  type PlayerTap,
} from '@/domain/games/twoPlayerMatch';
import { goBack } from '@/hooks/navigation';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useDependencies } from '@/infrastructure/dependencies';
import { gameStrings, twoPlayerStrings } from '@/strings/games';

import { PlayerHalf } from './PlayerHalf';
import { SplitLayout } from './SplitLayout';

type MatchViewProps = { match: Match; dispatchEvent: (event: PlayerTap | TimerEvent) => void };

export function MatchView({ match, dispatchEvent }: MatchViewProps): ReactElement {
  const { clock } = useDependencies();
  const resumeMatch = (): void => dispatchEvent({ type: 'resume' });
  const exit = useExitConfirmation({
    isEnabled: true,
    onAsk: () => dispatchEvent({ type: 'pause' }),
    onCancel: resumeMatch,
  });
  const timeBarProps = { phase: match.phase, timer: match.timer, getTime: clock.getTime };

  useAnnouncement(
    match.phase === 'feedback'
      ? twoPlayerStrings.formatRoundResult(match.question.signal, getRoundWinner(match))
      : gameStrings.getAnnouncement(match),
  );

  function renderHalf(player: Player): ReactElement {
    if (isTimerPaused(match.timer)) return <PausePanel onResume={resumeMatch} />;
    return (
      <PlayerHalf
        match={match}
        player={player}
        onPick={(pickedSignal) => dispatchEvent({ type: 'tap', player, pickedSignal })}
      />
    );
  }

  return (
    <>
      <SplitLayout
        renderHalf={renderHalf}
        divider={
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <TimeBar {...timeBarProps} origin="right" />
            </View>
            <IconButton icon="close" label={twoPlayerStrings.exit} onPress={goBack} />
            <View className="flex-1">
              <TimeBar {...timeBarProps} origin="left" />
            </View>
          </View>
        }
      />
      {exit.isDialogOpen && (
        <ConfirmDialog
          {...twoPlayerStrings.exitDialog}
          onConfirm={exit.confirmExit}
          onCancel={exit.cancelExit}
        />
      )}
    </>
  );
}
