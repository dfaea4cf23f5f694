import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeStorage } from '../../fakes/fakeStorage';
import { renderApp } from './renderApp';
import { readSignal } from './signaller';

export const LEAD_IN_MS = 1000;
/** The dwell time and the rest time at Slow. */
export const SLOW_PERIOD_MS = 2600;

/** Opens a practice run at Slow. `changes` overrides the stored practice settings. */
export function startPractice(changes = {}) {
  const practiceSettings = {
    content: 'letters',
    speed: 'slow',
    length: 4,
    wordCount: 1,
    learnedOnly: false,
    ...changes,
  };
  return renderApp('/practice/run', { storage: createFakeStorage({ practiceSettings }) });
}

/** Watches a one-word transmission at Slow from its start, and returns the id of each pose. */
export async function readTransmission(app) {
  const signalIds = [];
  await app.advanceTime(LEAD_IN_MS);
  while (screen.queryByText('Sending…')) {
    signalIds.push(readSignal());
    await app.advanceTime(SLOW_PERIOD_MS);
  }
  return signalIds;
}

export function getAnswerInput() {
  return screen.getByLabelText('Your answer');
}

export async function typeAnswer(text) {
  await fireEvent.changeText(getAnswerInput(), text);
}
