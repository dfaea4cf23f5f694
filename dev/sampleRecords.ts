import { createRange } from '@/domain/collections';
import { applyQuizResult, updateLessonProgress } from '@/domain/lessons/lessonProgress';
import { getLesson, LESSON_COUNT } from '@/domain/lessons/lessons';
import { createQuiz, QUESTION_COUNT } from '@/domain/quiz/createQuiz';
import { applyAnswer } from '@/domain/records/charStats';
import {
  appendQuizAttempt,
  DEFAULT_RECORDS,
  MAX_QUIZ_ATTEMPT_COUNT,
  type Records,
} from '@/domain/records/records';

import { createSeededRandom } from './seededRandom';

type QuizOutcome = [lessonNumber: number, correctCount: number];

const START_TIME_MS = Date.parse('2026-06-01T16:30:00Z');
const QUIZ_INTERVAL_MS = 7 * 60 * 60 * 1000;

/** Plays the quizzes through the app's own rules, so that the records are consistent. */
function playQuizzes(outcomes: readonly QuizOutcome[]): Records {
  const random = createSeededRandom(1);
  let { lessonProgress, quizAttempts, charStats } = DEFAULT_RECORDS;

  outcomes.forEach(([lessonNumber, correct], quizIndex) => {
    createQuiz(getLesson(lessonNumber), charStats, random).forEach(({ signal, options }, index) => {
      const wrongSignal = options.find((option) => option !== signal) ?? signal;
      charStats = applyAnswer(charStats, {
        signal,
        pickedSignal: index < correct ? signal : wrongSignal,
      });
    });
    const at = new Date(START_TIME_MS + quizIndex * QUIZ_INTERVAL_MS).toISOString();
    const score = { correct, total: QUESTION_COUNT };
    lessonProgress = applyQuizResult(lessonProgress, lessonNumber, score, at);
    quizAttempts = appendQuizAttempt(quizAttempts, { id: at, lessonNumber, ...score, at });
  });

  const gameRecord = {
    bestScore: 14,
    bestAt: new Date(START_TIME_MS).toISOString(),
    gamesPlayed: 6,
  };
  return { ...DEFAULT_RECORDS, lessonProgress, quizAttempts, charStats, gameRecord };
}

function createMidwayRecords(): Records {
  const records = playQuizzes([
    [1, 10],
    [2, 9],
    [3, 7],
  ]);
  const timestamp = new Date(START_TIME_MS).toISOString();
  return {
    ...records,
    lessonProgress: updateLessonProgress(records.lessonProgress, 3, { cardIndex: 2 }, timestamp),
    appSettings: { ...records.appSettings, lastLesson: 3 },
  };
}

/** Passes `quizCount` quizzes, cycling through the lessons in order. */
function passQuizzes(quizCount: number): Records {
  return playQuizzes(
    createRange(quizCount).map((index) => [(index % LESSON_COUNT) + 1, 8 + (index % 3)]),
  );
}

export const SAMPLE_FACTORIES: Record<string, () => Records> = {
  fresh: () => DEFAULT_RECORDS,
  midway: createMidwayRecords,
  complete: () => passQuizzes(LESSON_COUNT),
  heavy: () => passQuizzes(MAX_QUIZ_ATTEMPT_COUNT),
};
