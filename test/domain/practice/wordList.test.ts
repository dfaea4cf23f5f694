import { z } from 'zod/v3';

import { WORDS } from '@/domain/practice/wordList';

function countMatchingWords(pattern) {
  return WORDS.filter((word) => pattern.test(word)).length;
}

test('the list holds about 500 uppercase words of 3–8 letters', () => {
  const schema = z
    .array(z.string().regex(/^[A-Z]{3,8}$/))
    .min(450)
    .max(550);

  expect(schema.safeParse(WORDS).error).toBeUndefined();
});

test('no word appears twice', () => {
  expect(WORDS.filter((word, index) => WORDS.indexOf(word) !== index)).toEqual([]);
});

test('every letter is in at least 8 words', () => {
  const rareLetters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].filter(
    (letter) => countMatchingWords(new RegExp(letter)) < 8,
  );

  expect(rareLetters).toEqual([]);
});

test('at least 4 words use only A–D', () => {
  expect(countMatchingWords(/^[A-D]+$/)).toBeGreaterThanOrEqual(4);
});

test('at least 12 words use only A–G', () => {
  expect(countMatchingWords(/^[A-G]+$/)).toBeGreaterThanOrEqual(12);
});
