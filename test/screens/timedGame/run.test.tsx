import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import {
  answerCorrectly,
  answerWrongly,
  deactivateApp,
  FIRST_QUESTION_MS,
  getCorrectOption,
  getOptions,
  startTimedGame,
} from '../support/games';
import { renderApp } from '../support/renderApp';

const HOUR_MS = 3_600_000;

test('the countdown shows 3, 2, 1 and says that all of A–Z is asked', async () => {
  const app = await renderApp('/timed-game');

  for (const countdownText of ['3', '2', '1']) {
    expect(screen.getByText(countdownText)).toBeOnTheScreen();
    expect(screen.getByText('All letters, A–Z')).toBeOnTheScreen();
    await app.advanceTime(1000);
  }
});

test('the options are disabled until the pose is in position', async () => {
  const app = await renderApp('/timed-game');

  await app.advanceTime(FIRST_QUESTION_MS - 1);
  expect(getCorrectOption()).toBeDisabled();

  await app.advanceTime(1);
  expect(getCorrectOption()).toBeEnabled();
});

test('acceptance check 9: an unanswered first question ends the game after 5 s with a score of 0', async () => {
  const app = await startTimedGame();
  await app.advanceTime(4999);
  expect(getOptions()).toHaveLength(4);

  await app.advanceTime(1);

  expect(screen.getByRole('heading', { name: 'Time ran out' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 0')).toBeOnTheScreen();
});

test('an answer at 1.0 s scores and lowers the limit to 4.5 s', async () => {
  const app = await startTimedGame();
  await app.advanceTime(1000);

  await answerCorrectly(app, 1);

  expect(screen.getByLabelText('Score: 1')).toBeOnTheScreen();
  expect(screen.getByText('4.5 s each')).toBeOnTheScreen();
});

test('a tap exactly at the deadline is a timeout', async () => {
  const app = await startTimedGame();
  app.clock.blockThread(5000);

  await fireEvent.press(getCorrectOption());

  expect(screen.getByRole('heading', { name: 'Time ran out' })).toBeOnTheScreen();
});

test('the Resume overlay hides the figure and the options', async () => {
  await deactivateApp(await startTimedGame());

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.queryByTestId('signaller')).toBeNull();
  expect(getOptions()).toEqual([]);
});

test('an hour in the background costs no time', async () => {
  const app = await startTimedGame();
  await app.advanceTime(2000);
  await deactivateApp(app);
  await app.advanceTime(HOUR_MS);

  await pressButton('Resume');

  await app.advanceTime(2999);
  expect(getOptions()).toHaveLength(4);
  await app.advanceTime(1);
  expect(screen.getByRole('heading', { name: 'Time ran out' })).toBeOnTheScreen();
});

test('backgrounding during the countdown pauses it', async () => {
  const app = await renderApp('/timed-game');
  await app.advanceTime(1500);
  await deactivateApp(app);
  await app.advanceTime(HOUR_MS);

  await pressButton('Resume');

  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('the screen stays awake until the run ends', async () => {
  const app = await startTimedGame();
  expect(app.isScreenAwake()).toBe(true);

  await answerWrongly();

  expect(app.isScreenAwake()).toBe(false);
});
