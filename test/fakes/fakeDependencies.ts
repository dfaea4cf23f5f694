import { createSeededRandom } from '../../dev/seededRandom';
import { createFakeClock } from './fakeClock';
import { createFakeStorage } from './fakeStorage';

function createFakeAppState() {
  const listeners = new Set<() => void>();
  return {
    subscribeToDeactivation(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    deactivateApp: () => [...listeners].forEach((listener) => listener()),
  };
}

export function createFakeDependencies({ storage = createFakeStorage(), seed = 1 } = {}) {
  const awakeTags = new Set<string>();
  return {
    storage,
    clock: createFakeClock(),
    random: createSeededRandom(seed),
    appState: createFakeAppState(),
    feedback: { preloadSounds: jest.fn(), playSound: jest.fn(), playHaptic: jest.fn() },
    keepScreenAwake(tag) {
      awakeTags.add(tag);
      return () => void awakeTags.delete(tag);
    },
    isScreenAwake: () => awakeTags.size > 0,
  };
}
