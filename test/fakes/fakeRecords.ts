const TIMESTAMP = '2027-02-01T09:00:00.000Z';

/** Returns the row of a lesson in progress at its first card, with `changes` applied. */
export function createLessonRow(lessonNumber, changes = {}) {
  return {
    lessonNumber,
    status: 'inProgress',
    cardIndex: 0,
    bestQuizPct: 0,
    attempts: 0,
    updatedAt: TIMESTAMP,
    ...changes,
  };
}

/** Returns the rows of lessons 1 to `lessonCount`, each passed once with 90%. */
export function createCompletedRows(lessonCount) {
  return Array.from({ length: lessonCount }, (_, index) =>
    createLessonRow(index + 1, { status: 'completed', bestQuizPct: 90, attempts: 1 }),
  );
}

export function createCharStat(charId, changes = {}) {
  return {
    charId,
    seen: 0,
    correct: 0,
    consecutiveCorrectCount: 0,
    confusionCounts: {},
    ...changes,
  };
}

export function createAppSettings(changes = {}) {
  return { hints: true, sound: true, haptics: true, lastLesson: null, ...changes };
}
