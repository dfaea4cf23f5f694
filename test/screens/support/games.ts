import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { createFakeStorage } from '../../fakes/fakeStorage';
import { pressButton } from './actions';
import { getLabel } from './labels';
import { renderApp } from './renderApp';
import { readSignal } from './signaller';

/** The time in which the arms move to a question's pose. */
const TRANSITION_MS = 250;
export const FIRST_QUESTION_MS = 3000 + TRANSITION_MS;
export const BETWEEN_ROUNDS_MS = 1000 + TRANSITION_MS;
export const TAP_GUARD_MS = 700;

export function getOptions(container = screen.container) {
  return within(container).queryAllByTestId('answer-option');
}

export function getCorrectOption(container = screen.container) {
  return getOptions(container).find((option) => getLabel(option) === readSignal(container));
}

export function getWrongOptions(container = screen.container) {
  return getOptions(container).filter((option) => getLabel(option) !== readSignal(container));
}

export async function deactivateApp(app) {
  await act(() => app.appState.deactivateApp());
}

/** Starts a touch on `element`, as its ancestors observe it. */
export async function startTouch(element) {
  await fireEvent(element, 'startShouldSetResponderCapture');
}

/** Opens Beat the Clock and waits for the first question. */
export async function startTimedGame(bestScore = 0) {
  const gameRecord = { bestScore, bestAt: null, gamesPlayed: 0 };
  const app = await renderApp('/timed-game', { storage: createFakeStorage({ gameRecord }) });
  await app.advanceTime(FIRST_QUESTION_MS);
  return app;
}

export async function answerCorrectly(app, questionCount) {
  for (let index = 0; index < questionCount; index += 1) {
    await fireEvent.press(getCorrectOption());
    await app.advanceTime(TRANSITION_MS);
  }
}

export async function answerWrongly() {
  await fireEvent.press(getWrongOptions()[0]);
}

/** Opens Two Players from Home and waits for the first round. */
export async function startMatch() {
  const app = await renderApp();
  await pressButton(/^Two Players/);
  await app.advanceTime(FIRST_QUESTION_MS);
  return app;
}

export function getHalf(player) {
  return screen.getByTestId(`player-${player}`);
}

export function getScores() {
  const getScore = (player) => within(getHalf(player)).getByTestId('player-score').props.children;
  return { top: getScore('top'), bottom: getScore('bottom') };
}

/** Puts one finger on each two-player option, in order and within one frame, and lifts none. */
export async function touchOptions(...options) {
  await act(() => {
    for (const { parent: detector } of options) {
      detector.props.onGestureHandlerStateChange({
        handlerTag: detector.props.handlerTags[0],
        oldState: State.UNDETERMINED,
        state: State.BEGAN,
        handlerData: {},
      });
    }
  });
}

/** Lets `player` win ten rounds, and stops at the winning touch. */
export async function winMatch(app, player) {
  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    if (roundIndex > 0) await app.advanceTime(BETWEEN_ROUNDS_MS);
    await touchOptions(getCorrectOption(getHalf(player)));
  }
}
