import { MAX_MESSAGE_LENGTH } from '@/domain/transmission/normalizeText';

/** Control characters, zero-width characters and lone accents have no glyph of their own. */
const INVISIBLE_PATTERN =
  /^[^ -~\u00a1-\u{10ffff}]|^[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/u;
const MAX_NAMED_CHARACTER_COUNT = 30;

function nameCharacter(character: string): string {
  return INVISIBLE_PATTERN.test(character) ? 'an invisible character' : `“${character}”`;
}

export const messageStrings = {
  title: 'Message',
  inputLabel: 'Message to send',
  inputPlaceholder: 'Type a message, like MEET AT 10',
  hideLetters: 'Hide letters',
  hideLettersDescription: 'Makes it a reading test for a group',
  hiddenText: 'Your message is hidden',
  hiddenEmptyText: 'Turn off Hide letters to type a message',
  emptyStrip: 'Each signal will appear here',
  hiddenLabel: '?',
  play: 'Play',
  pause: 'Pause',
  stepBack: 'Step back',
  stepForward: 'Step forward',
  exitDialog: {
    title: 'Discard your message?',
    description: 'Messages aren’t saved, so you’d have to type it again.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
  },

  formatCounter: (length: number): string => `${length} / ${MAX_MESSAGE_LENGTH}`,
  formatPosition: (index: number, count: number): string => `${index + 1} of ${count}`,
  formatItemLabel: (index: number, name: string, isCurrent: boolean): string =>
    `Signal ${index + 1}: ${name}${isCurrent ? ', current' : ''}`,
  formatTooLong: (length: number): string =>
    `That would make ${length} characters and the limit is ${MAX_MESSAGE_LENGTH}, so it wasn’t added.`,

  formatUnsupported(characters: readonly string[]): string {
    const names = characters.slice(0, MAX_NAMED_CHARACTER_COUNT).map(nameCharacter).join(' ');
    const remainingCount = characters.length - MAX_NAMED_CHARACTER_COUNT;
    return `Skipped, as there’s no signal for ${names}${remainingCount > 0 ? ` and ${remainingCount} more` : ''}`;
  },
};
