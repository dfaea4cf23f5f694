import { fireEvent, screen, within } from '@testing-library/react-native';

import { readSignal } from './signaller';

const FEEDBACK_MS = 800;
const DIGITS_BY_LETTER = {
  A: '1',
  B: '2',
  C: '3',
  D: '4',
  E: '5',
  F: '6',
  G: '7',
  H: '8',
  I: '9',
  K: '0',
};
const SIGNAL_ID = /^([A-Z0-9]|NUM|CANCEL)$/;

export function getOptionText(option) {
  return within(option).getByText(SIGNAL_ID).children.join('');
}

/** Returns whether `option` names the pose of `signalId`, as a letter or as a digit. */
export function isOptionFor(option, signalId) {
  return [signalId, DIGITS_BY_LETTER[signalId]].includes(getOptionText(option));
}

export function getCorrectOption() {
  const signalId = readSignal();
  return screen.getAllByTestId('answer-option').find((option) => isOptionFor(option, signalId));
}

export function getWrongOption() {
  const signalId = readSignal();
  return screen.getAllByTestId('answer-option').find((option) => !isOptionFor(option, signalId));
}

/** Answers `questionCount` questions, of which the first `correctCount` correctly. */
export async function answerQuestions(app, correctCount, questionCount = 10) {
  for (let index = 0; index < questionCount; index += 1) {
    await fireEvent.press(index < correctCount ? getCorrectOption() : getWrongOption());
    await app.advanceTime(FEEDBACK_MS);
  }
}
