import { screen } from '@testing-library/react-native';

import { createCharStat } from '../fakes/fakeRecords';
import { createFakeStorage } from '../fakes/fakeStorage';
import { pressButton } from './support/actions';
import { renderAfterLessons } from './support/lessons';
import { renderApp } from './support/renderApp';

it.each([
  [/^Lessons/, '/lessons'],
  [/^Practice/, '/practice'],
  [/^Beat the Clock/, '/timed-game'],
  [/^Two Players/, '/two-player'],
  ['Chart', '/chart'],
  ['Send', '/send'],
  ['Message', '/message'],
  ['Progress', '/progress'],
  ['Settings', '/settings'],
])('opens with the button %s the route %s', async (name, expectedPathname) => {
  const app = await renderApp();

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

it('shows the stored best score', async () => {
  await renderApp('/', { storage: createFakeStorage({ gameRecord: { bestScore: 14 } }) });

  expect(screen.getByRole('button', { name: 'Beat the Clock, Best score: 14' })).toBeVisible();
});

it('offers the next lesson when none is in progress', async () => {
  const app = await renderAfterLessons(2);

  await pressButton('Start Lesson 3');

  expect(app.getPathname()).toBe('/lessons/3');
});

it('still offers the unfinished lesson after a replay', async () => {
  await renderAfterLessons(1);

  for (const name of ['Start Lesson 2', 'Back', /^Lessons/, /^Lesson 1/, 'Next', 'Back', 'Back']) {
    await pressButton(name);
  }

  expect(screen.getByRole('button', { name: 'Continue Lesson 2' })).toBeVisible();
});

it('shows the course as complete after lesson 8', async () => {
  await renderAfterLessons(8);

  expect(screen.getByText('Course complete')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Start|Continue) Lesson/ })).toBeNull();
});

it('offers a review when a letter is weak', async () => {
  const storage = createFakeStorage({ charStats: [createCharStat('A', { seen: 1 })] });
  const app = await renderApp('/', { storage });

  await pressButton('Review 1 weak letter');

  expect(app.getPathname()).toBe('/review');
});
