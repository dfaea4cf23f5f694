import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { getLessonStatuses, renderAfterLessons } from './support/lessons';
import { answerQuestions, getOptionText, getWrongOption } from './support/quiz';
import { renderApp } from './support/renderApp';
import { readSignal } from './support/signaller';

async function finishQuiz({ completedCount = 0, lessonNumber = 1, correctCount }) {
  const app = await renderAfterLessons(completedCount, `/lessons/${lessonNumber}/quiz`);
  await answerQuestions(app, correctCount);
  return app;
}

it('shows the score and the pass mark', async () => {
  await finishQuiz({ correctCount: 9 });

  expect(screen.getByText('9 of 10')).toBeVisible();
  expect(screen.getByText('Pass mark 80%. Lesson 2 is now open.')).toBeVisible();
});

it('shows a missed signal beside the picked one', async () => {
  const app = await renderApp('/lessons/1/quiz');
  const expectedLabel = `${readSignal()}, you picked, ${getOptionText(getWrongOption())}`;

  await answerQuestions(app, 0, 1);
  await answerQuestions(app, 9, 9);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it('opens the next lesson after a pass', async () => {
  await finishQuiz({ correctCount: 8 });

  await pressButton('Next lesson');

  expect(readSignal()).toBe('E');
});

it('disables Next lesson while that lesson is locked', async () => {
  await finishQuiz({ correctCount: 7 });

  expect(screen.getByRole('button', { name: 'Next lesson' })).toBeDisabled();
});

it('ends the course after lesson 8, with no Next lesson', async () => {
  await finishQuiz({ completedCount: 7, lessonNumber: 8, correctCount: 10 });

  expect(screen.getByText('Course complete!')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Next lesson' })).toBeNull();
});

it('records a separate attempt after Retry', async () => {
  const app = await finishQuiz({ correctCount: 7 });

  await pressButton('Retry');
  await answerQuestions(app, 9);

  expect(app.storage.getRecord('quizAttempts')).toMatchObject([{ correct: 7 }, { correct: 9 }]);
});

it('lowers no best score and locks nothing after a failed replay', async () => {
  await finishQuiz({ completedCount: 1, correctCount: 2 });

  await pressButton('Lessons');

  expect(getLessonStatuses().slice(0, 2)).toEqual(['Completed', 'Available']);
  expect(screen.getByText('Best 90%')).toBeVisible();
});

it('announces no unlock after a passed replay', async () => {
  await finishQuiz({ completedCount: 1, correctCount: 10 });

  expect(screen.getByText('Lesson passed!')).toBeVisible();
  expect(screen.queryByText(/is now open/)).toBeNull();
});

it('has only Home beneath the lesson list that it opens', async () => {
  const app = await renderAfterLessons(1, '/lessons');
  await pressButton(/^Lesson 1/);
  await pressButton('Skip to quiz');
  await answerQuestions(app, 10);

  await pressButton('Lessons');
  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});
