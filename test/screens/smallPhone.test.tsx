import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import {
  answerCorrectly,
  answerWrongly,
  getOptions,
  startMatch,
  startTimedGame,
} from './support/games';
import { renderApp } from './support/renderApp';

beforeEach(() => {
  const size = { width: 320, height: 568, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
});

test('the practice setup omits its illustration', async () => {
  await renderApp('/practice');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.queryByTestId('signaller')).toBeNull();
});

test('the Beat the Clock result shows one "New best!" banner', async () => {
  await answerCorrectly(await startTimedGame(), 1);

  await answerWrongly();

  expect(screen.getAllByText('New best!')).toHaveLength(1);
});

test('each two-player option is at least 44 points high', async () => {
  await startMatch();

  const heights = getOptions().map(
    (option) => StyleSheet.flatten(option.children[0].props.style).height,
  );

  expect(heights).toHaveLength(8);
  expect(Math.min(...heights)).toBeGreaterThanOrEqual(44);
});

test('the chart says what a tap does', async () => {
  await renderApp('/chart');

  expect(screen.getByText('Tap a signal to see it large')).toBeOnTheScreen();
});
