import { act, screen } from '@testing-library/react-native';

import { pickWeightedItem } from '@/domain/random';

import { createSeededRandom } from '../../dev/seededRandom';
import { createFakeStorage } from '../fakes/fakeStorage';
import { renderApp } from './support/renderApp';
import { createLinkAction, getUserActions } from './support/walkActions';

const SEED = 1;
const ACTION_COUNT = 2000;
const TIMEOUT_MS = 600_000;
// prettier-ignore
const ROUTES = [
  '/', '/lessons', '/lessons/:number', '/lessons/:number/quiz', '/practice',
  '/practice/run', '/timed-game', '/two-player', '/chart', '/chart/:id', '/send', '/message',
  '/progress', '/review', '/settings', '/nowhere',
];

function getRoute(pathname) {
  return pathname
    .replace(/^\/lessons\/\d/, '/lessons/:number')
    .replace(/^\/chart\/.+/, '/chart/:id');
}

function getSavedProgress(storage) {
  const rows = storage.getRecord('lessonProgress') ?? [];
  return {
    completedCount: rows.filter((row) => row.status === 'completed').length,
    bestScore: storage.getRecord('gameRecord')?.bestScore ?? 0,
  };
}

function expectIdleApp(app) {
  expect(app.clock.getDeadlines()).toEqual([]);
  expect(app.isScreenAwake()).toBe(false);
}

/** The new storage holds only what was written, because pending writes end with the process. */
async function forceRestart(app, seed) {
  const storage = createFakeStorage();
  app.storage.values.forEach((value, key) => storage.values.set(key, value));
  await app.quitApp();
  expectIdleApp(app);

  const restartedApp = await renderApp('/', { storage, seed });
  const { completedCount, bestScore } = getSavedProgress(storage);
  const progressText =
    completedCount === 8 ? 'Course complete' : `${completedCount} of 8 completed`;
  expect(screen.getByText(progressText)).toBeVisible();
  expect(screen.getByText(`Best score: ${bestScore}`)).toBeVisible();
  return restartedApp;
}

function getStorageActions({ storage }) {
  const isHealthy = !storage.areWritesFailing && !storage.areWritesBlocked;

  function restoreWrites() {
    storage.areWritesFailing = false;
    storage.unblockWrites();
  }

  return [
    { weight: 0.5, runAction: () => (storage.areWritesFailing = true) },
    { weight: 0.5, runAction: () => (storage.areWritesBlocked = true) },
    { weight: isHealthy ? 0 : 2, runAction: () => act(async () => restoreWrites()) },
  ];
}

it(
  'survives a random walk with failing and slow writes, backgrounding and restarts',
  async () => {
    const logError = jest.spyOn(console, 'error');
    const random = createSeededRandom(SEED);
    const linkAction = createLinkAction();
    const visitedRoutes = new Set();
    let app = await renderApp();
    let savedProgress = getSavedProgress(app.storage);
    let restartCount = 0;

    async function restartApp() {
      restartCount += 1;
      app = await forceRestart(app, SEED + restartCount);
    }

    for (let index = 0; index < ACTION_COUNT; index += 1) {
      const actions = [
        ...getUserActions(app, random),
        ...getStorageActions(app),
        linkAction,
        { weight: 0.4, runAction: restartApp },
      ];
      await pickWeightedItem(actions, (action) => action.weight, random).runAction();

      const progress = getSavedProgress(app.storage);
      expect(progress.completedCount).toBeGreaterThanOrEqual(savedProgress.completedCount);
      expect(progress.bestScore).toBeGreaterThanOrEqual(savedProgress.bestScore);
      expect(logError).not.toHaveBeenCalled();
      if (app.getPathname() === '/') expectIdleApp(app);
      savedProgress = progress;
      visitedRoutes.add(getRoute(app.getPathname()));
    }
    await restartApp();

    // The checks above prove little unless the walk reached every screen and earned progress.
    expect(ROUTES.filter((route) => !visitedRoutes.has(route))).toEqual([]);
    expect(savedProgress.completedCount).toBeGreaterThanOrEqual(2);
    expect(savedProgress.bestScore).toBeGreaterThanOrEqual(3);
    expect(restartCount).toBeGreaterThanOrEqual(10);
  },
  TIMEOUT_MS,
);
