import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { setAncestorLayout } from '../support/layout';
import { getAnswerInput, startPractice, typeAnswer } from '../support/practice';

async function setAvailableHeight(height) {
  await setAncestorLayout(getAnswerInput(), { width: 320, height });
}

test.each(['', '   ', '?!'])('the input %j leaves Submit disabled', async (text) => {
  await startPractice();

  await typeAnswer(text);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('the return key submits', async () => {
  await startPractice();
  await typeAnswer('a');

  await fireEvent(getAnswerInput(), 'submitEditing');

  expect(screen.getByText(/ of 4 correct$/)).toBeOnTheScreen();
});

test('the return key does nothing for an input of only spaces', async () => {
  await startPractice();
  await typeAnswer('  ');

  await fireEvent(getAnswerInput(), 'submitEditing');

  expect(getAnswerInput()).toBeOnTheScreen();
});

test('an unsupported character is dropped with a hint, and the case is kept', async () => {
  await startPractice();

  await typeAnswer('Camp. ');

  expect(getAnswerInput()).toHaveDisplayValue('Camp ', { normalizer: (text) => text });
  expect(screen.getByText('Only A–Z, 0–9 and spaces')).toBeOnTheScreen();
});

test('the hint disappears with the next supported character', async () => {
  await startPractice();
  await typeAnswer('a!');

  await typeAnswer('ab');

  expect(screen.queryByText('Only A–Z, 0–9 and spaces')).toBeNull();
});

test('a long paste is refused with a hint and keeps the typed text', async () => {
  await startPractice();
  await typeAnswer('camp');

  await typeAnswer(`camp${'x'.repeat(100)}`);

  expect(getAnswerInput()).toHaveDisplayValue('camp');
  expect(screen.getByText(/^Up to \d+ characters$/)).toBeOnTheScreen();
});

test('Replay keeps the typed text', async () => {
  await startPractice();
  await typeAnswer('ca');

  await pressButton('Replay');

  expect(getAnswerInput()).toHaveDisplayValue('ca');
});

test('above the keyboard of a small phone, the header collapses to a Close button', async () => {
  await startPractice();

  await setAvailableHeight(295);

  expect(screen.queryByRole('heading', { name: 'Practice' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('collapsing the header keeps the input mounted, so the keyboard stays open', async () => {
  await startPractice();
  const input = getAnswerInput();

  await setAvailableHeight(295);

  expect(input).toBeOnTheScreen();
});
