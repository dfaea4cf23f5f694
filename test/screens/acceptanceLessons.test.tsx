import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAppSettings,
  createCharStat,
  createCompletedRows,
  createLessonRow,
} from '../fakes/fakeRecords';
import { createFakeStorage } from '../fakes/fakeStorage';
import { pressButton } from './support/actions';
import { getLessonStatuses } from './support/lessons';
import { answerQuestions, getCorrectOption, getWrongOption } from './support/quiz';
import { renderApp, restartApp } from './support/renderApp';
import { readSignal } from './support/signaller';

const FRESH_STATUSES = ['Available', ...Array(7).fill('Locked')];
const GREEN = '#15803d';
const RED = '#c81e1e';

async function startFirstQuiz() {
  const app = await renderApp();
  for (const name of ['Start Lesson 1', 'Next', 'Next', 'Next', 'Start quiz']) {
    await pressButton(name);
  }
  return app;
}

async function expectFreshInstall() {
  expect(screen.getByText('Best score: 0')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start Lesson 1' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /weak letter/ })).toBeNull();
  await pressButton(/^Lessons/);
  expect(getLessonStatuses()).toEqual(FRESH_STATUSES);
}

it('fresh start: only lesson 1 is available and the best score is 0', async () => {
  await renderApp();

  await expectFreshInstall();
});

it('locked lesson: lesson 3 asks to finish lesson 2 first', async () => {
  const app = await renderApp();
  await pressButton(/^Lessons/);

  await pressButton(/^Lesson 3/);

  expect(screen.getByText('Finish lesson 2 first.')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/lessons');
});

it('resume: Continue opens card 3 after a restart', async () => {
  const app = await renderApp();
  await pressButton('Start Lesson 1');
  await pressButton('Next');
  await pressButton('Next');

  await restartApp(app);
  await pressButton('Continue Lesson 1');

  expect(screen.getByText('Card 3 of 4')).toBeVisible();
  expect(readSignal()).toBe('C');
});

it('passing quiz: 8 of 10 completes lesson 1 and unlocks lesson 2', async () => {
  const app = await startFirstQuiz();

  await answerQuestions(app, 8);

  expect(screen.getByText('80%')).toBeVisible();
  await pressButton('Lessons');
  expect(getLessonStatuses().slice(0, 3)).toEqual(['Completed', 'Available', 'Locked']);
});

it('failing quiz: 7 of 10 leaves lesson 2 locked', async () => {
  const app = await startFirstQuiz();

  await answerQuestions(app, 7);

  expect(screen.getByText('70%')).toBeVisible();
  await pressButton('Lessons');
  expect(getLessonStatuses().slice(0, 2)).toEqual(['In progress', 'Locked']);
});

it('quiz feedback: a wrong option turns red, the correct one green, and the quiz advances', async () => {
  const app = await startFirstQuiz();
  const [wrongOption, correctOption] = [getWrongOption(), getCorrectOption()];

  await fireEvent.press(wrongOption);

  expect(wrongOption.children[0]).toHaveStyle({ backgroundColor: RED });
  expect(correctOption.children[0]).toHaveStyle({ backgroundColor: GREEN });
  await app.advanceTime(1000);
  expect(screen.getByText('Question 2 of 10')).toBeVisible();
});

it('reset: the app returns to the fresh-install state, also after a restart', async () => {
  const storage = createFakeStorage({
    lessonProgress: [...createCompletedRows(2), createLessonRow(3, { cardIndex: 2 })],
    charStats: [createCharStat('A', { seen: 3 })],
    gameRecord: { bestScore: 4, bestAt: null, gamesPlayed: 1 },
    appSettings: createAppSettings({ lastLesson: 3 }),
  });
  const app = await renderApp('/', { storage });

  for (const name of ['Settings', 'Reset progress', 'Reset', 'Back']) await pressButton(name);

  await expectFreshInstall();
  await restartApp(app);
  await expectFreshInstall();
});
