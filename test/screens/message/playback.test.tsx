import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { selectChoice } from '../support/choices';
import { deactivateApp } from '../support/games';
import { getStripNames, openMessage, typeMessage } from '../support/message';
import { LEAD_IN_MS, SLOW_PERIOD_MS } from '../support/practice';
import { readSignal } from '../support/signaller';

/** Plays `text` at Slow until its second signal is shown. */
async function playToSecondSignal(text) {
  const app = await openMessage(text);
  await pressButton('Play');
  await app.advanceTime(LEAD_IN_MS + SLOW_PERIOD_MS);
  return app;
}

test('the figure sends the text and the strip follows', async () => {
  await playToSecondSignal('sos');

  expect(readSignal()).toBe('O');
  expect(getStripNames()).toEqual(['S', 'O, current', 'S']);
});

test('Real pace sends a signal every 650 ms', async () => {
  const app = await openMessage('abc');
  await selectChoice('Real pace');
  await pressButton('Play');

  await app.advanceTime(LEAD_IN_MS + 2 * 650);

  expect(readSignal()).toBe('C');
});

test.each([
  ['Pause', () => pressButton('Pause')],
  ['leaving the foreground', deactivateApp],
  ['a change of speed', () => selectChoice('Fast')],
])('%s holds the current signal', async (_description, interruptPlayback) => {
  const app = await playToSecondSignal('abc');

  await interruptPlayback(app);
  await app.advanceTime(10_000);

  expect(readSignal()).toBe('B');
});

test('Play continues from the paused signal', async () => {
  const app = await playToSecondSignal('abc');
  await pressButton('Pause');

  await pressButton('Play');
  await app.advanceTime(LEAD_IN_MS);

  expect(readSignal()).toBe('B');
});

test.each([
  ['Step forward', 'C'],
  ['Step back', 'A'],
  ['Signal 4: D', 'D'],
])('the button "%s" moves from B to %s and holds it', async (name, signalId) => {
  const app = await playToSecondSignal('abcd');

  await pressButton(name);
  await app.advanceTime(10_000);

  expect(readSignal()).toBe(signalId);
});

test('both step buttons are disabled on the only signal', async () => {
  await openMessage('a');

  await pressButton('Step forward');

  expect(screen.getByRole('button', { name: 'Step back' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Step forward' })).toBeDisabled();
});

test('Step back after the end shows the last signal', async () => {
  const app = await playToSecondSignal('abc');
  await app.advanceTime(10_000);

  await pressButton('Step back');

  expect(readSignal()).toBe('C');
});

test('editing the text stops the playback', async () => {
  const app = await playToSecondSignal('abc');

  await typeMessage('x');

  expect(readSignal()).toBe('REST');
  expect(app.clock.getDeadlines()).toEqual([]);
});

test('the screen stays awake until the playback ends', async () => {
  const app = await playToSecondSignal('ab');
  expect(app.isScreenAwake()).toBe(true);

  await app.advanceTime(SLOW_PERIOD_MS);

  expect(app.isScreenAwake()).toBe(false);
});

test('leaving the screen leaves no timer', async () => {
  const app = await playToSecondSignal('abc');

  await pressButton('Back');

  expect(app.clock.getDeadlines()).toEqual([]);
});

test('a 500-character message plays on time with few thumbnails mounted', async () => {
  await playToSecondSignal('ab'.repeat(250));

  expect(readSignal()).toBe('B');
  expect(getStripNames().length).toBeLessThan(20);
});

test('Play after a pause keeps the held signal up, so that it is not sent twice', async () => {
  await playToSecondSignal('abc');
  await pressButton('Pause');

  await pressButton('Play');

  expect(readSignal()).toBe('B');
});

test('Play after a pause in the rest continues with the next signal', async () => {
  const app = await playToSecondSignal('abc');
  await app.advanceTime(2300);
  await pressButton('Pause');

  await pressButton('Play');
  await app.advanceTime(LEAD_IN_MS);

  expect(readSignal()).toBe('C');
});
