import { screen } from '@testing-library/react-native';

import { pressButton, toggleSwitch } from '../support/actions';
import { selectChoice } from '../support/choices';
import { renderAfterLessons } from '../support/lessons';
import { readTransmission, startPractice } from '../support/practice';
import { renderApp } from '../support/renderApp';

test('the defaults are Letters, Slow and length 4', async () => {
  await renderApp('/practice');

  for (const name of ['Letters', 'Slow', '4']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
});

test('every setting is stored', async () => {
  const app = await renderApp('/practice');

  await selectChoice('8');
  await selectChoice('Words');
  await selectChoice('2');
  await selectChoice('Real pace');
  await toggleSwitch('Only letters I’ve learned');

  expect(app.storage.getRecord('practiceSettings')).toEqual({
    content: 'words',
    speed: 'real',
    length: 8,
    wordCount: 2,
    learnedOnly: true,
  });
});

test('Words replaces Length with Words per message', async () => {
  await renderApp('/practice');

  await selectChoice('Words');

  expect(screen.getByText('Words per message')).toBeOnTheScreen();
  expect(screen.queryByText('Length')).toBeNull();
});

test('Letters + numbers explains NUM and the closing J', async () => {
  await renderApp('/practice');

  await selectChoice('Letters + numbers');

  expect(screen.getByText(/NUM starts a number and J ends it/)).toBeOnTheScreen();
});

test.each([
  [2, 'A B C D E F G'],
  [7, 'All of A–Z'],
])('after %i lessons the learned letters are listed as "%s"', async (lessonCount, text) => {
  await renderAfterLessons(lessonCount, '/practice');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a new learner with only learned letters is sent A–D', async () => {
  const app = await startPractice({ length: 8, learnedOnly: true });

  expect((await readTransmission(app)).join('')).toMatch(/^[A-D]{8}$/);
});

test('the screen stays awake during the run and not during the setup', async () => {
  const app = await renderApp('/practice');
  expect(app.isScreenAwake()).toBe(false);

  await pressButton('Start');
  expect(app.isScreenAwake()).toBe(true);

  await pressButton('Close');
  expect(app.isScreenAwake()).toBe(false);
});
