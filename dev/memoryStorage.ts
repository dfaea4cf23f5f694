import type { Records } from '@/domain/records/records';
import {
  RECORD_NAMES,
  serializeRecord,
  STORAGE_KEYS,
  type KeyValueStorage,
} from '@/infrastructure/storage/storageFormat';

export function createStorageEntries(records: Records): [key: string, value: string][] {
  return RECORD_NAMES.map((name) => [STORAGE_KEYS[name], serializeRecord(records[name])]);
}

export function createMemoryStorage(records: Records): KeyValueStorage {
  const values = new Map(createStorageEntries(records));

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
