import { setImmediate as flushPromises } from 'node:timers/promises';

import { getSignal } from '@/domain/signals/signals';
import { createProgressStore } from '@/state/progressStore';

import { createFakeClock } from '../fakes/fakeClock';
import { createAppSettings, createCompletedRows } from '../fakes/fakeRecords';
import { createFakeStorage } from '../fakes/fakeStorage';

async function loadStore(storage) {
  const store = createProgressStore({ storage, clock: createFakeClock() }, jest.fn());
  await store.getState().loadRecords();
  return store;
}

describe('a change is written', () => {
  it.each(
    [
      ['openLesson', [1], 'lessonProgress', [{ lessonNumber: 1, status: 'inProgress' }]],
      ['openLesson', [1], 'appSettings', { lastLesson: 1 }],
      ['saveCardIndex', [1, 2], 'lessonProgress', [{ lessonNumber: 1, cardIndex: 2 }]],
      [
        'recordAnswer',
        [{ signal: getSignal('A'), pickedSignal: getSignal('B') }],
        'charStats',
        [{ charId: 'A', seen: 1 }],
      ],
      [
        'recordQuizResult',
        [1, { correct: 8, total: 10 }],
        'lessonProgress',
        [{ status: 'completed', bestQuizPct: 80 }],
      ],
      [
        'recordQuizResult',
        [1, { correct: 8, total: 10 }],
        'quizAttempts',
        [{ lessonNumber: 1, correct: 8, total: 10, at: '2027-03-01T12:00:00.000Z' }],
      ],
      ['recordGameScore', [5], 'gameRecord', { bestScore: 5, gamesPlayed: 1 }],
      [
        'updatePracticeSettings',
        [{ speed: 'fast' }],
        'practiceSettings',
        { speed: 'fast', length: 4 },
      ],
      ['updateAppSettings', [{ sound: false }], 'appSettings', { sound: false, hints: true }],
    ].map(([action, values, recordName, expectedData]) => ({
      action,
      values,
      recordName,
      expectedData,
    })),
  )('by $action to $recordName', async ({ action, values, recordName, expectedData }) => {
    const storage = createFakeStorage();
    const store = await loadStore(storage);

    store.getState()[action](...values);
    await flushPromises();

    expect(storage.getRecord(recordName)).toMatchObject(expectedData);
  });
});

it('writes nothing on load', async () => {
  const storage = createFakeStorage();

  await loadStore(storage);
  await flushPromises();

  expect(storage.values.size).toBe(0);
});

it.each([
  ['completed', 1],
  ['locked', 3],
])('changes nothing when a %s lesson is opened', async (_, lessonNumber) => {
  const store = await loadStore(createFakeStorage({ lessonProgress: createCompletedRows(1) }));
  const previousState = store.getState();

  store.getState().openLesson(lessonNumber);

  expect(store.getState()).toBe(previousState);
});

describe('reset', () => {
  it('removes the progress keys and keeps the settings except lastLesson', async () => {
    const storage = createFakeStorage({
      lessonProgress: createCompletedRows(1),
      quizAttempts: [],
      charStats: [],
      gameRecord: { bestScore: 4 },
      practiceSettings: { speed: 'fast' },
      appSettings: createAppSettings({ sound: false, lastLesson: 2 }),
    });
    const store = await loadStore(storage);

    store.getState().resetProgress();
    await flushPromises();

    expect([...storage.values.keys()]).toEqual([
      'two-flags/practice-settings',
      'two-flags/app-settings',
    ]);
    expect(storage.getRecord('practiceSettings').speed).toBe('fast');
    expect(storage.getRecord('appSettings')).toMatchObject({ sound: false, lastLesson: null });
  });

  it('discards a failed write that awaits a retry', async () => {
    const storage = createFakeStorage();
    const store = await loadStore(storage);
    storage.areWritesFailing = true;
    store.getState().recordGameScore(5);
    await flushPromises();
    storage.areWritesFailing = false;

    store.getState().resetProgress();
    await flushPromises();

    expect(storage.getRecord('gameRecord')).toBeUndefined();
  });
});

describe('a retry after a rejected read', () => {
  async function loadFailingStore() {
    const storage = createFakeStorage({ gameRecord: { bestScore: 4 } });
    storage.failingReadKeys.add('two-flags/game-record');
    const store = await loadStore(storage);
    storage.failingReadKeys.clear();
    return { storage, store };
  }

  it('reads each key once when it is requested twice', async () => {
    const { storage, store } = await loadFailingStore();
    const getItem = jest.spyOn(storage, 'getItem');

    await Promise.all([store.getState().loadRecords(), store.getState().loadRecords()]);

    expect(getItem).toHaveBeenCalledTimes(6);
  });

  it('is discarded when the user continues without saving before it ends', async () => {
    const { store } = await loadFailingStore();
    const retry = store.getState().loadRecords();

    store.getState().continueWithoutSaving();
    await retry;

    expect(store.getState().storageStatus).toBe('memoryOnly');
  });
});
