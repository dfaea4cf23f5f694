import { z } from 'zod/v3';

import { getLesson, LESSON_COUNT } from '@/domain/lessons/lessons';
import { QUESTION_COUNT } from '@/domain/quiz/createQuiz';
import { PASS_PERCENTAGE } from '@/domain/quiz/score';
import {
  DEFAULT_RECORDS,
  LESSON_STATUSES,
  MAX_QUIZ_ATTEMPT_COUNT,
  PRACTICE_CONTENTS,
  PRACTICE_LENGTHS,
  PRACTICE_WORD_COUNTS,
  type CharStat,
  type LessonProgress,
  type RecordName,
  type Records,
} from '@/domain/records/records';
import { isSignalId } from '@/domain/signals/signals';
import { SPEEDS } from '@/domain/transmission/timeline';

// No record schema throws: an invalid field takes its default, and an unusable row is dropped.

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';
const { practiceSettings, gameRecord, appSettings } = DEFAULT_RECORDS;

const integerSchema = z.number().int().nonnegative().safe();
const countSchema = integerSchema.catch(0);
const lessonNumberSchema = integerSchema.min(1).max(LESSON_COUNT);
const timestampSchema = z.string().refine((value) => !Number.isNaN(Date.parse(value)));

function createChoiceSchema(choices: readonly number[]): Schema<number> {
  return z.number().refine((value) => choices.includes(value));
}

function createRowsSchema<Row>(rowSchema: Schema<Row>): Schema<Row[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((rows) => rows.flatMap((row) => rowSchema.safeParse(row).data ?? []));
}

/** Keeps the last row for each key. */
function removeDuplicateRows<Row>(rows: Row[], getKey: (row: Row) => unknown): Row[] {
  return [...new Map(rows.map((row) => [getKey(row), row])).values()];
}

const lessonProgressSchema = z
  .object({
    lessonNumber: lessonNumberSchema,
    status: z.enum(LESSON_STATUSES).optional().catch(undefined),
    cardIndex: countSchema,
    bestQuizPct: integerSchema.max(100).catch(0),
    attempts: countSchema,
    updatedAt: timestampSchema.catch(EPOCH_TIMESTAMP),
  })
  .transform((row): LessonProgress => ({
    ...row,
    status: row.status ?? (row.bestQuizPct >= PASS_PERCENTAGE ? 'completed' : 'available'),
    cardIndex: row.cardIndex < getLesson(row.lessonNumber).chars.length ? row.cardIndex : 0,
  }));

const quizAttemptSchema = z
  .object({
    id: z.string().catch(''),
    lessonNumber: lessonNumberSchema,
    correct: countSchema,
    total: integerSchema.min(1).catch(QUESTION_COUNT),
    at: timestampSchema.catch(EPOCH_TIMESTAMP),
  })
  .transform((row) => ({ ...row, correct: Math.min(row.correct, row.total) }));

const charStatSchema = z
  .object({
    charId: z.string().refine(isSignalId),
    seen: countSchema,
    correct: countSchema,
    consecutiveCorrectCount: countSchema,
    confusionCounts: z.record(countSchema).catch({}),
  })
  .transform((row): CharStat => ({
    ...row,
    seen: Math.max(row.seen, row.correct),
    confusionCounts: Object.fromEntries(
      Object.entries(row.confusionCounts).filter(
        ([id, count]) => isSignalId(id) && id !== row.charId && count > 0,
      ),
    ),
  }));

export const RECORD_SCHEMAS: { [Name in RecordName]: Schema<Records[Name]> } = {
  lessonProgress: createRowsSchema(lessonProgressSchema).transform((rows) =>
    removeDuplicateRows(rows, (row) => row.lessonNumber),
  ),
  quizAttempts: createRowsSchema(quizAttemptSchema).transform((rows) =>
    rows.slice(-MAX_QUIZ_ATTEMPT_COUNT),
  ),
  charStats: createRowsSchema(charStatSchema).transform((rows) =>
    removeDuplicateRows(rows, (row) => row.charId),
  ),
  practiceSettings: z
    .object({
      content: z.enum(PRACTICE_CONTENTS).catch(practiceSettings.content),
      speed: z.enum(SPEEDS).catch(practiceSettings.speed),
      length: createChoiceSchema(PRACTICE_LENGTHS).catch(practiceSettings.length),
      wordCount: createChoiceSchema(PRACTICE_WORD_COUNTS).catch(practiceSettings.wordCount),
      learnedOnly: z.boolean().catch(practiceSettings.learnedOnly),
    })
    .catch(practiceSettings),
  gameRecord: z
    .object({
      bestScore: countSchema,
      bestAt: timestampSchema.nullable().catch(null),
      gamesPlayed: countSchema,
    })
    .catch(gameRecord),
  appSettings: z
    .object({
      hints: z.boolean().catch(appSettings.hints),
      sound: z.boolean().catch(appSettings.sound),
      haptics: z.boolean().catch(appSettings.haptics),
      lastLesson: lessonNumberSchema.nullable().catch(null),
    })
    .catch(appSettings),
};

export const envelopeSchema = z
  .object({ version: z.number().optional().catch(undefined), data: z.unknown() })
  .catch({});
