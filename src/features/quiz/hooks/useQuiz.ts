import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Question } from '@/domain/quiz/question';
import type { Score } from '@/domain/quiz/score';
import type { RandomSource } from '@/domain/random';
import type { Records } from '@/domain/records/records';
import { useFeedback } from '@/hooks/useFeedback';
import { useDependencies } from '@/infrastructure/dependencies';
import { useProgressStore } from '@/state/progressContext';

import { createQuizStore, type QuizState } from '../quizStore';

/** Runs one quiz from mount to unmount. Only the first render's arguments are used. */
export function useQuiz(
  createQuestions: (records: Records, random: RandomSource) => Question[],
  onComplete?: (score: Score) => void,
): QuizState {
  const { clock, random } = useDependencies();
  const progressStore = useProgressStore();
  const playFeedback = useFeedback();
  const [store] = useState(() =>
    createQuizStore({
      questions: createQuestions(progressStore.getState(), random),
      clock,
      playFeedback,
      onAnswer: progressStore.getState().recordAnswer,
      onComplete,
    }),
  );
  const quiz = useStore(store);

  useEffect(() => quiz.cancelTimer, [quiz.cancelTimer]);

  return quiz;
}
