import { gradeAnswer, removeUnsupportedCharacters } from '@/domain/practice/gradeAnswer';

function getMarks(message, input) {
  return gradeAnswer(message, input).cells.map((cell) => cell.mark ?? 'unscored');
}

test.each([
  ['CAMP', 'camp', 4],
  ['CAMP', ' camp ', 4],
  ['CAMP', 'Camp\n', 4],
  ['GO NOW', 'go   now', 5],
  ['A10', 'a10', 3],
])('%s matches the input %j', (message, input, total) => {
  expect(gradeAnswer(message, input).score).toEqual({ correct: total, total });
});

test('HELO is not correct for HELLO', () => {
  expect(getMarks('HELLO', 'HELO')).toEqual(['correct', 'correct', 'correct', 'wrong', 'missing']);
});

test('characters beyond the message are extra', () => {
  expect(getMarks('CAT', 'CATS')).toEqual(['correct', 'correct', 'correct', 'extra']);
});

test('an extra character counts against the score', () => {
  expect(gradeAnswer('CAT', 'CAT S').score).toEqual({ correct: 3, total: 4 });
});

test('NUM and the closing J are unscored', () => {
  expect(getMarks('A1', 'A1')).toEqual(['correct', 'unscored', 'correct', 'unscored']);
});

test('a typed closing J is extra', () => {
  expect(getMarks('7', '7J')).toEqual(['unscored', 'correct', 'unscored', 'extra']);
});

test('a letter is wrong for the digit that shares its pose', () => {
  expect(getMarks('1', 'A')).toEqual(['unscored', 'wrong', 'unscored']);
});

test('a word gap is unscored', () => {
  expect(getMarks('A B', 'A B')).toEqual(['correct', 'unscored', 'correct']);
});

test('a character typed at the index of a word gap is extra', () => {
  expect(getMarks('A B', 'AXB')).toEqual(['correct', 'extra', 'unscored', 'correct']);
});

test('a space typed at the index of a character marks it missing', () => {
  expect(getMarks('CAT', 'C T')).toEqual(['correct', 'missing', 'correct']);
});

test.each([
  ['Camp 10', 'Camp 10'],
  ['camp. ', 'camp '],
  ['c-a-m-p', 'camp'],
  ['“camp”⛺', 'camp'],
  ['go\u00a0now', 'go now'],
  ['go\nnow', 'go now'],
])('the input filter turns %j into %j', (typedText, input) => {
  expect(removeUnsupportedCharacters(typedText)).toBe(input);
});
