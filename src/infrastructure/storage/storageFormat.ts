import type { RecordName } from '@/domain/records/records';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export const STORAGE_VERSION = 1;

export const STORAGE_KEYS: Record<RecordName, string> = {
  lessonProgress: 'two-flags/lesson-progress',
  quizAttempts: 'two-flags/quiz-attempts',
  charStats: 'two-flags/char-stats',
  practiceSettings: 'two-flags/practice-settings',
  gameRecord: 'two-flags/game-record',
  appSettings: 'two-flags/app-settings',
};

export const RECORD_NAMES = Object.keys(STORAGE_KEYS) as RecordName[];

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}
