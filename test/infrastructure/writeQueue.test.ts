import { setImmediate as flushPromises } from 'node:timers/promises';

import { createWriteQueue } from '@/infrastructure/storage/writeQueue';

import { createFakeStorage } from '../fakes/fakeStorage';

function createQueue(records) {
  const storage = createFakeStorage(records);
  const onWriteError = jest.fn();
  const queue = createWriteQueue(storage, onWriteError);

  async function writeRecords(writes) {
    queue.enqueueWrites(writes);
    await flushPromises();
  }

  return { storage, onWriteError, writeRecords };
}

it('writes a record with its version', async () => {
  const { storage, writeRecords } = createQueue();

  await writeRecords({ charStats: [] });

  expect([...storage.values]).toEqual([['two-flags/char-stats', '{"version":1,"data":[]}']]);
});

it('removes the key of a null record', async () => {
  const { storage, writeRecords } = createQueue({ charStats: [] });

  await writeRecords({ charStats: null });

  expect(storage.values.size).toBe(0);
});

it('writes only the newest of the values that arrive during a write', async () => {
  const { storage, writeRecords } = createQueue();
  const setItem = jest.spyOn(storage, 'setItem');
  storage.areWritesBlocked = true;

  await writeRecords({ gameRecord: { bestScore: 1 } });
  await writeRecords({ gameRecord: { bestScore: 2 } });
  await writeRecords({ gameRecord: { bestScore: 3 } });
  storage.unblockWrites();
  await flushPromises();

  expect(setItem.mock.calls.map(([, value]) => JSON.parse(value).data.bestScore)).toEqual([1, 3]);
});

it('reports one error when several records of a change fail', async () => {
  const { storage, onWriteError, writeRecords } = createQueue();
  storage.areWritesFailing = true;

  await writeRecords({ charStats: [], quizAttempts: [] });

  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it('writes the remaining records after one fails', async () => {
  const { storage, writeRecords } = createQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await writeRecords({ charStats: [], quizAttempts: [] });

  expect([...storage.values.keys()]).toEqual(['two-flags/quiz-attempts']);
});

it('repeats a failed write with the next change of any record', async () => {
  const { storage, writeRecords } = createQueue();
  storage.areWritesFailing = true;
  await writeRecords({ gameRecord: { bestScore: 5 } });
  storage.areWritesFailing = false;

  await writeRecords({ charStats: [] });

  expect(storage.getRecord('gameRecord')).toEqual({ bestScore: 5 });
});

it('repeats a failed removal with the next change', async () => {
  const { storage, writeRecords } = createQueue({ gameRecord: { bestScore: 5 } });
  storage.areWritesFailing = true;
  await writeRecords({ gameRecord: null });
  storage.areWritesFailing = false;

  await writeRecords({ charStats: [] });

  expect(storage.getRecord('gameRecord')).toBeUndefined();
});
