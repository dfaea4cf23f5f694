import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { getTargetId, POINT_NAMES_BY_LETTER, startSend, tapPoint } from '../support/send';
import { readSignal } from '../support/signaller';

async function checkPose(...pointNames) {
  for (const pointName of pointNames) await tapPoint(pointName);
  await pressButton('Check');
}

async function skipTarget() {
  await pressButton('Show me');
  await pressButton(/^(Next|Finish)$/);
}

async function skipToTarget(id) {
  while (getTargetId() !== id) await skipTarget();
}

async function sendTargets(targetCount) {
  for (let index = 0; index < targetCount; index += 1) {
    await checkPose(POINT_NAMES_BY_LETTER[getTargetId()]);
    await pressButton(/^(Next|Finish)$/);
  }
}

test('Check is disabled while both flags are down', async () => {
  await startSend();

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

test.each([
  [['lowRight'], 'Correct!'],
  [['left', 'right'], 'That’s R'],
  [['lowLeft'], 'That’s G, the mirror image of A'],
])('for the target A, taps on %j get the verdict "%s"', async (pointNames, verdict) => {
  await startSend();
  await skipToTarget('A');

  await checkPose(...pointNames);

  expect(screen.getByText(verdict)).toBeOnTheScreen();
});

test('both flags straight up are explained as no signal', async () => {
  await startSend();

  await checkPose('up', 'left', 'up');

  expect(screen.getByText('That’s not a signal')).toBeOnTheScreen();
});

test('a wrong pose stays at first, and then the arms move to the correct pose', async () => {
  const app = await startSend();
  await checkPose('left', 'right');
  expect(readSignal()).toBe('R');

  await app.advanceTime(2000);

  expect(readSignal()).toBe(getTargetId());
});

test('the flags cannot be moved after Check', async () => {
  await startSend();
  await checkPose('left', 'right');

  await tapPoint('up');

  expect(readSignal()).toBe('R');
});

test('Show me moves the arms to the target', async () => {
  await startSend();

  await pressButton('Show me');

  expect(readSignal()).toBe(getTargetId());
});

test('the next target starts at rest', async () => {
  await startSend();

  await skipTarget();

  expect(screen.getByText('Signal 2 of 10')).toBeOnTheScreen();
  expect(readSignal()).toBe('REST');
});

test('leaving after a wrong pose leaves no timer', async () => {
  const app = await startSend();
  await checkPose('left', 'right');

  await pressButton('Close');

  expect(app.clock.getDeadlines()).toEqual([]);
});

test('the result scores correct poses only and lists the others', async () => {
  const app = await startSend();
  await skipTarget();
  for (const pointNames of [
    ['left', 'right'],
    ['up', 'left', 'up'],
  ]) {
    await checkPose(...pointNames);
    await app.advanceTime(2000);
    await pressButton('Next');
  }

  await sendTargets(7);

  expect(screen.getByText('7 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^[A-D], shown to you$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^[A-D], you sent, R$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^[A-D], no signal sent$/)).toBeOnTheScreen();
});

test('Send again starts a new session', async () => {
  await startSend();
  await sendTargets(10);

  await pressButton('Send again');

  expect(screen.getByText('Signal 1 of 10')).toBeOnTheScreen();
});

test('Send changes no signal statistics', async () => {
  const app = await startSend();

  await sendTargets(1);

  expect(app.storage.getRecord('charStats')).toBeUndefined();
});

test('the verdict moves to the past tense when the arms leave the wrong pose', async () => {
  const app = await startSend();
  await checkPose('left', 'right');

  await app.advanceTime(2000);

  expect(screen.getByText('Yours was R')).toBeOnTheScreen();
});
