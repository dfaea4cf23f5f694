import { readRecords } from '@/infrastructure/storage/readRecords';

import { createFakeStorage } from '../fakes/fakeStorage';
// Installed apps hold data in this format. A new format gets a new fixture, and this one stays.
import storedValues from './storageFormat1.json';

const EXPECTED_RECORDS = {
  lessonProgress: [
    {
      lessonNumber: 1,
      status: 'completed',
      cardIndex: 3,
      bestQuizPct: 90,
      attempts: 1,
      updatedAt: '2027-02-01T09:00:00.000Z',
    },
    {
      lessonNumber: 2,
      status: 'inProgress',
      cardIndex: 1,
      bestQuizPct: 0,
      attempts: 0,
      updatedAt: '2027-02-02T09:00:00.000Z',
    },
  ],
  quizAttempts: [
    {
      id: '2027-02-01T09:00:00.000Z/1',
      lessonNumber: 1,
      correct: 9,
      total: 10,
      at: '2027-02-01T09:00:00.000Z',
    },
  ],
  charStats: [
    { charId: 'A', seen: 4, correct: 3, consecutiveCorrectCount: 2, confusionCounts: { B: 1 } },
  ],
  practiceSettings: { content: 'words', speed: 'fast', length: 6, wordCount: 2, learnedOnly: true },
  gameRecord: { bestScore: 14, bestAt: '2027-02-03T09:00:00.000Z', gamesPlayed: 6 },
  appSettings: { hints: false, sound: false, haptics: false, lastLesson: 2 },
};

it('reads every record of storage format 1', async () => {
  const storage = { getItem: async (key) => storedValues[key] };

  expect(await readRecords(storage)).toEqual({ records: EXPECTED_RECORDS, failure: null });
});

it('serializes every record in storage format 1', () => {
  const { values } = createFakeStorage(EXPECTED_RECORDS);

  expect(Object.fromEntries(values)).toEqual(storedValues);
});
