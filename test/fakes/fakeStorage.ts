import { serializeRecord, STORAGE_KEYS } from '@/infrastructure/storage/storageFormat';

/** An in-memory storage. `records` maps record names, such as `gameRecord`, to their data. */
export function createFakeStorage(records = {}) {
  const values = new Map<string, string>(
    Object.entries(records).map(([name, data]) => [STORAGE_KEYS[name], serializeRecord(data)]),
  );
  const blockedWrites = [];

  async function applyWrite(write) {
    if (storage.areWritesBlocked) await new Promise((resolve) => blockedWrites.push(resolve));
    if (storage.areWritesFailing) throw new Error('write failed: areWritesFailing is true');
    write();
  }

  const storage = {
    values,
    failingReadKeys: new Set<string>(),
    areWritesFailing: false,
    /** While true, each write stays pending until `unblockWrites`. */
    areWritesBlocked: false,

    async getItem(key) {
      if (storage.failingReadKeys.has(key)) throw new Error(`read of ${key} failed`);
      return values.get(key) ?? null;
    },
    setItem: (key, value) => applyWrite(() => values.set(key, value)),
    removeItem: (key) => applyWrite(() => values.delete(key)),

    unblockWrites() {
      storage.areWritesBlocked = false;
      blockedWrites.splice(0).forEach((resolve) => resolve());
    },

    /** Returns the stored `data` of a record, or `undefined` when its key is missing. */
    getRecord(name) {
      return JSON.parse(values.get(STORAGE_KEYS[name]) ?? '{}').data;
    },
  };
  return storage;
}
