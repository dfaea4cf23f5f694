import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from './support/actions';
import { answerQuestions } from './support/quiz';
import { renderApp } from './support/renderApp';

it.each([
  ['a small phone', { width: 320, height: 568 }],
  ['a tablet in landscape', { width: 1180, height: 820 }],
])('completes lesson 1 with the largest text on %s', async (_, windowSize) => {
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 2 } });
  const app = await renderApp();

  for (const name of [/^Lessons/, /^Lesson 1/, 'Next', 'Next', 'Next', 'Start quiz']) {
    await pressButton(name);
  }
  await answerQuestions(app, 9);
  await pressButton('Lessons');

  expect(screen.getByText('Best 90%')).toBeVisible();
});
