import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { pressButton } from './support/actions';
import { selectChoice } from './support/choices';
import { getLabelsByRole } from './support/labels';
import { renderApp } from './support/renderApp';
import { readSignal } from './support/signaller';

function getTileLabels() {
  return getLabelsByRole('button', /, /);
}

function getTileNames() {
  return getTileLabels().map((label) => label.split(',')[0]);
}

/** Opens a tab, and reports a list that is tall enough for all rows, so that they mount. */
async function openTab(name) {
  const app = await renderApp('/chart');
  await selectChoice(name);
  const [list] = screen.container
    .queryAll((element) => element.props.onContentSizeChange)
    .slice(-1);
  await fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 3000 } } });
  await fireEvent(list, 'contentSizeChange', 390, 3000);
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) await app.advanceTime(100);
}

function getRightArmRotation() {
  return getAnimatedStyle(screen.getByTestId('right-arm')).transform.at(-1).rotate;
}

test.each([
  ['A–Z', 'A B C D E F G H I J K L M N O P Q R S T U V W X Y Z'],
  ['Circles', 'A B C D E F G H I K L M N O P Q R S T U Y CANCEL NUM J V W X Z'],
  ['Numbers', '1 2 3 4 5 6 7 8 9 0'],
])('on a fresh install, the tab %s lists its signals', async (tabName, names) => {
  await openTab(tabName);

  expect(getTileNames().join(' ')).toBe(names);
});

test('the seven circles have headings', async () => {
  await openTab('Circles');

  expect(screen.getAllByRole('heading', { name: /^Circle \d$/ })).toHaveLength(7);
});

test('each special signal is listed with its meaning', async () => {
  await openTab('Special');

  expect(getTileLabels()).toEqual([
    expect.stringMatching(/^NUM, Numbers follow/),
    expect.stringMatching(/^Letters follow, The J pose ends a number/),
    expect.stringMatching(/^CANCEL, Ignore the signal/),
    expect.stringMatching(/^Rest, Both flags down/),
  ]);
});

test('the thumbnails contain no animated arm', async () => {
  await openTab('A–Z');

  expect(screen.getAllByTestId('signaller')).toHaveLength(26);
  expect(screen.queryAllByTestId('right-arm')).toEqual([]);
});

test.each([
  ['A–Z', /^B, /, 'Letter B', 'B'],
  ['Numbers', /^0, /, 'Number 0', 'K'],
  ['Special', /^NUM, /, 'NUM', 'NUM'],
  ['Special', /^Letters follow, /, 'Letters follow', 'J'],
  ['Special', /^Rest, /, 'Rest', 'REST'],
])('in %s, a tap on %s opens it large', async (tabName, tileName, name, signalId) => {
  await openTab(tabName);

  await pressButton(tileName);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(readSignal()).toBe(signalId);
});

test('a signal lists its mirror image and the signals one step away', async () => {
  await renderApp('/chart/Q');

  expect(getTileLabels()).toEqual([
    'L, 1 step off',
    'P, 1 step off',
    'R, 1 step off',
    'U, 1 step off',
    'Y, Mirror',
  ]);
});

test('a tap on a similar signal opens it', async () => {
  await renderApp('/chart/Q');

  await pressButton('Y, Mirror');

  expect(readSignal()).toBe('Y');
});

test('Your view shows the figure from behind', async () => {
  const app = await renderApp('/chart/B');
  await app.advanceTime(500);
  expect(getRightArmRotation()).toBe('90deg');

  await selectChoice('Your view');
  await app.advanceTime(500);

  expect(getRightArmRotation()).toBe('-90deg');
});

test('a link to an unknown signal shows no figure and offers Home', async () => {
  await renderApp('/chart/unknown');

  expect(screen.queryByTestId('right-arm')).toBeNull();
  expect(screen.getByRole('button', { name: /home/i })).toBeOnTheScreen();
});
