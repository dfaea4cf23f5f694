import { createStore, type StoreApi } from 'zustand';

import {
  gradeAnswer,
  MAX_ANSWER_LENGTH,
  normalizeAnswer,
  removeUnsupportedCharacters,
  type Grade,
} from '@/domain/practice/gradeAnswer';
import { encodeMessage, type Token } from '@/domain/transmission/encodeMessage';
import type { PlayFeedback } from '@/hooks/useFeedback';

type Round = {
  message: string;
  tokens: readonly Token[];
  input: string;
  /** Why the last edit was refused in part or in whole. */
  inputProblem: 'unsupported' | 'tooLong' | null;
  /** `null` until the learner submits or reveals. A reveal has no grade. */
  result: { grade?: Grade } | null;
};

export type PracticeState = Round & {
  changeInput: (input: string) => void;
  submitAnswer: () => void;
  revealMessage: () => void;
  startNextRound: () => void;
};

export function canSubmitAnswer(input: string): boolean {
  return normalizeAnswer(input) !== '';
}

function createRound(message: string): Round {
  return { message, tokens: encodeMessage(message), input: '', inputProblem: null, result: null };
}

export function createPracticeStore(
  createMessage: (previousMessage?: string) => string,
  playFeedback: PlayFeedback,
): StoreApi<PracticeState> {
  return createStore<PracticeState>((set, get) => ({
    ...createRound(createMessage()),

    changeInput(typedText) {
      const input = removeUnsupportedCharacters(typedText);
      if (input.length > MAX_ANSWER_LENGTH) set({ inputProblem: 'tooLong' });
      else set({ input, inputProblem: input.length < typedText.length ? 'unsupported' : null });
    },

    submitAnswer() {
      const { message, input, result } = get();
      if (result || !canSubmitAnswer(input)) return;
      const grade = gradeAnswer(message, input);
      set({ result: { grade } });
      playFeedback(grade.score.correct === grade.score.total ? 'correct' : 'wrong');
    },

    revealMessage() {
      set({ result: get().result ?? {} });
    },

    startNextRound() {
      set(createRound(createMessage(get().message)));
    },
  }));
}
