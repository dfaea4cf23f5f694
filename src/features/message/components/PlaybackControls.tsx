import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { Playback } from '@/hooks/usePlayback';
import { isPlaybackActive } from '@/state/playbackStore';
import { messageStrings } from '@/strings/message';

type PlaybackControlsProps = { playback: Playback; tokenCount: number };

export function PlaybackControls({ playback, tokenCount }: PlaybackControlsProps): ReactElement {
  const { status, tokenIndex, startPlayback, resumePlayback, pauseAtToken, pausePlayback } =
    playback;
  const previousIndex = (tokenIndex ?? (status === 'finished' ? tokenCount : 0)) - 1;
  const nextIndex = tokenIndex === null ? 0 : tokenIndex + 1;

  function playMessage(): void {
    Keyboard.dismiss();
    if (status === 'paused') resumePlayback();
    else startPlayback();
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        isLarge
        icon="stepBack"
        label={messageStrings.stepBack}
        isDisabled={previousIndex < 0}
        onPress={() => pauseAtToken(previousIndex)}
      />
      <View className="flex-1">
        {isPlaybackActive(status) ? (
          <Button label={messageStrings.pause} icon="pause" onPress={pausePlayback} />
        ) : (
          <Button
            label={messageStrings.play}
            icon="play"
            isDisabled={tokenCount === 0}
            onPress={playMessage}
          />
        )}
      </View>
      <IconButton
        isLarge
        icon="stepForward"
        label={messageStrings.stepForward}
        isDisabled={nextIndex >= tokenCount}
        onPress={() => pauseAtToken(nextIndex)}
      />
    </View>
  );
}
