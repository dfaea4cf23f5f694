import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

/** The quiz draws its questions while it renders, so a throwing random source crashes it. */
async function crashQuiz() {
  const random = () => {
    throw new Error('random source failed');
  };
  await renderApp('/', { random });
  for (const name of ['Start Lesson 1', 'Next', 'Next', 'Next', 'Start quiz']) {
    await pressButton(name);
  }
}

it('explains a render error', async () => {
  await crashQuiz();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
});

it('returns to Home with the saved progress when a screen fails on every render', async () => {
  await crashQuiz();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Continue Lesson 1' })).toBeVisible();
});
