import { systemDependencies, type Dependencies } from '@/infrastructure/dependencies';
import { STORAGE_VERSION, type KeyValueStorage } from '@/infrastructure/storage/storageFormat';

import { createMemoryStorage } from './memoryStorage';
import { SAMPLE_FACTORIES } from './sampleRecords';
import { createSeededRandom } from './seededRandom';

function throwInjectedFault(): never {
  throw new Error('fault injected by the `fault` query parameter');
}

const FAULT_INJECTORS: Record<string, (dependencies: Dependencies) => Partial<Dependencies>> = {
  none: () => ({}),
  read: ({ storage }) => ({ storage: { ...storage, getItem: throwInjectedFault } }),
  write: ({ storage }) => ({ storage: { ...storage, setItem: throwInjectedFault } }),
  'newer-version': ({ storage }) => ({
    storage: { ...storage, getItem: async () => JSON.stringify({ version: STORAGE_VERSION + 1 }) },
  }),
  render: () => ({ random: throwInjectedFault }),
};

function getChoice<Value>(choices: Record<string, Value>, name: string, key: string): Value {
  const value = choices[key];
  if (value) return value;
  throw new Error(`${name}=${key} is not one of: ${Object.keys(choices).join(', ')}`);
}

function createStorage(sampleName: string): KeyValueStorage {
  if (sampleName === 'stored') return systemDependencies.storage;
  return createMemoryStorage(getChoice(SAMPLE_FACTORIES, 'progress', sampleName)());
}

/** Builds the stand-ins that the `progress`, `seed` and `fault` query parameters select. */
export function createDevDependencies(query: URLSearchParams): Dependencies {
  const dependencies: Dependencies = {
    ...systemDependencies,
    storage: createStorage(query.get('progress') ?? 'midway'),
    random: createSeededRandom(Number(query.get('seed') ?? 1)),
  };
  const injectFault = getChoice(FAULT_INJECTORS, 'fault', query.get('fault') ?? 'none');
  return { ...dependencies, ...injectFault(dependencies) };
}
