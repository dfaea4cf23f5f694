import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  BETWEEN_ROUNDS_MS,
  getCorrectOption,
  getHalf,
  getOptions,
  getScores,
  getWrongOptions,
  startMatch,
  touchOptions,
} from '../support/games';
import { getLabel } from '../support/labels';
import { readSignal } from '../support/signaller';

function countEnabledOptions(player) {
  return within(getHalf(player)).queryAllByRole('button', { disabled: false }).length;
}

test('acceptance check 11: after a wrong tap at the bottom, the top scores and the bottom stays disabled until the next round', async () => {
  const app = await startMatch();

  await touchOptions(getWrongOptions(getHalf('bottom'))[0]);
  expect(countEnabledOptions('bottom')).toBe(0);

  await touchOptions(getCorrectOption(getHalf('top')));
  expect(getScores()).toEqual({ top: 1, bottom: 0 });

  await app.advanceTime(BETWEEN_ROUNDS_MS - 1);
  expect(countEnabledOptions('bottom')).toBe(0);

  await app.advanceTime(1);
  expect(countEnabledOptions('bottom')).toBe(4);
});

test('both halves show the same signal and the same options in the same order', async () => {
  await startMatch();

  expect(readSignal(getHalf('top'))).toBe(readSignal(getHalf('bottom')));
  expect(getOptions(getHalf('top')).map(getLabel)).toEqual(
    getOptions(getHalf('bottom')).map(getLabel),
  );
});

test('the top half is rotated by 180° and not flipped', async () => {
  await startMatch();

  expect(getHalf('top')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
});

test('both correct in the same frame score one point, for the first touch', async () => {
  await startMatch();

  await touchOptions(getCorrectOption(getHalf('bottom')), getCorrectOption(getHalf('top')));

  expect(getScores()).toEqual({ top: 0, bottom: 1 });
});

test('one player pressing all four options at once gets one answer', async () => {
  await startMatch();
  const half = getHalf('top');

  await touchOptions(...getWrongOptions(half), getCorrectOption(half));

  expect(within(half).getByText('Locked out')).toBeOnTheScreen();
  expect(getScores()).toEqual({ top: 0, bottom: 0 });
});

test('after a point, each half shows its outcome and the correct letter', async () => {
  await startMatch();
  const name = `${readSignal(getHalf('top'))}, correct`;

  await touchOptions(getCorrectOption(getHalf('top')));

  expect(within(getHalf('top')).getByText('Your point!')).toBeOnTheScreen();
  expect(within(getHalf('bottom')).getByText('Their point')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name })).toHaveLength(2);
});

test('both players wrong ends the round without a point', async () => {
  await startMatch();

  await touchOptions(getWrongOptions(getHalf('top'))[0], getWrongOptions(getHalf('bottom'))[0]);

  expect(screen.getAllByText('No point')).toHaveLength(2);
});

test('no answer for 6 s ends the round without a point', async () => {
  const app = await startMatch();
  await app.advanceTime(5999);
  expect(screen.queryByText('No point')).toBeNull();

  await app.advanceTime(1);

  expect(screen.getAllByText('No point')).toHaveLength(2);
});

test('a tap between rounds does not lock the player out of the next round', async () => {
  const app = await startMatch();
  await touchOptions(getCorrectOption(getHalf('top')));
  await app.advanceTime(BETWEEN_ROUNDS_MS - 1);

  await touchOptions(getWrongOptions(getHalf('bottom'))[0]);
  await app.advanceTime(1);

  expect(countEnabledOptions('bottom')).toBe(4);
});

test('a wrong tap and a point each play their sound once', async () => {
  const app = await startMatch();
  app.feedback.playSound.mockClear();

  await touchOptions(getWrongOptions(getHalf('bottom'))[0], getCorrectOption(getHalf('top')));
  await app.advanceTime(BETWEEN_ROUNDS_MS);

  expect(app.feedback.playSound.mock.calls).toEqual([['wrong'], ['correct']]);
});

test('a screen reader can answer', async () => {
  await startMatch();

  await fireEvent(getCorrectOption(getHalf('top')), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(getScores()).toEqual({ top: 1, bottom: 0 });
});
