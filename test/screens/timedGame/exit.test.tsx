import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { mockAndroidBack } from '../support/androidBack';
import { answerCorrectly, deactivateApp, startTimedGame } from '../support/games';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('End run shows the result, and the score counts', async () => {
  const app = await startTimedGame();
  await answerCorrectly(app, 2);

  await pressButton('End run');

  expect(screen.getByRole('heading', { name: 'You ended the run' })).toBeOnTheScreen();
  expect(app.storage.getRecord('gameRecord')).toMatchObject({ bestScore: 2, gamesPlayed: 1 });
});

test('End run works while the run is paused', async () => {
  await deactivateApp(await startTimedGame());

  await pressButton('End run');

  expect(screen.getByRole('heading', { name: 'You ended the run' })).toBeOnTheScreen();
});

test('Android back ends the run, and the score counts', async () => {
  const pressAndroidBack = mockAndroidBack();
  const app = await startTimedGame();
  await answerCorrectly(app, 2);

  await pressAndroidBack();

  expect(screen.getByText('Best score: 2')).toBeOnTheScreen();
  expect(app.clock.getDeadlines()).toEqual([]);
});

test('leaving during the countdown returns to Home and counts no game', async () => {
  const app = await renderApp('/timed-game');

  await pressButton('End run');

  expect(app.getPathname()).toBe('/');
  expect(app.storage.getRecord('gameRecord')).toBeUndefined();
});

test('a new best is stored when the app leaves the foreground, without counting a game', async () => {
  const app = await startTimedGame();
  await answerCorrectly(app, 2);

  await deactivateApp(app);

  expect(app.storage.getRecord('gameRecord')).toMatchObject({ bestScore: 2, gamesPlayed: 0 });
});

test('a paused run lets the screen sleep', async () => {
  const app = await startTimedGame();

  await deactivateApp(app);

  expect(app.isScreenAwake()).toBe(false);
});
