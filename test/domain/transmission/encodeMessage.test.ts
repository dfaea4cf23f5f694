import { encodeMessage, getTokenPose } from '@/domain/transmission/encodeMessage';

function getSentIds(text) {
  return encodeMessage(text).map((token) => token.signal?.id ?? 'gap');
}

function getSentPositions(text) {
  return encodeMessage(text)
    .map(getTokenPose)
    .map(({ rightPos, leftPos }) => `${rightPos},${leftPos}`);
}

test('10 is sent as NUM, A, K, J', () => {
  expect(getSentPositions('10')).toEqual(['4,5', '1,0', '1,4', '4,6']);
});

test('1J is sent as NUM, A, J, J, which differs from 10', () => {
  expect(getSentPositions('1J')).toEqual(['4,5', '1,0', '4,6', '4,6']);
});

test('7 alone is sent as NUM, G, J', () => {
  expect(getSentPositions('7')).toEqual(['4,5', '0,7', '4,6']);
});

test.each([
  ['A10J', ['A', 'NUM', '1', '0', 'J', 'J']],
  ['1A2', ['NUM', '1', 'J', 'A', 'NUM', '2', 'J']],
  ['1 2', ['NUM', '1', 'J', 'gap', 'NUM', '2', 'J']],
])('NUM opens and J closes each run of digits in %s', (text, expectedIds) => {
  expect(getSentIds(text)).toEqual(expectedIds);
});

test('the word NUM is sent as three letters', () => {
  expect(getSentIds('NUM')).toEqual(['N', 'U', 'M']);
});

test('a space is sent as the rest pose', () => {
  expect(getSentPositions('A B')).toEqual(['1,0', '0,0', '2,0']);
});

test('an empty text has no tokens', () => {
  expect(encodeMessage('')).toEqual([]);
});
