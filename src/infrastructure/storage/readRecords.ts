import {
  DEFAULT_RECORDS,
  type ReadFailure,
  type RecordName,
  type Records,
} from '@/domain/records/records';

import { envelopeSchema, RECORD_SCHEMAS } from './schemas';
import { RECORD_NAMES, STORAGE_KEYS, STORAGE_VERSION, type KeyValueStorage } from './storageFormat';

type ReadResult = { records: Records; failure: ReadFailure | null };

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** Reads every key separately, so that one failure leaves the other records intact. */
export async function readRecords(storage: KeyValueStorage): Promise<ReadResult> {
  const result: ReadResult = { records: { ...DEFAULT_RECORDS }, failure: null };

  async function readRecord<Name extends RecordName>(name: Name): Promise<void> {
    const text = await storage.getItem(STORAGE_KEYS[name]);
    const { version = STORAGE_VERSION, data } = envelopeSchema.parse(parseJson(text));
    if (version > STORAGE_VERSION) result.failure = 'newerVersion';
    else result.records[name] = RECORD_SCHEMAS[name].parse(data);
  }

  const outcomes = await Promise.allSettled(RECORD_NAMES.map(readRecord));
  if (outcomes.some(({ status }) => status === 'rejected')) result.failure ??= 'readError';
  return result;
}
