import { createPracticeMessage } from '@/domain/practice/createPracticeMessage';
import { WORDS } from '@/domain/practice/wordList';
import { getSignal } from '@/domain/signals/signals';

import { createSeededRandom } from '../../../dev/seededRandom';

const LEARNED_SIGNALS = [...'ABCD'].map(getSignal);

/** Returns 300 consecutive messages for a learner who has learned A–D. */
function createMessages(changes) {
  const settings = { content: 'letters', length: 4, wordCount: 1, learnedOnly: false, ...changes };
  const random = createSeededRandom(1);
  const messages = [];
  while (messages.length < 300) {
    messages.push(createPracticeMessage(settings, LEARNED_SIGNALS, messages.at(-1), random));
  }
  return messages;
}

function getUsedCharacters(messages) {
  return [...new Set(messages.join(''))].sort().join('');
}

describe.each(['letters', 'alnum'])('content %s', (content) => {
  test.each([3, 8])('a message has the set length of %i', (length) => {
    const lengths = createMessages({ content, length }).map((message) => message.length);

    expect(new Set(lengths)).toEqual(new Set([length]));
  });
});

test.each([
  ['letters', false, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
  ['letters', true, 'ABCD'],
  ['alnum', false, '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
  ['alnum', true, '0123456789ABCD'],
  ['words', true, 'ABCD'],
])('content %s with learnedOnly %s uses %s', (content, learnedOnly, characters) => {
  expect(getUsedCharacters(createMessages({ content, learnedOnly }))).toBe(characters);
});

test('the shortest alnum message has a letter and a digit', () => {
  const messages = createMessages({ content: 'alnum', length: 3 });

  expect(messages.filter((message) => !/[A-Z]/.test(message) || !/\d/.test(message))).toEqual([]);
});

test.each([1, 2, 3])('a words message has %i different words from the list', (wordCount) => {
  for (const message of createMessages({ content: 'words', wordCount, learnedOnly: true })) {
    const words = message.split(' ');

    expect(words).toHaveLength(wordCount);
    expect(WORDS.filter((word) => words.includes(word))).toHaveLength(wordCount);
  }
});

test.each(['letters', 'words'])('consecutive %s messages differ with only A–D', (content) => {
  const messages = createMessages({ content, length: 3, learnedOnly: true });

  expect(messages.filter((message, index) => message === messages[index - 1])).toEqual([]);
});
