import { screen } from '@testing-library/react-native';

import { createLessonRow } from '../fakes/fakeRecords';
import { createFakeStorage } from '../fakes/fakeStorage';
import { pressButton } from './support/actions';
import { getRightArmRotation, swipeCard } from './support/lessonCards';
import { renderAfterLessons } from './support/lessons';
import { renderApp } from './support/renderApp';
import { readSignal } from './support/signaller';

function renderFirstLesson(rowChanges) {
  const storage = createFakeStorage({ lessonProgress: [createLessonRow(1, rowChanges)] });
  return renderApp('/lessons/1', { storage });
}

it('shows the pose, the character, the arm positions and the hint', async () => {
  await renderFirstLesson();

  expect(readSignal()).toBe('A');
  expect(screen.getByText('A')).toBeVisible();
  expect(screen.getByText('Right arm low, left arm down')).toBeVisible();
  expect(screen.getByText(/^Anchor/)).toBeVisible();
});

it('disables Prev on the first card', async () => {
  await renderFirstLesson();

  expect(screen.getByRole('button', { name: 'Prev' })).toBeDisabled();
});

it('saves the card index on Prev', async () => {
  const app = await renderFirstLesson({ cardIndex: 2 });

  await pressButton('Prev');

  expect(readSignal()).toBe('B');
  expect(app.storage.getRecord('lessonProgress')).toMatchObject([{ cardIndex: 1 }]);
});

it.each([
  ['advances on a swipe to the left', 1, -100, 'C'],
  ['goes back on a swipe to the right', 1, 100, 'A'],
  ['ignores a short swipe', 1, -20, 'B'],
  ['ignores a swipe before the first card', 0, 100, 'A'],
  ['ignores a swipe past the last card', 3, -100, 'D'],
])('%s', async (_, cardIndex, translationX, expectedId) => {
  await renderFirstLesson({ cardIndex });

  await swipeCard(translationX);

  expect(readSignal()).toBe(expectedId);
});

it('ignores a canceled swipe', async () => {
  await renderFirstLesson();

  await swipeCard(-100, { isCanceled: true });

  expect(readSignal()).toBe('A');
});

it('moves the arms from rest on Replay', async () => {
  const app = await renderFirstLesson({ cardIndex: 1 });
  await app.advanceTime(1000);

  await pressButton('Replay');

  expect(getRightArmRotation()).toBe('0deg');
  await app.advanceTime(1000);
  expect(getRightArmRotation()).toBe('90deg');
});

it('replays a completed lesson from card 1', async () => {
  await renderFirstLesson({ status: 'completed', cardIndex: 3 });

  expect(screen.getByText('Card 1 of 4')).toBeVisible();
});

it('offers no way to the quiz before the last card of a new lesson', async () => {
  await renderFirstLesson({ cardIndex: 2 });

  expect(screen.queryByRole('button', { name: /quiz/ })).toBeNull();
});

it('skips to the quiz after an attempt', async () => {
  const app = await renderFirstLesson({ attempts: 1 });

  await pressButton('Skip to quiz');

  expect(app.getPathname()).toBe('/lessons/1/quiz');
});

it('explains NUM and the closing J in lesson 7', async () => {
  await renderAfterLessons(6, '/lessons/7');

  expect(readSignal()).toBe('NUM');
  expect(screen.getByText(/Numbers follow.*closing J/)).toBeVisible();
});
