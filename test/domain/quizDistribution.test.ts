import { createRange } from '@/domain/collections';
import { getLesson } from '@/domain/lessons/lessons';
import { createQuiz } from '@/domain/quiz/createQuiz';
import { drawSignal } from '@/domain/quiz/drawSignals';
import { getReviewWeight } from '@/domain/records/charStats';
import { getSignal } from '@/domain/signals/signals';

import { createSeededRandom } from '../../dev/seededRandom';
import { createCharStat } from '../fakes/fakeRecords';

function createQuizzes(lessonNumber, stats = []) {
  const random = createSeededRandom(1);
  return createRange(1000).map(() => createQuiz(getLesson(lessonNumber), stats, random));
}

const countQuestions = (quizzes, id) =>
  quizzes.flat().filter(({ signal }) => signal.id === id).length;

it('selects a review signal with the weight 1 + (seen − correct)', () => {
  const stats = [
    createCharStat('A', { seen: 5, correct: 2 }),
    createCharStat('B', { seen: 9, correct: 9 }),
    createCharStat('C', { seen: 1, correct: 0 }),
  ];
  const pool = {
    signals: [...'ABCD'].map(getSignal),
    getWeight: (signal) => getReviewWeight(stats, signal),
  };

  const drawnIds = createRange(8).map((index) => drawSignal(pool, [], () => index / 8).id);

  expect(drawnIds.join('')).toBe('AAAABCCD');
});

it.each([2, 8])('favors an often missed earlier signal in lesson %i', (lessonNumber) => {
  const quizzes = createQuizzes(lessonNumber, [createCharStat('A', { seen: 100 })]);

  expect(countQuestions(quizzes, 'A')).toBeGreaterThan(4 * countQuestions(quizzes, 'B'));
});

it('does not weight the lesson’s own signals', () => {
  const quizzes = createQuizzes(1, [createCharStat('A', { seen: 100 })]);

  expect(countQuestions(quizzes, 'A') / 10_000).toBeCloseTo(0.25, 1);
});

it.each([0, 4, 9])('asks an earlier signal at index %i in 30%% of the quizzes', (index) => {
  const quizzes = createQuizzes(2).filter((quiz) => 'ABCD'.includes(quiz[index].signal.id));

  expect(quizzes.length / 1000).toBeCloseTo(0.3, 1);
});

it.each([0, 1, 2, 3])('has the correct option at index %i in 25%% of the questions', (index) => {
  const questions = createQuizzes(6)
    .flat()
    .filter(({ signal, options }) => options[index] === signal);

  expect(Math.abs(questions.length - 2500)).toBeLessThan(150);
});
