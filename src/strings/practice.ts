import { MAX_ANSWER_LENGTH, type Mark } from '@/domain/practice/gradeAnswer';
import type { Score } from '@/domain/quiz/score';
import type { PracticeSettings } from '@/domain/records/records';
import { LETTERS, type Signal } from '@/domain/signals/signals';

import { commonStrings } from './common';

const CONTENT_NAMES: Record<PracticeSettings['content'], string> = {
  letters: 'Letters',
  alnum: 'Letters + numbers',
  words: 'Words',
};

export const practiceStrings = {
  title: 'Practice',
  setupSubtitle: 'Watch the signaller, then type what you read',
  content: 'Content',
  contentNames: CONTENT_NAMES,
  numbersNote: 'NUM starts a number and J ends it. Don’t type those two.',
  length: 'Length',
  wordCount: 'Words per message',
  learnedOnly: 'Only letters I’ve learned',
  start: 'Start',
  answerLabel: 'Your answer',
  answerPlaceholder: 'Type what you read',
  inputProblems: {
    unsupported: 'Only A–Z, 0–9 and spaces',
    tooLong: `Up to ${MAX_ANSWER_LENGTH} characters`,
  },
  reveal: 'Reveal',
  submit: 'Submit',
  revealedTitle: 'The message was',
  sentPrefix: 'Sent',
  typedPrefix: 'You typed',
  unexpectedSpaceNote: 'A space counts as a character. Type one only between words.',
  missingSpaceNote: 'Type a space for each gap between words.',
  statusNames: {
    leadIn: 'Get ready…',
    playing: 'Sending…',
    finished: 'Sent',
    paused: 'Stopped',
    stopped: 'Stopped',
  },
  markNames: {
    correct: 'correct',
    wrong: 'wrong',
    missing: 'missing',
    extra: 'extra',
  } satisfies Record<Mark, string>,

  formatSettings: ({ content, speed }: PracticeSettings): string =>
    `${CONTENT_NAMES[content]} · ${commonStrings.speedNames[speed]}`,
  formatScore: (score: Score): string => `${commonStrings.formatScore(score)} correct`,
  formatTypedCharacter: (character: string): string => `you typed ${character}`,
  formatLetters: (letters: readonly Signal[]): string =>
    letters.length === LETTERS.length ? 'All of A–Z' : letters.map((letter) => letter.id).join(' '),
};
