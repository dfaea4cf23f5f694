import { createStore, type StoreApi } from 'zustand';

import {
  applyQuizResult,
  getLessonProgress,
  updateLessonProgress,
} from '@/domain/lessons/lessonProgress';
import type { Answer } from '@/domain/quiz/question';
import type { Score } from '@/domain/quiz/score';
import { applyAnswer } from '@/domain/records/charStats';
import {
  appendQuizAttempt,
  applyBestScore,
  applyGameScore,
  DEFAULT_RECORDS,
  type AppSettings,
  type LessonProgress,
  type PracticeSettings,
  type ReadFailure,
  type Records,
} from '@/domain/records/records';
import type { Dependencies } from '@/infrastructure/dependencies';
import { readRecords } from '@/infrastructure/storage/readRecords';
import { createWriteQueue } from '@/infrastructure/storage/writeQueue';

/** Only `saving` writes to storage. `memoryOnly` follows a `ReadFailure` that the user accepted. */
type StorageStatus = 'loading' | ReadFailure | 'saving' | 'memoryOnly';

export type ProgressState = Records & {
  storageStatus: StorageStatus;
  loadRecords: () => Promise<void>;
  continueWithoutSaving: () => void;
  openLesson: (lessonNumber: number) => void;
  saveCardIndex: (lessonNumber: number, cardIndex: number) => void;
  recordAnswer: (answer: Answer) => void;
  recordQuizResult: (lessonNumber: number, score: Score) => void;
  /** Stores the score of an unfinished run, if it is the best, without counting a game. */
  recordBestScore: (score: number) => void;
  recordGameScore: (score: number) => void;
  updatePracticeSettings: (changes: Partial<PracticeSettings>) => void;
  updateAppSettings: (changes: Partial<AppSettings>) => void;
  resetProgress: () => void;
};

export type ProgressStore = StoreApi<ProgressState>;

export function isReadFailure(status: StorageStatus): status is ReadFailure {
  return status === 'readError' || status === 'newerVersion';
}

export function createProgressStore(
  { storage, clock }: Pick<Dependencies, 'storage' | 'clock'>,
  onWriteError: () => void,
): ProgressStore {
  const { enqueueWrites } = createWriteQueue(storage, onWriteError);

  return createStore<ProgressState>((set, get) => {
    let isReading = false;

    function saveRecords(changes: Partial<Records>): void {
      set(changes);
      if (get().storageStatus === 'saving') enqueueWrites(changes);
    }

    function getUpdatedRows(
      lessonNumber: number,
      changes: Partial<LessonProgress>,
    ): LessonProgress[] {
      return updateLessonProgress(
        get().lessonProgress,
        lessonNumber,
        changes,
        clock.getTimestamp(),
      );
    }

    return {
      ...DEFAULT_RECORDS,
      storageStatus: 'loading',

      async loadRecords() {
        if (isReading) return;
        isReading = true;
        const { records, failure } = await readRecords(storage);
        isReading = false;
        // The user can choose `memoryOnly` while a slow retry is pending.
        if (get().storageStatus === 'memoryOnly' || get().storageStatus === 'saving') return;
        set({ ...records, storageStatus: failure ?? 'saving' });
      },

      continueWithoutSaving() {
        set({ storageStatus: 'memoryOnly' });
      },

      openLesson(lessonNumber) {
        const { status } = getLessonProgress(get().lessonProgress, lessonNumber);
        if (status === 'locked' || status === 'completed') return;
        saveRecords({
          lessonProgress: getUpdatedRows(lessonNumber, { status: 'inProgress' }),
          appSettings: { ...get().appSettings, lastLesson: lessonNumber },
        });
      },

      saveCardIndex(lessonNumber, cardIndex) {
        saveRecords({ lessonProgress: getUpdatedRows(lessonNumber, { cardIndex }) });
      },

      recordAnswer(answer) {
        saveRecords({ charStats: applyAnswer(get().charStats, answer) });
      },

      recordQuizResult(lessonNumber, score) {
        const at = clock.getTimestamp();
        const attempt = { id: `${at}/${lessonNumber}`, lessonNumber, ...score, at };
        saveRecords({
          lessonProgress: applyQuizResult(get().lessonProgress, lessonNumber, score, at),
          quizAttempts: appendQuizAttempt(get().quizAttempts, attempt),
        });
      },

      recordBestScore(score) {
        saveRecords({ gameRecord: applyBestScore(get().gameRecord, score, clock.getTimestamp()) });
      },

      recordGameScore(score) {
        saveRecords({ gameRecord: applyGameScore(get().gameRecord, score, clock.getTimestamp()) });
      },

      updatePracticeSettings(changes) {
        saveRecords({ practiceSettings: { ...get().practiceSettings, ...changes } });
      },

      updateAppSettings(changes) {
        saveRecords({ appSettings: { ...get().appSettings, ...changes } });
      },

      // A confirmed reset also replaces data that could not be read, so saving resumes.
      resetProgress() {
        const settings = {
          practiceSettings: get().practiceSettings,
          appSettings: { ...get().appSettings, lastLesson: null },
        };
        set({ ...DEFAULT_RECORDS, ...settings, storageStatus: 'saving' });
        enqueueWrites({
          lessonProgress: null,
          quizAttempts: null,
          charStats: null,
          gameRecord: null,
          ...settings,
        });
      },
    };
  });
}
