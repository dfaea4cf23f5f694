import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import celebrationSource from '../../assets/sounds/celebration.wav';
import correctSource from '../../assets/sounds/correct.wav';
import tickSource from '../../assets/sounds/tick.wav';
import wrongSource from '../../assets/sounds/wrong.wav';
import { ignoreRejection } from './ignoreRejection';

export type SoundName = 'correct' | 'wrong' | 'tick' | 'celebration';

export type SoundPlayer = {
  /** Loads the sounds ahead of the first `playSound`, so that it has no delay. */
  preloadSounds: () => void;
  playSound: (name: SoundName) => void;
};

type AudioPlayers = Record<SoundName, AudioPlayer>;

async function createAudioPlayers(): Promise<AudioPlayers> {
  // Without this mode, Android stops the user's music on the first sound.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const options = { keepAudioSessionActive: true };
  return {
    correct: createAudioPlayer(correctSource, options),
    wrong: createAudioPlayer(wrongSource, options),
    tick: createAudioPlayer(tickSource, options),
    celebration: createAudioPlayer(celebrationSource, options),
  };
}

export function createSoundPlayer(): SoundPlayer {
  let playersPromise: Promise<AudioPlayers> | undefined;

  function loadPlayers(): Promise<AudioPlayers> {
    playersPromise ??= createAudioPlayers().catch((error: unknown) => {
      // The next sound tries again.
      playersPromise = undefined;
      throw error;
    });
    return playersPromise;
  }

  async function restartSound(name: SoundName): Promise<void> {
    const player = (await loadPlayers())[name];
    // Only `play()` checks Android's ringer mode, so a seek must not resume playback by itself.
    player.pause();
    await player.seekTo(0);
    player.play();
  }

  return {
    preloadSounds: () => ignoreRejection(loadPlayers()),
    playSound: (name) => ignoreRejection(restartSound(name)),
  };
}
