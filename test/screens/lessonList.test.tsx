import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { getLessonStatuses, renderAfterLessons } from './support/lessons';
import { renderApp } from './support/renderApp';

it.each([
  'Lesson 1: First flags, A B C D, Completed, Best 90%',
  'Lesson 2: The other side, E F G, Available',
  'Lesson 7: Numbers, NUM 1–0, Locked',
  'Lesson 8: Full review, All signals, Locked',
])('lists "%s"', async (name) => {
  await renderAfterLessons(1, '/lessons');

  expect(screen.getByRole('button', { name })).toBeVisible();
});

it('shows an opened lesson as in progress', async () => {
  await renderApp('/lessons');

  await pressButton(/^Lesson 1/);
  await pressButton('Back');

  expect(getLessonStatuses()[0]).toBe('In progress');
});

it('hides the toast of a locked lesson after a few seconds', async () => {
  const app = await renderApp('/lessons');
  await pressButton(/^Lesson 2/);

  await app.advanceTime(4000);

  expect(screen.queryByText('Finish lesson 1 first.')).toBeNull();
});
