import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { getLabelsByRole } from '../support/labels';
import {
  getAnswerInput,
  LEAD_IN_MS,
  readTransmission,
  startPractice,
  typeAnswer,
} from '../support/practice';
import { readSignal } from '../support/signaller';

async function submitAnswer(text) {
  await typeAnswer(text);
  await pressButton('Submit');
}

test('each character is marked correct, wrong or missing', async () => {
  const [first, second, third] = await readTransmission(await startPractice({ length: 3 }));

  await submitAnswer(`${first}7`);

  expect(screen.getByRole('heading', { name: '1 of 3 correct' })).toBeOnTheScreen();
  expect(getLabelsByRole('group')).toEqual([
    `${first}, correct`,
    `${second}, wrong, you typed 7`,
    `${third}, missing`,
  ]);
});

test('a character beyond the message is marked extra', async () => {
  const letters = await readTransmission(await startPractice());

  await submitAnswer(`${letters.join('')}z`);

  expect(getLabelsByRole('group').at(-1)).toBe('Z, extra');
});

test('NUM and the closing J are shown without a mark', async () => {
  await startPractice({ content: 'alnum' });

  await submitAnswer('a');

  expect(getLabelsByRole('group')).toEqual(
    expect.arrayContaining(['NUM, numbers follow', 'J, letters follow']),
  );
});

test('a word gap is shown without a mark', async () => {
  await startPractice({ content: 'words', wordCount: 2 });

  await submitAnswer('a b');

  expect(getLabelsByRole('group', /gap/)).toEqual(['Word gap']);
});

test.each([
  [1, 'a b', /A space counts as a character/],
  [2, 'ab', /Type a space for each gap/],
])('with %i word(s), the answer "%s" gets a note about spaces', async (wordCount, text, note) => {
  await startPractice({ content: 'words', wordCount });

  await submitAnswer(text);

  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('Reveal shows the message and marks nothing', async () => {
  const letters = await readTransmission(await startPractice());
  await typeAnswer('77');

  await pressButton('Reveal');

  expect(screen.getByRole('heading', { name: letters.join('') })).toBeOnTheScreen();
  expect(getLabelsByRole('group')).toEqual(letters);
});

test('Submit during the transmission stops it', async () => {
  const app = await startPractice();
  await app.advanceTime(2000);

  await submitAnswer('a');

  expect(app.clock.getDeadlines()).toEqual([]);
});

test('Replay on the result sends the message again', async () => {
  const app = await startPractice();
  const [firstLetter] = await readTransmission(app);
  await pressButton('Reveal');

  await pressButton('Replay');
  await app.advanceTime(LEAD_IN_MS);

  expect(readSignal()).toBe(firstLetter);
});

test('Next sends another message and clears the input', async () => {
  const app = await startPractice();
  const letters = await readTransmission(app);
  await submitAnswer('a');

  await pressButton('Next');

  const nextLetters = await readTransmission(app);
  expect(nextLetters).toHaveLength(4);
  expect(nextLetters).not.toEqual(letters);
  expect(getAnswerInput()).toHaveDisplayValue('');
});

test('practice changes no signal statistics', async () => {
  const app = await startPractice();

  await submitAnswer('a');

  expect(app.storage.getRecord('charStats')).toBeUndefined();
});
