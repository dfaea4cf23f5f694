import { screen } from '@testing-library/react-native';

import { WORDS } from '@/domain/practice/wordList';

import { pressButton } from '../support/actions';
import { selectChoice } from '../support/choices';
import { getLabelsByRole } from '../support/labels';
import { readTransmission, typeAnswer } from '../support/practice';
import { renderApp } from '../support/renderApp';

async function startRun(contentName) {
  const app = await renderApp();
  await pressButton(/^Practice/);
  await selectChoice(contentName);
  await selectChoice('Slow');
  await pressButton('Start');
  return app;
}

test('acceptance check 7: a word read at Slow and typed in lowercase is all correct', async () => {
  const letters = await readTransmission(await startRun('Words'));

  await typeAnswer(letters.join('').toLowerCase());
  await pressButton('Submit');

  expect(WORDS).toContain(letters.join(''));
  expect(getLabelsByRole('group')).toEqual(letters.map((letter) => `${letter}, correct`));
});

test('acceptance check 8: Letters + numbers shows the NUM pose before the digits', async () => {
  const signalIds = await readTransmission(await startRun('Letters + numbers'));

  await pressButton('Reveal');

  const message = screen.getByRole('heading', { name: /^[A-Z0-9]{4}$/ }).props.children;
  const firstDigitIndex = message.search(/\d/);
  expect(signalIds.slice(firstDigitIndex, firstDigitIndex + 2)).toEqual([
    'NUM',
    'KABCDEFGHI'[message[firstDigitIndex]],
  ]);
});
