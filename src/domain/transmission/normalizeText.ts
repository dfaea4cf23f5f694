import { removeDuplicates } from '../collections';

export const MAX_MESSAGE_LENGTH = 500;

/** Uppercase Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Partial<Record<string, string>> = {
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Ð: 'D',
  Ħ: 'H',
  Þ: 'TH',
  ẞ: 'SS',
};

const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;

/**
 * Matches one character as a user perceives it: a flag emoji, or a code point with its accents,
 * variation selector, skin tone and joined emoji.
 */
const CHARACTER_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f]|\ufe0f|\u20e3|[\u{1f3fb}-\u{1f3ff}]|\u200d[\u2600-\u{1faff}])*/gu;

export type NormalizedText = {
  /** A–Z, 0–9 and single spaces between words. */
  readonly text: string;
  /** Each typed character that has no signal, once, in order of appearance. */
  readonly unsupportedCharacters: readonly string[];
};

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

export function countCharacters(text: string): number {
  return splitCharacters(text).length;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the text that is sent for `character`, or `undefined` when it has no signal. */
function foldCharacter(character: string): string | undefined {
  const baseText = character.toUpperCase().normalize('NFD').replace(COMBINING_MARKS_PATTERN, '');
  const foldedText = LETTER_REPLACEMENTS[baseText] ?? baseText;
  return /^[A-Z0-9\s]+$/.test(foldedText) ? foldedText : undefined;
}

/** Folds case and accents, and turns each run of white space into one word gap. */
export function normalizeText(typedText: string): NormalizedText {
  const characters = splitCharacters(typedText);
  const foldedCharacters = characters.map(foldCharacter);
  return {
    text: collapseSpaces(foldedCharacters.join('')),
    unsupportedCharacters: removeDuplicates(
      characters.filter((_, index) => foldedCharacters[index] === undefined),
    ),
  };
}
