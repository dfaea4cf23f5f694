import { screen } from '@testing-library/react-native';

import { pressButton, toggleSwitch } from '../support/actions';
import { getMessageInput, getStripNames, openMessage, typeMessage } from '../support/message';

test.each([
  ['Café', ['C', 'A', 'F', 'E']],
  ['a\nb', ['A', 'Word gap', 'B']],
  ['10', ['NUM, numbers follow', '1', '0', 'J, letters follow']],
])('the strip shows the signals of %j', async (text, names) => {
  await openMessage(text);

  expect(getStripNames()).toEqual(names);
});

test.each([
  ['Hi, you! 👍🏽', '“,” “!” “👍🏽”'],
  ['a\u200bb', 'an invisible character'],
])('the characters of %j that have no signal are named', async (text, names) => {
  await openMessage(text);

  expect(screen.getByText(`Skipped, as there’s no signal for ${names}`)).toBeOnTheScreen();
});

test('a long list of characters without a signal ends with a count', async () => {
  await openMessage('абвгдежзийклмнопрстуфхцчшщъыьэюя');

  expect(screen.getByText(/no signal for “а” “б” .* and 2 more$/)).toBeOnTheScreen();
});

test.each(['', ' \n', '?!'])('Play is disabled for %j', async (text) => {
  await openMessage(text);

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('500 characters are accepted and counted', async () => {
  await openMessage('a'.repeat(500));

  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
});

test('a paste beyond 500 characters is refused with a message', async () => {
  await openMessage('go');

  await typeMessage(`go${'a'.repeat(499)}`);

  expect(screen.getByText(/501 characters and the limit is 500/)).toBeOnTheScreen();
  expect(getMessageInput()).toHaveDisplayValue('go');
});

test('Hide letters hides the typed text and the labels', async () => {
  await openMessage('a1');

  await toggleSwitch('Hide letters');

  expect(screen.queryByDisplayValue('a1')).toBeNull();
  expect(screen.queryAllByText(/^(A|NUM|1|J)$/)).toEqual([]);
  expect(getStripNames()[0]).toBe('Signaller: right flag low, left flag down');
});

test('turning Hide letters off restores the text', async () => {
  await openMessage('camp');
  await toggleSwitch('Hide letters');

  await toggleSwitch('Hide letters');

  expect(getMessageInput()).toHaveDisplayValue('camp');
});

test('Hide letters without a message says how to type one', async () => {
  await openMessage('');

  await toggleSwitch('Hide letters');

  expect(screen.getByText('Turn off Hide letters to type a message')).toBeOnTheScreen();
});

test('the text is not stored', async () => {
  const app = await openMessage('camp');
  await pressButton('Play');

  await pressButton('Back');

  expect(app.storage.values.size).toBe(0);
});
