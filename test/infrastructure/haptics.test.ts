import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { playHaptic } from '@/infrastructure/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

function mockHaptics(playEffect) {
  notificationAsync.mockImplementation((type) => playEffect(`notification ${type}`));
  selectionAsync.mockImplementation(() => playEffect('selection'));
  performAndroidHapticsAsync.mockImplementation(playEffect);
}

it.each([
  ['success', { ios: 'notification success', android: 'virtual-key' }],
  ['error', { ios: 'notification error', android: 'long-press' }],
  ['selection', { ios: 'selection', android: 'clock-tick' }],
])('plays the platform’s effect for %s', (name, expectedEffects) => {
  const playEffect = jest.fn().mockResolvedValue();
  mockHaptics(playEffect);

  playHaptic(name);

  expect(playEffect.mock.calls).toEqual([[expectedEffects[Platform.OS]]]);
});

it('ignores a failure', async () => {
  mockHaptics(() => Promise.reject(new Error('no haptic engine')));

  expect(() => playHaptic('success')).not.toThrow();
  await flushPromises();
});
