import type { SignalId } from '../signals/signals';
import type { Speed } from '../transmission/timeline';

export const LESSON_STATUSES = ['locked', 'available', 'inProgress', 'completed'] as const;
export const PRACTICE_CONTENTS = ['letters', 'alnum', 'words'] as const;
export const PRACTICE_LENGTHS: readonly number[] = [3, 4, 5, 6, 7, 8];
export const PRACTICE_WORD_COUNTS: readonly number[] = [1, 2, 3];
export const MAX_QUIZ_ATTEMPT_COUNT = 500;

export type LessonProgress = {
  lessonNumber: number;
  status: (typeof LESSON_STATUSES)[number];
  cardIndex: number;
  bestQuizPct: number;
  attempts: number;
  updatedAt: string;
};

export type QuizAttempt = {
  id: string;
  lessonNumber: number;
  correct: number;
  total: number;
  at: string;
};

export type CharStat = {
  charId: SignalId;
  seen: number;
  correct: number;
  consecutiveCorrectCount: number;
  /** How often the learner picked each other signal when `charId` was shown. */
  confusionCounts: Partial<Record<SignalId, number>>;
};

export type PracticeSettings = {
  content: (typeof PRACTICE_CONTENTS)[number];
  speed: Speed;
  length: number;
  wordCount: number;
  learnedOnly: boolean;
};

export type GameRecord = { bestScore: number; bestAt: string | null; gamesPlayed: number };

export type AppSettings = {
  hints: boolean;
  sound: boolean;
  haptics: boolean;
  lastLesson: number | null;
};

export type Records = {
  lessonProgress: LessonProgress[];
  /** Oldest first. */
  quizAttempts: QuizAttempt[];
  charStats: CharStat[];
  practiceSettings: PracticeSettings;
  gameRecord: GameRecord;
  appSettings: AppSettings;
};

export type RecordName = keyof Records;

/** Why stored data exists, or may exist, but was not loaded. Such data must not be overwritten. */
export type ReadFailure = 'readError' | 'newerVersion';

/** The state of a fresh install. */
export const DEFAULT_RECORDS: Records = {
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

export function appendQuizAttempt(
  attempts: readonly QuizAttempt[],
  attempt: QuizAttempt,
): QuizAttempt[] {
  return [...attempts, attempt].slice(-MAX_QUIZ_ATTEMPT_COUNT);
}

export function isNewBestScore(record: GameRecord, score: number): boolean {
  return score > record.bestScore;
}

export function applyBestScore(record: GameRecord, score: number, timestamp: string): GameRecord {
  return isNewBestScore(record, score)
    ? { ...record, bestScore: score, bestAt: timestamp }
    : record;
}

export function applyGameScore(record: GameRecord, score: number, timestamp: string): GameRecord {
  return { ...applyBestScore(record, score, timestamp), gamesPlayed: record.gamesPlayed + 1 };
}
