import * as fc from 'fast-check';

import { getLesson } from '@/domain/lessons/lessons';
import { createQuiz } from '@/domain/quiz/createQuiz';
import { getSignal, getSimilarSignals, SIGNALS } from '@/domain/signals/signals';

import { createSeededRandom } from '../../dev/seededRandom';
import { createCharStat } from '../fakes/fakeRecords';

const NEW_IDS = [
  [...'ABCD'],
  [...'EFG'],
  [...'HIKLMN'],
  [...'OPQRS'],
  [...'TUY'],
  [...'JVWXZ'],
  ['NUM', ...'1234567890'],
  ['CANCEL'],
];

const statsArbitrary = fc
  .dictionary(fc.constantFrom(...SIGNALS.map((signal) => signal.id)), fc.nat(1000))
  .map((seenCounts) =>
    Object.entries(seenCounts).map(([id, seen]) => createCharStat(id, { seen })),
  );

const getTaughtIds = (lessonNumber) => NEW_IDS.slice(0, lessonNumber).flat();
const getIds = (signals) => signals.map((signal) => signal.id);
const getAskedIds = (quiz) => quiz.map((question) => question.signal.id);
const getPoseKey = ({ rightPos, leftPos }) => [rightPos, leftPos].sort().join();

function checkQuizzes(lessonNumber, checkQuiz) {
  const property = fc.property(statsArbitrary, fc.integer(), (stats, seed) => {
    checkQuiz(createQuiz(getLesson(lessonNumber), stats, createSeededRandom(seed)));
  });
  fc.assert(property, { seed: lessonNumber });
}

function checkQuestions(lessonNumber, checkQuestion) {
  checkQuizzes(lessonNumber, (quiz) => quiz.forEach(checkQuestion));
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('the quiz of lesson %i', (lessonNumber) => {
  const taughtIds = getTaughtIds(lessonNumber);

  it('has ten questions', () => {
    checkQuizzes(lessonNumber, (quiz) => expect(quiz).toHaveLength(10));
  });

  it('never asks one pose twice in a row', () => {
    checkQuizzes(lessonNumber, (quiz) => {
      const poseKeys = quiz.map((question) => getPoseKey(question.signal));
      expect(poseKeys.filter((key, index) => key === poseKeys[index - 1])).toEqual([]);
    });
  });

  it('offers four unique options', () => {
    checkQuestions(lessonNumber, ({ options }) => {
      expect([options.length, new Set(getIds(options)).size]).toEqual([4, 4]);
    });
  });

  it('offers only taught signals', () => {
    checkQuestions(lessonNumber, ({ options }) => {
      expect(getIds(options).filter((id) => !taughtIds.includes(id))).toEqual([]);
    });
  });

  it('offers exactly one option that matches the pose', () => {
    checkQuestions(lessonNumber, ({ signal, options }) => {
      expect(options.filter((option) => getPoseKey(option) === getPoseKey(signal))).toEqual([
        signal,
      ]);
    });
  });

  it('offers only digits for a digit, and no digit otherwise', () => {
    checkQuestions(lessonNumber, ({ signal, options }) => {
      const digits = options.filter((option) => option.kind === 'number');
      expect(digits).toHaveLength(signal.kind === 'number' ? 4 : 0);
    });
  });

  it('offers a similar signal whenever one is taught', () => {
    checkQuestions(lessonNumber, ({ signal, options }) => {
      const similarIds = getIds(getSimilarSignals(signal)).filter((id) => taughtIds.includes(id));
      const hasSimilarOption = getIds(options).some((id) => similarIds.includes(id));
      expect(hasSimilarOption).toBe(similarIds.length > 0);
    });
  });
});

describe('the question mix', () => {
  it('has only A to D in lesson 1', () => {
    checkQuizzes(1, (quiz) => expect(getAskedIds(quiz).join('')).toMatch(/^[A-D]{10}$/));
  });

  it.each([2, 3, 4, 5, 6, 7])('has 7 own and 3 earlier signals in lesson %i', (lessonNumber) => {
    checkQuizzes(lessonNumber, (quiz) => {
      const countAsked = (ids) => getAskedIds(quiz).filter((id) => ids.includes(id)).length;
      expect(countAsked(NEW_IDS[lessonNumber - 1])).toBe(7);
      expect(countAsked(getTaughtIds(lessonNumber - 1))).toBe(3);
    });
  });

  it.each([1, 2, 3, 4, 5, 6])('has each own signal in lesson %i', (lessonNumber) => {
    checkQuizzes(lessonNumber, (quiz) => {
      expect(getAskedIds(quiz)).toEqual(expect.arrayContaining(NEW_IDS[lessonNumber - 1]));
    });
  });

  it('has NUM in lesson 7', () => {
    checkQuizzes(7, (quiz) => expect(getAskedIds(quiz)).toContain('NUM'));
  });

  it('has CANCEL once in lesson 8', () => {
    checkQuizzes(8, (quiz) => {
      expect(quiz.filter(({ signal }) => signal === getSignal('CANCEL'))).toHaveLength(1);
    });
  });
});
