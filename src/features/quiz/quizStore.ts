import { createStore, type StoreApi } from 'zustand';

import { getItemAt } from '@/domain/collections';
import { isCorrectAnswer, type Answer, type Question } from '@/domain/quiz/question';
import { createScore, isPassingScore, type Score } from '@/domain/quiz/score';
import type { Signal } from '@/domain/signals/signals';
import type { PlayFeedback } from '@/hooks/useFeedback';
import type { Clock } from '@/infrastructure/clock';
import { createTimerSlot } from '@/infrastructure/timerSlot';

const FEEDBACK_MS = 800;

export type QuizState = {
  questions: readonly Question[];
  /** Equals `questions.length` when the result is shown. */
  questionIndex: number;
  answers: readonly Answer[];
  answerQuestion: (pickedSignal: Signal) => void;
  cancelTimer: () => void;
};

type QuizStoreOptions = {
  questions: readonly Question[];
  clock: Clock;
  playFeedback: PlayFeedback;
  onAnswer: (answer: Answer) => void;
  /** Runs with the last answer, so that leaving during its feedback loses no result. */
  onComplete?: (score: Score) => void;
};

export function createQuizStore({
  questions,
  clock,
  playFeedback,
  onAnswer,
  onComplete,
}: QuizStoreOptions): StoreApi<QuizState> {
  const timer = createTimerSlot(clock);

  return createStore<QuizState>((set, get) => ({
    questions,
    questionIndex: 0,
    answers: [],
    cancelTimer: timer.cancelTimer,

    answerQuestion(pickedSignal) {
      const { questionIndex, answers: previousAnswers } = get();
      if (previousAnswers.length > questionIndex || questionIndex === questions.length) return;

      const answer = { signal: getItemAt(questions, questionIndex).signal, pickedSignal };
      const answers = [...previousAnswers, answer];
      const isLastAnswer = answers.length === questions.length;
      const score = createScore(answers.map(isCorrectAnswer));

      set({ answers });
      onAnswer(answer);
      if (isLastAnswer) onComplete?.(score);
      playFeedback(isCorrectAnswer(answer) ? 'correct' : 'wrong');

      timer.scheduleCallback(clock.getTime() + FEEDBACK_MS, () => {
        set({ questionIndex: questionIndex + 1 });
        if (isLastAnswer && isPassingScore(score)) playFeedback('celebration');
      });
    },
  }));
}
