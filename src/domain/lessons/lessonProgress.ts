import { getPercentage, isPassingScore, type Score } from '../quiz/score';
import type { LessonProgress } from '../records/records';
import type { Signal } from '../signals/signals';
import { FINAL_LESSON_NUMBER, getLesson, getLessonSignals, LESSONS, type Lesson } from './lessons';

export type LessonStatus = LessonProgress['status'];

type ProgressRows = readonly LessonProgress[];

export function getCompletedLessons(rows: ProgressRows): Lesson[] {
  return LESSONS.filter((lesson) =>
    rows.some((row) => row.lessonNumber === lesson.number && row.status === 'completed'),
  );
}

function getHighestUnlockedNumber(rows: ProgressRows): number {
  return (getCompletedLessons(rows).at(-1)?.number ?? 0) + 1;
}

/**
 * Returns a lesson's progress, also when it has no row. The lock is derived from the completed
 * lessons, so a lost row cannot lock the course.
 */
export function getLessonProgress(
  rows: ProgressRows,
  lessonNumber: number,
): Omit<LessonProgress, 'updatedAt'> {
  const row = rows.find((candidate) => candidate.lessonNumber === lessonNumber);
  const storedStatus = !row || row.status === 'locked' ? 'available' : row.status;
  return {
    lessonNumber,
    status: lessonNumber > getHighestUnlockedNumber(rows) ? 'locked' : storedStatus,
    cardIndex: row?.cardIndex ?? 0,
    bestQuizPct: row?.bestQuizPct ?? 0,
    attempts: row?.attempts ?? 0,
  };
}

/** Returns the lesson that Home offers, or `undefined` when the course is complete. */
export function getCurrentLesson(
  rows: ProgressRows,
  lastLesson: number | null,
): Lesson | undefined {
  if (lastLesson !== null && getLessonProgress(rows, lastLesson).status === 'inProgress') {
    return getLesson(lastLesson);
  }
  const completedLessons = getCompletedLessons(rows);
  return (
    LESSONS.find((lesson) => lesson.number === getHighestUnlockedNumber(rows)) ??
    LESSONS.find((lesson) => !completedLessons.includes(lesson))
  );
}

/** Returns the signals of the completed lessons. Lesson 1 always counts, so A–D are included. */
export function getLearnedSignals(rows: ProgressRows): Signal[] {
  return getLessonSignals([getLesson(1), ...getCompletedLessons(rows)]);
}

export function getInitialCardIndex(rows: ProgressRows, lessonNumber: number): number {
  const { status, cardIndex } = getLessonProgress(rows, lessonNumber);
  return status === 'completed' ? 0 : cardIndex;
}

export function canSkipToQuiz(rows: ProgressRows, lessonNumber: number): boolean {
  return lessonNumber === FINAL_LESSON_NUMBER || getLessonProgress(rows, lessonNumber).attempts > 0;
}

export function updateLessonProgress(
  rows: ProgressRows,
  lessonNumber: number,
  changes: Partial<LessonProgress>,
  timestamp: string,
): LessonProgress[] {
  const updatedRow = { ...getLessonProgress(rows, lessonNumber), ...changes, updatedAt: timestamp };
  return [...rows.filter((row) => row.lessonNumber !== lessonNumber), updatedRow].sort(
    (first, second) => first.lessonNumber - second.lessonNumber,
  );
}

/** Counts the attempt. The best percentage never decreases, and a completion is permanent. */
export function applyQuizResult(
  rows: ProgressRows,
  lessonNumber: number,
  score: Score,
  timestamp: string,
): LessonProgress[] {
  const { status, bestQuizPct, attempts } = getLessonProgress(rows, lessonNumber);
  const isCompleted = status === 'completed' || isPassingScore(score);
  return updateLessonProgress(
    rows,
    lessonNumber,
    {
      status: isCompleted ? 'completed' : 'inProgress',
      bestQuizPct: Math.max(bestQuizPct, getPercentage(score)),
      attempts: attempts + 1,
    },
    timestamp,
  );
}
