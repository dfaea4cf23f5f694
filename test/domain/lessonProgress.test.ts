import {
  applyQuizResult,
  canSkipToQuiz,
  getCurrentLesson,
  getInitialCardIndex,
  getLearnedSignals,
  getLessonProgress,
} from '@/domain/lessons/lessonProgress';

import { createCompletedRows, createLessonRow } from '../fakes/fakeRecords';

const TIMESTAMP = '2027-03-01T12:00:00.000Z';

const getStatuses = (rows) => [1, 2, 3, 4].map((number) => getLessonProgress(rows, number).status);
const applyScore = (rows, correct) => applyQuizResult(rows, 1, { correct, total: 10 }, TIMESTAMP);

describe('locks', () => {
  it('unlocks only lesson 1 at first', () => {
    expect(getStatuses([])).toEqual(['available', 'locked', 'locked', 'locked']);
  });

  it('unlocks every lesson up to the one after the highest completed lesson', () => {
    const rows = [createLessonRow(2, { status: 'completed' })];

    expect(getStatuses(rows)).toEqual(['available', 'completed', 'available', 'locked']);
  });

  it('ignores a stored lock on an unlocked lesson', () => {
    expect(getStatuses([createLessonRow(1, { status: 'locked' })])[0]).toBe('available');
  });

  it('ignores a stored status on a locked lesson', () => {
    expect(getStatuses([createLessonRow(3)])[2]).toBe('locked');
  });
});

describe('quiz results', () => {
  it('completes the lesson and unlocks the next one at 80%', () => {
    expect(getStatuses(applyScore([], 8))).toEqual(['completed', 'available', 'locked', 'locked']);
  });

  it('keeps the lesson in progress at 70%', () => {
    expect(getStatuses(applyScore([], 7))).toEqual(['inProgress', 'locked', 'locked', 'locked']);
  });

  it('raises the best percentage and counts the attempt', () => {
    expect(applyScore(createCompletedRows(1), 10)).toMatchObject([
      { bestQuizPct: 100, attempts: 2, updatedAt: TIMESTAMP },
    ]);
  });

  it('keeps the completion and the best percentage after a failed replay', () => {
    expect(applyScore(createCompletedRows(2), 0)).toMatchObject([
      { lessonNumber: 1, status: 'completed', bestQuizPct: 90 },
      { lessonNumber: 2, status: 'completed', bestQuizPct: 90 },
    ]);
  });
});

describe('the current lesson', () => {
  it('is the last opened lesson while that is in progress', () => {
    const rows = [createLessonRow(1), createLessonRow(2, { status: 'completed' })];

    expect(getCurrentLesson(rows, 1).number).toBe(1);
  });

  it('is the next lesson after a completion', () => {
    expect(getCurrentLesson(createCompletedRows(2), 2).number).toBe(3);
  });

  it('is lesson 1 when the last opened lesson is locked', () => {
    expect(getCurrentLesson([], 5).number).toBe(1);
  });

  it('is the lesson whose row was lost when lesson 8 is completed', () => {
    const rows = createCompletedRows(8).filter((row) => row.lessonNumber !== 4);

    expect(getCurrentLesson(rows, null).number).toBe(4);
  });

  it('is undefined when the course is complete', () => {
    expect(getCurrentLesson(createCompletedRows(8), 8)).toBeUndefined();
  });
});

it.each([
  [0, 'ABCD'],
  [2, 'ABCDEFG'],
])('counts after %i completed lessons the signals %s as learned', (lessonCount, expectedIds) => {
  const signals = getLearnedSignals(createCompletedRows(lessonCount));

  expect(signals.map((signal) => signal.id).join('')).toBe(expectedIds);
});

it.each([
  ['inProgress', 2],
  ['completed', 0],
])('opens a lesson with the status %s at card index %i', (status, expectedIndex) => {
  expect(getInitialCardIndex([createLessonRow(1, { status, cardIndex: 2 })], 1)).toBe(
    expectedIndex,
  );
});

it.each([
  { lessonNumber: 1, attempts: 0, canSkip: false },
  { lessonNumber: 1, attempts: 1, canSkip: true },
  { lessonNumber: 8, attempts: 0, canSkip: true },
])(
  'allows skipping the cards of lesson $lessonNumber after $attempts attempts: $canSkip',
  ({ lessonNumber, attempts, canSkip }) => {
    const rows = [createLessonRow(lessonNumber, { attempts })];

    expect(canSkipToQuiz(rows, lessonNumber)).toBe(canSkip);
  },
);
