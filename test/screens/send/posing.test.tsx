import { fireEvent, screen } from '@testing-library/react-native';

import { selectChoice } from '../support/choices';
import { dragThroughPoints, startSend, tapPoint } from '../support/send';
import { readSignal } from '../support/signaller';

async function adjustArm(name, actionName) {
  await fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('Send opens in Your view', async () => {
  await startSend();

  expect(screen.getByRole('radio', { name: 'Your view' })).toBeChecked();
});

test.each([
  ['Your view', 'B'],
  ['Reader’s view', 'F'],
])('in %s, a tap on the right of the screen makes %s', async (viewName, signalId) => {
  await startSend();
  await selectChoice(viewName);

  await tapPoint('right');

  expect(readSignal()).toBe(signalId);
});

test('a tap straight up moves the flag that moved last', async () => {
  await startSend();
  await tapPoint('right');
  await tapPoint('left');

  await tapPoint('up');

  expect(readSignal()).toBe('P');
});

test('a drag can take a flag across the body', async () => {
  await startSend();

  await dragThroughPoints('rightFoot', 'lowRight', 'right');
  await dragThroughPoints('leftFoot', 'down', 'lowRight');

  expect(readSignal()).toBe('H');
});

test('a drag keeps its flag when it passes the other flag', async () => {
  await startSend();
  await tapPoint('right');

  await dragThroughPoints('leftFoot', 'lowRight', 'right', 'highRight');

  expect(readSignal()).toBe('O');
});

test('each snap to a new position gives one haptic tick', async () => {
  const app = await startSend();

  await dragThroughPoints('rightFoot', 'lowRight', 'lowRight', 'right');

  expect(app.feedback.playHaptic.mock.calls).toEqual([['selection'], ['selection']]);
});

// On iOS, React Native derives the adjustable trait from `adjustable` and not from `slider`.
test('each arm is an adjustable control', async () => {
  await startSend();

  expect(screen.queryAllByRole('adjustable', { name: /^(Right|Left) arm$/ })).toHaveLength(2);
});

test('a screen reader raises each arm on its own side', async () => {
  await startSend();

  await adjustArm('Right arm', 'increment');
  await adjustArm('Left arm', 'increment');

  expect(readSignal()).toBe('N');
});

test('a screen reader moves an arm across the body and hears its position', async () => {
  await startSend();

  await adjustArm('Left arm', 'decrement');

  expect(screen.getByLabelText('Left arm')).toHaveAccessibilityValue({
    text: 'low across',
  });
});
