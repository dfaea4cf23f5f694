import type { RecordName, Records } from '@/domain/records/records';

import { serializeRecord, STORAGE_KEYS, type KeyValueStorage } from './storageFormat';

/** For each record, its new value, or `null` to remove its key. */
type RecordWrites = { [Name in RecordName]?: Records[Name] | null };

export type WriteQueue = { enqueueWrites: (writes: RecordWrites) => void };

/**
 * Applies writes one at a time. Only the newest value of a record is kept, and a write that fails
 * stays pending until the next `enqueueWrites` call.
 */
export function createWriteQueue(storage: KeyValueStorage, onWriteError: () => void): WriteQueue {
  const pendingWrites: RecordWrites = {};
  let queueTail = Promise.resolve();

  async function writeRecord(name: RecordName): Promise<void> {
    const data = pendingWrites[name];
    if (data === null) await storage.removeItem(STORAGE_KEYS[name]);
    else await storage.setItem(STORAGE_KEYS[name], serializeRecord(data));
    // A value that arrived during the write stays pending.
    if (pendingWrites[name] === data) delete pendingWrites[name];
  }

  async function flushWrites(): Promise<void> {
    let hasFailed = false;
    for (const name of Object.keys(pendingWrites) as RecordName[]) {
      try {
        await writeRecord(name);
      } catch {
        hasFailed = true;
      }
    }
    if (hasFailed) onWriteError();
  }

  return {
    enqueueWrites(writes) {
      Object.assign(pendingWrites, writes);
      queueTail = queueTail.then(flushWrites);
    },
  };
}
