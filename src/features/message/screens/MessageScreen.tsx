import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SpeedField } from '@/components/common/SpeedField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Stage } from '@/components/signaller/Stage';
import type { Speed } from '@/domain/transmission/timeline';
import { goBack } from '@/hooks/navigation';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useInterruption } from '@/hooks/useInterruption';
import { usePlayback } from '@/hooks/usePlayback';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { isPlaybackActive } from '@/state/playbackStore';
import { messageStrings } from '@/strings/message';
import { signalStrings } from '@/strings/signals';

import { MessageEditor } from '../components/MessageEditor';
import { PlaybackControls } from '../components/PlaybackControls';
import { TokenStrip } from '../components/TokenStrip';
import { useMessageDraft } from '../hooks/useMessageDraft';

/** A text up to this length is quicker to type again than to confirm. */
const MAX_LENGTH_WITHOUT_CONFIRMATION = 20;

export function MessageScreen(): ReactElement {
  const draft = useMessageDraft();
  const [speed, setSpeed] = useState<Speed>('medium');
  const [areLettersHidden, setAreLettersHidden] = useState(false);
  const playback = usePlayback(draft.tokens, speed);
  const { tokenIndex } = playback;
  const exit = useExitConfirmation({
    isEnabled: draft.length > MAX_LENGTH_WITHOUT_CONFIRMATION,
    onAsk: playback.pausePlayback,
  });

  useInterruption(playback.pausePlayback);
  useScreenAwake(isPlaybackActive(playback.status));
  useAnnouncement(signalStrings.getPlaybackAnnouncement(playback.pose));

  function changeSpeed(nextSpeed: Speed): void {
    playback.pausePlayback();
    setSpeed(nextSpeed);
  }

  return (
    <Screen
      scrollResetKey={playback.startCount}
      header={<ScreenHeader title={messageStrings.title} exitIcon="back" onExit={goBack} />}
      stage={
        <View className="grow gap-3">
          <MessageEditor draft={draft} isTextHidden={areLettersHidden} />
          <Stage
            pose={playback.pose}
            transitionMs={playback.transitionMs}
            topStart={
              tokenIndex !== null && (
                <Badge
                  label={messageStrings.formatPosition(tokenIndex, draft.tokens.length)}
                  variant="raised"
                />
              )
            }
          />
        </View>
      }
      isFooterAlwaysPinned
      footer={<PlaybackControls playback={playback} tokenCount={draft.tokens.length} />}
    >
      <TokenStrip
        tokens={draft.tokens}
        currentIndex={tokenIndex}
        isLabelHidden={areLettersHidden}
        onSelect={playback.pauseAtToken}
      />
      <SpeedField speed={speed} onChange={changeSpeed} />
      <SwitchRow
        title={messageStrings.hideLetters}
        description={messageStrings.hideLettersDescription}
        isOn={areLettersHidden}
        onChange={setAreLettersHidden}
      />
      {exit.isDialogOpen && (
        <ConfirmDialog
          {...messageStrings.exitDialog}
          onConfirm={exit.confirmExit}
          onCancel={exit.cancelExit}
        />
      )}
    </Screen>
  );
}
