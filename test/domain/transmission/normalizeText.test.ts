import * as fc from 'fast-check';

import { countCharacters, normalizeText } from '@/domain/transmission/normalizeText';

test.each([
  ['lowercase', 'camp', 'CAMP'],
  ['a precomposed accent', 'Café', 'CAFE'],
  ['a combining accent', 'Cafe\u0301', 'CAFE'],
  ['stacked accents', 'Việt', 'VIET'],
  ['a sharp s', 'Straße', 'STRASSE'],
  ['Nordic letters', 'Ærø Åland', 'AERO ALAND'],
  ['Polish letters', 'Łódź', 'LODZ'],
  ['the Turkish dotted and dotless i', 'İzmir ılık', 'IZMIR ILIK'],
  ['a ligature copied from a PDF', '\ufb02ag', 'FLAG'],
  ['full-width characters from an East Asian keyboard', 'ＳＯＳ　１２', 'SOS 12'],
  ['a line break', 'GO\nNOW', 'GO NOW'],
  ['a Windows blank line', 'GO\r\n\r\nNOW', 'GO NOW'],
  ['a tab', 'GO\tNOW', 'GO NOW'],
  ['a no-break space', 'GO\u00a0NOW', 'GO NOW'],
  ['surrounding and repeated spaces', '  GO   NOW ', 'GO NOW'],
  ['a byte order mark', '\ufeffGO', 'GO'],
])('text with %s is sent whole', (_description, typedText, text) => {
  expect(normalizeText(typedText)).toEqual({ text, unsupportedCharacters: [] });
});

test.each([
  ['punctuation, once each', 'Hi, you! Go!', [',', '!']],
  ['a curly apostrophe', 'don’t', ['’']],
  ['another script', 'да', ['д', 'а']],
  ['an emoji with a skin tone', 'OK 👍🏽', ['👍🏽']],
  ['a joined emoji', '👨‍👩‍👧', ['👨‍👩‍👧']],
  ['a flag emoji', 'GO 🇬🇧', ['🇬🇧']],
  ['a zero-width space', 'A\u200bB', ['\u200b']],
])('characters without a signal are reported: %s', (_description, typedText, characters) => {
  expect(normalizeText(typedText).unsupportedCharacters).toEqual(characters);
});

test('a skipped character between spaces leaves one word gap', () => {
  expect(normalizeText('GO - NOW').text).toBe('GO NOW');
});

test('any input becomes words of A–Z and 0–9 with single spaces', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), (prefix, text) => {
      expect(normalizeText(prefix + text).text).toMatch(/^([A-Z0-9]+( [A-Z0-9]+)*)?$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['', 0],
  ['GO NOW', 6],
  ['Cafe\u0301', 4],
  ['👨‍👩‍👧🇬🇧', 2],
])('the length of "%s" is %i perceived characters', (text, length) => {
  expect(countCharacters(text)).toBe(length);
});

test.each([
  ['3.5', '3 5'],
  ['north/east', 'NORTH EAST'],
])('the punctuation in %s becomes a word gap', (typedText, text) => {
  expect(normalizeText(typedText).text).toBe(text);
});

test.each(["don't", 'don’t', 'do\u00adnt'])('%s stays one word', (typedText) => {
  expect(normalizeText(typedText).text).toBe('DONT');
});
