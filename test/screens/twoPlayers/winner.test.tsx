import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  getHalf,
  getScores,
  startMatch,
  startTouch,
  TAP_GUARD_MS,
  winMatch,
} from '../support/games';

async function finishMatch() {
  const app = await startMatch();
  await winMatch(app, 'top');
  return app;
}

async function pressBottomButton(name) {
  await fireEvent.press(within(getHalf('bottom')).getByRole('button', { name }));
}

test('the tenth point shows the result in each half', async () => {
  await finishMatch();

  expect(within(getHalf('top')).getByText('You win!')).toBeOnTheScreen();
  expect(within(getHalf('bottom')).getByText('Player 2 wins 10–0')).toBeOnTheScreen();
});

test('a finger that keeps tapping when the match ends triggers no button', async () => {
  const app = await finishMatch();

  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) {
    await app.advanceTime(300);
    await startTouch(getHalf('bottom'));
  }

  expect(screen.getAllByRole('button', { name: /Home|Rematch/, disabled: true })).toHaveLength(4);
});

test('Rematch starts a countdown at 0–0', async () => {
  const app = await finishMatch();
  await app.advanceTime(TAP_GUARD_MS);

  await pressBottomButton('Rematch');

  expect(screen.getAllByText('3')).toHaveLength(2);
  expect(getScores()).toEqual({ top: 0, bottom: 0 });
});

test('Home leaves a finished match without asking', async () => {
  const app = await finishMatch();
  await app.advanceTime(TAP_GUARD_MS);

  await pressBottomButton('Home');

  expect(app.getPathname()).toBe('/');
});

test('the screen stays awake until the match ends', async () => {
  const app = await startMatch();
  expect(app.isScreenAwake()).toBe(true);

  await winMatch(app, 'bottom');

  expect(app.isScreenAwake()).toBe(false);
});
