import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '../support/actions';
import { mockAndroidBack } from '../support/androidBack';
import {
  deactivateApp,
  getCorrectOption,
  getHalf,
  getOptions,
  getScores,
  startMatch,
  touchOptions,
} from '../support/games';
import { renderApp } from '../support/renderApp';

let pressAndroidBack;

beforeEach(() => {
  pressAndroidBack = mockAndroidBack();
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['the exit button', () => pressButton('Leave match'), '/'],
  ['Android back', () => pressAndroidBack(), '/'],
  ['router.back', () => act(() => router.back()), '/'],
  ['router.dismissTo', () => act(() => router.dismissTo('/')), '/'],
  ['router.dismissAll', () => act(() => router.dismissAll()), '/'],
  ['router.replace', () => act(() => router.replace('/settings')), '/settings'],
])('%s asks first, and Leave completes the navigation', async (_name, leaveMatch, pathname) => {
  const app = await startMatch();

  await leaveMatch();
  expect(app.getPathname()).toBe('/two-player');

  await pressButton('Leave');
  expect(app.getPathname()).toBe(pathname);
});

test('the exit button asks during the countdown of a deep-linked match', async () => {
  await renderApp('/two-player');

  await pressButton('Leave match');

  expect(screen.getByText('Leave the match?')).toBeOnTheScreen();
});

test('the open dialog pauses the round, and Keep playing continues it', async () => {
  const app = await startMatch();
  await app.advanceTime(2000);
  await pressButton('Leave match');
  await app.advanceTime(60_000);

  await pressButton('Keep playing');

  await app.advanceTime(3999);
  expect(screen.queryByText('No point')).toBeNull();
  await app.advanceTime(1);
  expect(screen.getAllByText('No point')).toHaveLength(2);
});

test('a second attempt to leave asks again', async () => {
  await startMatch();
  await pressButton('Leave match');
  await pressButton('Keep playing');

  await pressAndroidBack();

  expect(screen.getByText('Leave the match?')).toBeOnTheScreen();
});

test('leaving releases the timer and the screen', async () => {
  const app = await startMatch();
  await pressButton('Leave match');

  await pressButton('Leave');

  expect(app.clock.getDeadlines()).toEqual([]);
  expect(app.isScreenAwake()).toBe(false);
});

test('leaving discards the score', async () => {
  await startMatch();
  await touchOptions(getCorrectOption(getHalf('top')));
  await pressButton('Leave match');
  await pressButton('Leave');

  await pressButton(/^Two Players/);

  expect(getScores()).toEqual({ top: 0, bottom: 0 });
});

test('the background pauses the match until either player resumes it', async () => {
  const app = await startMatch();
  await deactivateApp(app);
  await app.advanceTime(60_000);
  expect(getOptions()).toEqual([]);

  await fireEvent.press(screen.getAllByRole('button', { name: 'Resume' })[0]);

  expect(getCorrectOption(getHalf('bottom'))).toBeEnabled();
});
