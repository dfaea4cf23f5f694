import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSoundPlayer } from '@/infrastructure/sounds';

let playerCalls;

beforeEach(() => {
  jest.resetAllMocks();
  playerCalls = [];
  createAudioPlayer.mockImplementation(() => ({
    pause: () => playerCalls.push('pause'),
    async seekTo(seconds) {
      await Promise.resolve();
      playerCalls.push(`seek to ${seconds}`);
    },
    play: () => playerCalls.push('play'),
  }));
});

async function playSound(soundPlayer) {
  soundPlayer.playSound('correct');
  await flushPromises();
}

it('respects silent mode and mixes with other audio', async () => {
  await playSound(createSoundPlayer());

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

it('plays nothing until the audio mode is set', async () => {
  setAudioModeAsync.mockReturnValue(new Promise(() => {}));

  await playSound(createSoundPlayer());

  expect(playerCalls).toEqual([]);
});

it('pauses and rewinds before it plays', async () => {
  await playSound(createSoundPlayer());

  expect(playerCalls).toEqual(['pause', 'seek to 0', 'play']);
});

it('creates one player per sound, once', async () => {
  const soundPlayer = createSoundPlayer();

  soundPlayer.preloadSounds();
  await playSound(soundPlayer);
  await playSound(soundPlayer);

  expect(createAudioPlayer).toHaveBeenCalledTimes(4);
});

it('ignores a failure to load', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('audio session is busy'));

  await expect(playSound(createSoundPlayer())).resolves.toBeUndefined();
});

it('plays a later sound after loading failed once', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('audio session is busy'));
  const soundPlayer = createSoundPlayer();
  await playSound(soundPlayer);

  await playSound(soundPlayer);

  expect(playerCalls).toContain('play');
});
