import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '../support/actions';
import { deactivateApp } from '../support/games';
import { LEAD_IN_MS, readTransmission, startPractice, typeAnswer } from '../support/practice';
import { readSignal } from '../support/signaller';

test('a letter at Slow is held for 2 s after its 200 ms transition', async () => {
  const app = await startPractice();
  await app.advanceTime(LEAD_IN_MS + 200);

  await app.advanceTime(1999);
  expect(readSignal()).not.toBe('REST');

  await app.advanceTime(1);
  expect(readSignal()).toBe('REST');
});

test('Replay pressed repeatedly leaves one playback of the same message', async () => {
  const app = await startPractice();
  const signalIds = await readTransmission(app);

  for (let index = 0; index < 3; index += 1) {
    await app.advanceTime(1500);
    await pressButton('Replay');
  }

  expect(app.clock.getDeadlines()).toHaveLength(1);
  expect(await readTransmission(app)).toEqual(signalIds);
});

test('typing does not restart or delay the playback', async () => {
  const app = await startPractice();
  await app.advanceTime(2000);

  await typeAnswer('a');

  expect(app.clock.getDeadlines()).toEqual([3200]);
});

test('no text on screen gives the message away', async () => {
  const app = await startPractice({ content: 'words' });

  const word = (await readTransmission(app)).join('');

  expect(JSON.stringify(screen.toJSON())).not.toContain(word);
});

test('leaving the screen leaves no timer', async () => {
  const app = await startPractice();
  await app.advanceTime(2000);

  await pressButton('Close');

  expect(app.clock.getDeadlines()).toEqual([]);
});

test('leaving the foreground stops the playback', async () => {
  const app = await startPractice();
  await app.advanceTime(2000);

  await deactivateApp(app);

  expect(screen.getByText('Stopped')).toBeOnTheScreen();
  expect(app.clock.getDeadlines()).toEqual([]);
});

test('Replay after a stop starts from the beginning', async () => {
  const app = await startPractice();
  await app.advanceTime(5000);
  await deactivateApp(app);

  await pressButton('Replay');

  expect(await readTransmission(app)).toHaveLength(4);
});

test('a run that another screen covers no longer keeps the screen awake', async () => {
  const app = await startPractice();

  await act(() => router.push('/settings'));

  expect(app.isScreenAwake()).toBe(false);
});
