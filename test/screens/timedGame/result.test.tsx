import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import {
  answerCorrectly,
  answerWrongly,
  getWrongOptions,
  startTimedGame,
  startTouch,
  TAP_GUARD_MS,
} from '../support/games';
import { getLabel } from '../support/labels';
import { readSignal } from '../support/signaller';

async function playRun({ bestScore, score }) {
  const app = await startTimedGame(bestScore);
  await answerCorrectly(app, score);
  await answerWrongly();
  return app;
}

test('acceptance check 10: scoring 5 over a best of 4 shows "New best!", and Home shows 5', async () => {
  const app = await playRun({ bestScore: 4, score: 5 });
  expect(screen.getByText('New best!')).toBeOnTheScreen();

  await app.advanceTime(TAP_GUARD_MS);
  await pressButton('Home');

  expect(screen.getByText('Best score: 5')).toBeOnTheScreen();
});

test.each([0, 2])('an equal score of %i is not a new best', async (score) => {
  await playRun({ bestScore: score, score });

  expect(screen.getByRole('heading', { name: 'Wrong answer' })).toBeOnTheScreen();
  expect(screen.queryByText('New best!')).toBeNull();
});

test('a lower score is counted as a game and keeps the best score', async () => {
  const app = await playRun({ bestScore: 4, score: 1 });

  expect(screen.getByLabelText('Best score: 4')).toBeOnTheScreen();
  expect(app.storage.getRecord('gameRecord')).toMatchObject({ bestScore: 4, gamesPlayed: 1 });
});

test('the last signal is shown beside the one that was picked', async () => {
  await startTimedGame();
  const comparisonLabel = `${readSignal()}, you picked, ${getLabel(getWrongOptions()[0])}`;

  await answerWrongly();

  expect(screen.getByLabelText(comparisonLabel)).toBeOnTheScreen();
});

test('a finger that keeps tapping when the run ends triggers no button', async () => {
  const app = await playRun({ bestScore: 0, score: 0 });

  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) {
    await app.advanceTime(300);
    await startTouch(screen.getByText('Last signal'));
  }

  for (const name of ['Play again', 'Home', 'Close']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('a touch after the tap guard has expired does not disable the buttons', async () => {
  const app = await playRun({ bestScore: 0, score: 0 });
  await app.advanceTime(TAP_GUARD_MS);

  await startTouch(screen.getByText('Last signal'));

  expect(screen.getByRole('button', { name: 'Play again' })).toBeEnabled();
});

test('Play again starts at 0 and 5.0 s, against the new best score', async () => {
  const app = await playRun({ bestScore: 0, score: 2 });
  await app.advanceTime(TAP_GUARD_MS);

  await pressButton('Play again');

  expect(screen.getByLabelText('Score: 0')).toBeOnTheScreen();
  expect(screen.getByText('5.0 s each')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best score: 2')).toBeOnTheScreen();
});

test('Play again does not count the previous run twice', async () => {
  const app = await playRun({ bestScore: 0, score: 1 });
  await app.advanceTime(TAP_GUARD_MS);

  await pressButton('Play again');

  expect(app.storage.getRecord('gameRecord').gamesPlayed).toBe(1);
});
