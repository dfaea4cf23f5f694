import { drawSignals, repeatPool, type SignalPool } from '../quiz/drawSignals';
import { sampleItems, shuffleItems, type RandomSource } from '../random';
import type { PracticeSettings } from '../records/records';
import { DIGITS, LETTERS, type Signal } from '../signals/signals';
import { WORDS } from './wordList';

function getPracticeLetters(
  settings: PracticeSettings,
  learnedSignals: readonly Signal[],
): Signal[] {
  return LETTERS.filter((letter) => !settings.learnedOnly || learnedSignals.includes(letter));
}

function getWordsWithLetters(letters: readonly Signal[]): string[] {
  const letterIds = new Set<string>(letters.map((letter) => letter.id));
  return WORDS.filter((word) => [...word].every((letter) => letterIds.has(letter)));
}

function drawCharacters(pools: readonly SignalPool[], random: RandomSource): string {
  return drawSignals(pools, random)
    .map((signal) => signal.id)
    .join('');
}

function drawMessage(
  { content, length, wordCount }: PracticeSettings,
  letters: readonly Signal[],
  random: RandomSource,
): string {
  switch (content) {
    case 'words':
      return sampleItems(getWordsWithLetters(letters), wordCount, random).join(' ');
    case 'letters':
      return drawCharacters(repeatPool({ signals: letters }, length), random);
    case 'alnum': {
      const mixedPools = repeatPool({ signals: [...letters, ...DIGITS] }, length - 2);
      const pools = [{ signals: letters }, { signals: DIGITS }, ...mixedPools];
      return drawCharacters(shuffleItems(pools, random), random);
    }
  }
}

/** Creates a message that differs from `previousMessage`. */
export function createPracticeMessage(
  settings: PracticeSettings,
  learnedSignals: readonly Signal[],
  previousMessage: string | undefined,
  random: RandomSource,
): string {
  const letters = getPracticeLetters(settings, learnedSignals);
  let message = drawMessage(settings, letters, random);
  while (message === previousMessage) message = drawMessage(settings, letters, random);
  return message;
}
