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
/** The forms of ASCII characters that East Asian keyboards type. */
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/;
/** Apostrophes, the soft hyphen and zero-width characters, which occur inside a word. */
const INTRA_WORD_PATTERN = /['`\u00ad\u00b4\u02bc\u2018\u2019\u200b-\u200f\u2060]/;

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
  const form = FULL_WIDTH_PATTERN.test(character) ? 'NFKD' : 'NFD';
  const baseText = character.toUpperCase().normalize(form).replace(COMBINING_MARKS_PATTERN, '');
  const foldedText = LETTER_REPLACEMENTS[baseText] ?? baseText;
  return /^[A-Z0-9\s]+$/.test(foldedText) ? foldedText : undefined;
}

/** A character without a signal separates words, so that `3.5` is not sent as 35. */
function getSubstitute(unsupportedCharacter: string): string {
  return INTRA_WORD_PATTERN.test(unsupportedCharacter.charAt(0)) ? '' : ' ';
}

/** Folds case and accents, and turns each run of white space into one word gap. */
export function normalizeText(typedText: string): NormalizedText {
  const characters = splitCharacters(typedText);
  const sentText = characters
    .map((character) => foldCharacter(character) ?? getSubstitute(character))
    .join('');
  return {
    text: collapseSpaces(sentText),
    unsupportedCharacters: removeDuplicates(characters).filter(
      (character) => foldCharacter(character) === undefined,
    ),
  };
}
