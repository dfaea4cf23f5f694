import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeStorage } from '../fakes/fakeStorage';
import { pressButton } from './support/actions';
import { answerQuestions, getCorrectOption } from './support/quiz';
import { renderApp } from './support/renderApp';

const WEAK_STATS = [
  { charId: 'L', seen: 5, correct: 0, consecutiveCorrectCount: 0, confusionCounts: { M: 5 } },
  { charId: 'M', seen: 5, correct: 0, consecutiveCorrectCount: 0, confusionCounts: { L: 5 } },
];

async function startReview() {
  const app = await renderApp('/progress', {
    storage: createFakeStorage({ charStats: WEAK_STATS }),
  });
  await pressButton('Review weak letters');
  return app;
}

test('Home links to the review when signals are weak', async () => {
  await renderApp('/', { storage: createFakeStorage({ charStats: WEAK_STATS }) });

  await pressButton('Review 2 weak letters');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

test('Home has no review link without a weak signal', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});

test('M and L are no longer weak in Progress after a correct review', async () => {
  const app = await startReview();
  await answerQuestions(app, 10);
  expect(screen.getByText('No weak letters left.')).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.getAllByRole('button', { name: /^[LM], (Learning|Mastered)$/ })).toHaveLength(2);
});

test('a perfect review changes no lesson', async () => {
  const app = await startReview();

  await answerQuestions(app, 10);

  expect(app.storage.getRecord('lessonProgress')).toBeUndefined();
  expect(app.storage.getRecord('quizAttempts')).toBeUndefined();
});

test('an answer is stored at once', async () => {
  const app = await renderApp('/review');

  await fireEvent.press(getCorrectOption());

  expect(app.storage.getRecord('charStats')).toMatchObject([{ seen: 1, correct: 1 }]);
});

test('Review again starts ten new questions', async () => {
  const app = await startReview();
  await answerQuestions(app, 0);

  await pressButton('Review again');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});
