import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';

import type { RandomSource } from '@/domain/random';

import { systemAppState, type AppStateSource } from './appState';
import { systemClock, type Clock } from './clock';
import { playHaptic, type HapticName } from './haptics';
import { keepScreenAwake } from './keepAwake';
import { createSoundPlayer, type SoundPlayer } from './sounds';
import type { KeyValueStorage } from './storage/storageFormat';

export type Dependencies = {
  storage: KeyValueStorage;
  clock: Clock;
  random: RandomSource;
  appState: AppStateSource;
  feedback: SoundPlayer & { playHaptic: (name: HapticName) => void };
  keepScreenAwake: (tag: string) => () => void;
};

export const systemDependencies: Dependencies = {
  storage: AsyncStorage,
  clock: systemClock,
  random: Math.random,
  appState: systemAppState,
  feedback: { ...createSoundPlayer(), playHaptic },
  keepScreenAwake,
};

/** The app uses the default value. Tests and the dev entry point provide their own. */
export const DependenciesContext = createContext(systemDependencies);

export function useDependencies(): Dependencies {
  return use(DependenciesContext);
}
