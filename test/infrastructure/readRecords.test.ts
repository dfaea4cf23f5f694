import { readRecords } from '@/infrastructure/storage/readRecords';

import { createFakeStorage } from '../fakes/fakeStorage';
import storedValues from './storageFormat1.json';

const FRESH_RECORDS = {
  lessonProgress: [],
  quizAttempts: [],
  charStats: [],
  practiceSettings: {
    content: 'letters',
    speed: 'slow',
    length: 4,
    wordCount: 1,
    learnedOnly: false,
  },
  gameRecord: { bestScore: 0, bestAt: null, gamesPlayed: 0 },
  appSettings: { hints: true, sound: true, haptics: true, lastLesson: null },
};

function createPopulatedStorage() {
  const storage = createFakeStorage();
  Object.entries(storedValues).forEach(([key, value]) => storage.values.set(key, value));
  return storage;
}

it('reads missing keys as a fresh install', async () => {
  expect(await readRecords(createFakeStorage())).toEqual({ records: FRESH_RECORDS, failure: null });
});

describe.each([
  ['two-flags/lesson-progress', 'lessonProgress'],
  ['two-flags/quiz-attempts', 'quizAttempts'],
  ['two-flags/char-stats', 'charStats'],
  ['two-flags/practice-settings', 'practiceSettings'],
  ['two-flags/game-record', 'gameRecord'],
  ['two-flags/app-settings', 'appSettings'],
])('the key %s', (key, recordName) => {
  it.each([
    '{"version":1,"da',
    '',
    'null',
    '[]',
    '{"version":1,"data":null}',
    '{"version":1,"data":7}',
  ])('leaves the other records intact when it holds %j', async (value) => {
    const storage = createPopulatedStorage();
    const { records } = await readRecords(storage);
    storage.values.set(key, value);

    expect(await readRecords(storage)).toEqual({
      records: { ...records, [recordName]: FRESH_RECORDS[recordName] },
      failure: null,
    });
  });
});

it('reports a rejected read and still reads the other keys', async () => {
  const storage = createPopulatedStorage();
  storage.failingReadKeys.add('two-flags/lesson-progress');

  expect(await readRecords(storage)).toMatchObject({
    records: { gameRecord: { bestScore: 14 } },
    failure: 'readError',
  });
});

it('reports a newer version and does not interpret its data', async () => {
  const storage = createFakeStorage();
  storage.values.set('two-flags/game-record', '{"version":2,"data":{"bestScore":9}}');

  expect(await readRecords(storage)).toEqual({ records: FRESH_RECORDS, failure: 'newerVersion' });
});

it('reports a newer version rather than a rejected read', async () => {
  const storage = createFakeStorage();
  storage.values.set('two-flags/game-record', '{"version":2}');
  storage.failingReadKeys.add('two-flags/char-stats');

  expect((await readRecords(storage)).failure).toBe('newerVersion');
});
