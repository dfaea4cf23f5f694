import { screen } from '@testing-library/react-native';

import { createCompletedRows, createLessonRow } from '../fakes/fakeRecords';
import { createFakeStorage } from '../fakes/fakeStorage';
import { pressButton, toggleSwitch } from './support/actions';
import { answerQuestions } from './support/quiz';
import { renderApp, restartApp } from './support/renderApp';

const PROGRESS_KEY = 'two-flags/lesson-progress';

const createProgressStorage = () => createFakeStorage({ lessonProgress: createCompletedRows(2) });

describe('writes', () => {
  it('shows a toast on a failure, and the lesson continues', async () => {
    const app = await renderApp('/lessons/1');
    app.storage.areWritesFailing = true;

    await pressButton('Next');
    await pressButton('Next');

    expect(screen.getByText("Couldn't save progress")).toBeOnTheScreen();
    expect(screen.getByText('Card 3 of 4')).toBeVisible();
  });

  it('saves an unsaved completion with the next change', async () => {
    const app = await renderApp('/lessons/1/quiz');
    app.storage.areWritesFailing = true;
    await answerQuestions(app, 10);
    app.storage.areWritesFailing = false;

    await pressButton('Close');
    await pressButton('Settings');
    await toggleSwitch('Sound');
    await restartApp(app);

    expect(screen.getByText('1 of 8 completed')).toBeVisible();
  });

  it('leaves no progress after a reset during a pending write', async () => {
    const app = await renderApp('/lessons/1/quiz');
    app.storage.areWritesBlocked = true;
    await answerQuestions(app, 10);

    for (const name of ['Close', 'Settings', 'Reset progress', 'Reset']) await pressButton(name);
    app.storage.unblockWrites();
    await app.advanceTime(0);

    expect([...app.storage.values.keys()].sort()).toEqual([
      'two-flags/app-settings',
      'two-flags/practice-settings',
    ]);
  });
});

describe('corrupt data', () => {
  it.each(['{"version":1,', 'null', '{"version":1,"data":"text"}'])(
    'keeps the lessons when the game record holds %s',
    async (value) => {
      const storage = createProgressStorage();
      storage.values.set('two-flags/game-record', value);

      await renderApp('/', { storage });

      expect(screen.getByText('2 of 8 completed')).toBeVisible();
      expect(screen.getByText('Best score: 0')).toBeVisible();
    },
  );

  it('loses no completion to an out-of-range cardIndex', async () => {
    const storage = createFakeStorage({
      lessonProgress: [
        createLessonRow(1, { status: 'completed', cardIndex: 99 }),
        createLessonRow(2, { cardIndex: 99 }),
      ],
    });
    await renderApp('/', { storage });

    await pressButton('Continue Lesson 2');

    expect(screen.getByText('Card 1 of 3')).toBeVisible();
  });
});

it('loads the progress on Try again after a rejected read', async () => {
  const storage = createProgressStorage();
  storage.failingReadKeys.add(PROGRESS_KEY);
  await renderApp('/', { storage });
  storage.failingReadKeys.clear();

  await pressButton('Try again');

  expect(screen.getByText('2 of 8 completed')).toBeVisible();
});

describe.each([
  {
    failure: 'a rejected read',
    title: 'Couldn’t load your progress',
    breakStorage: (storage) => storage.failingReadKeys.add(PROGRESS_KEY),
  },
  {
    failure: 'a newer version',
    title: 'Your progress needs a newer app',
    breakStorage: (storage) => storage.values.set(PROGRESS_KEY, '{"version":2,"data":{}}'),
  },
])('$failure', ({ title, breakStorage }) => {
  function renderWithFailure() {
    const storage = createProgressStorage();
    breakStorage(storage);
    return renderApp('/', { storage });
  }

  it('is explained', async () => {
    await renderWithFailure();

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });

  it('is noted on Home after Continue without saving', async () => {
    await renderWithFailure();

    await pressButton('Continue without saving');

    expect(screen.getByText(/^Progress isn’t being saved/)).toBeVisible();
  });

  it('leaves every stored value unchanged', async () => {
    const { storage } = await renderWithFailure();
    const previousValues = new Map(storage.values);

    for (const name of ['Continue without saving', 'Start Lesson 1', 'Next'])
      await pressButton(name);

    expect(storage.values).toEqual(previousValues);
  });

  it('is cleared by a confirmed reset, after which saving resumes', async () => {
    const { storage } = await renderWithFailure();

    for (const name of ['Continue without saving', 'Settings', 'Reset progress', 'Reset', 'Back']) {
      await pressButton(name);
    }
    await pressButton('Start Lesson 1');

    expect(storage.getRecord('lessonProgress')).toMatchObject([{ status: 'inProgress' }]);
  });
});
