import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../fakes/fakeStorage';
import { pressButton } from './support/actions';
import { getLabelsByRole } from './support/labels';
import { renderApp } from './support/renderApp';

const CHAR_STATS = [
  { charId: 'A', seen: 3, correct: 3, consecutiveCorrectCount: 3, confusionCounts: {} },
  { charId: 'B', seen: 3, correct: 2, consecutiveCorrectCount: 2, confusionCounts: { C: 1 } },
  { charId: 'L', seen: 2, correct: 1, consecutiveCorrectCount: 1, confusionCounts: { M: 1 } },
  { charId: 'M', seen: 2, correct: 0, consecutiveCorrectCount: 0, confusionCounts: { L: 2 } },
];

function createAttempt(lessonNumber, correct, dayOfMonth) {
  const at = new Date(2027, 1, dayOfMonth, 9, 5).toISOString();
  return { id: at, lessonNumber, correct, total: 10, at };
}

function openProgress(records) {
  return renderApp('/progress', { storage: createFakeStorage(records) });
}

test('the empty state leads to the lessons', async () => {
  const app = await openProgress({});

  await pressButton('Go to lessons');

  expect(app.getPathname()).toBe('/lessons');
});

test('all 38 signals are listed with their mastery level', async () => {
  await openProgress({ charStats: CHAR_STATS });

  const labels = getLabelsByRole('button', /, (New|Weak|Learning|Mastered)$/);
  expect(labels).toHaveLength(38);
  expect(labels).toEqual(
    expect.arrayContaining(['A, Mastered', 'B, Learning', 'M, Weak', '0, New', 'CANCEL, New']),
  );
});

test('the metrics are the mastered count and the accuracy', async () => {
  await openProgress({ charStats: CHAR_STATS });

  expect(screen.getByLabelText('Signals mastered: 1 of 38')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 60%')).toBeOnTheScreen();
});

test('confused pairs are listed once each, most frequent first', async () => {
  await openProgress({ charStats: CHAR_STATS });

  expect(getLabelsByRole('group', /times?, /)).toEqual(['M, 3 times, L', 'B, 1 time, C']);
});

test('recent quizzes are listed newest first with their dates', async () => {
  await openProgress({ quizAttempts: [createAttempt(1, 8, 3), createAttempt(2, 7, 14)] });

  expect(getLabelsByRole('group', /^Lesson \d, /)).toEqual([
    'Lesson 2, 70%, Not passed, 14 Feb 2027, 09:05',
    'Lesson 1, 80%, Passed, 3 Feb 2027, 09:05',
  ]);
});

test('a tap on a signal opens it in the chart', async () => {
  await openProgress({ charStats: CHAR_STATS });

  await pressButton('M, Weak');

  expect(screen.getByRole('heading', { name: 'Letter M' })).toBeOnTheScreen();
});

test.each([
  ['a weak signal', CHAR_STATS, 'Review weak letters'],
  ['no weak signal', CHAR_STATS.slice(0, 3), 'Review'],
])('with %s, the review opens from its button', async (_description, charStats, name) => {
  const app = await openProgress({ charStats });

  await pressButton(name);

  expect(app.getPathname()).toBe('/review');
});

test('stats without the mastery fields keep their counts', async () => {
  await openProgress({ charStats: [{ charId: 'A', seen: 4, correct: 3 }] });

  expect(screen.getByLabelText('Accuracy: 75%')).toBeOnTheScreen();
});

test('Reset progress returns Progress to its empty state', async () => {
  const records = { charStats: CHAR_STATS, quizAttempts: [createAttempt(1, 8, 3)] };
  await renderApp('/settings', { storage: createFakeStorage(records) });

  await pressButton(/^Reset progress/);
  await pressButton('Reset');
  await pressButton('Back');
  await pressButton('Progress');

  expect(screen.getByText('No quiz answers yet')).toBeOnTheScreen();
});
