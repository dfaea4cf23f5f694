import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { keepScreenAwake } from '@/infrastructure/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the screen on under the tag', () => {
  keepScreenAwake('game');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('game');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('releases the same tag', () => {
  const releaseScreen = keepScreenAwake('game');

  releaseScreen();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('game');
});

it('ignores failures', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('no activity'));
  deactivateKeepAwake.mockRejectedValueOnce(new Error('no activity'));

  expect(keepScreenAwake('game')).not.toThrow();
  await flushPromises();
});
