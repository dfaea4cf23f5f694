import { z } from 'zod/v3';

import { getLesson, LESSONS, parseLessonParameter } from '@/domain/lessons/lessons';
import { isSignalId } from '@/domain/signals/signals';

const lessonSchema = z
  .object({
    number: z.number().int().min(1).max(8),
    title: z.string().min(1),
    chars: z.array(z.string().refine(isSignalId)).nonempty(),
  })
  .strict();

it('bundles eight valid lessons in order', () => {
  const lessons = z.array(lessonSchema).parse(LESSONS);

  expect(lessons.map((lesson) => lesson.number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

it.each([
  [1, 'A B C D'],
  [2, 'E F G'],
  [3, 'H I K L M N'],
  [4, 'O P Q R S'],
  [5, 'T U Y'],
  [6, 'J V W X Z'],
  [7, 'NUM 1 2 3 4 5 6 7 8 9 0'],
])('teaches in lesson %i the signals %s', (lessonNumber, expectedIds) => {
  expect(getLesson(lessonNumber).chars.join(' ')).toBe(expectedIds);
});

it('covers each of the 38 signals once in lesson 8', () => {
  expect(getLesson(8).chars).toHaveLength(38);
  expect(new Set(getLesson(8).chars).size).toBe(38);
});

it('opens lesson 8 with CANCEL', () => {
  expect(getLesson(8).chars[0]).toBe('CANCEL');
});

it('rejects a lesson number that is out of range', () => {
  expect(() => getLesson(9)).toThrow(RangeError);
});

it('parses a route parameter that names a lesson', () => {
  expect(parseLessonParameter('3').number).toBe(3);
});

it.each([['0'], ['9'], ['01'], ['1.0'], ['one'], [''], [undefined], [['1']]])(
  'finds no lesson for the route parameter %j',
  (parameter) => {
    expect(parseLessonParameter(parameter)).toBeUndefined();
  },
);
