import * as fc from 'fast-check';

import { createPracticeMessage } from '@/domain/practice/createPracticeMessage';
import { LETTERS } from '@/domain/signals/signals';
import { encodeMessage } from '@/domain/transmission/encodeMessage';
import { buildTimeline } from '@/domain/transmission/timeline';

import { createSeededRandom } from '../../../dev/seededRandom';

/** Each entry is a character followed by its `rightPos` and `leftPos`. */
const LETTER_TABLE =
  'A10 B20 C30 D40 E05 F06 G07 H21 I31 J46 K14 L15 M16 N17 O23 P24 Q25 R26 S27 T34 U35 V47 W56 X57 Y36 Z76';
const DIGIT_TABLE = '110 220 330 440 505 606 707 821 931 014';
const REST_POSITIONS = '00';
const NUM_POSITIONS = '45';
const J_POSITIONS = '46';
const REST_MS_BY_SPEED = { slow: 600, medium: 400, fast: 250, real: 150 };

const speedArbitrary = fc.constantFrom('slow', 'medium', 'fast', 'real');

function findCharacter(table, positions) {
  return table.split(' ').find((entry) => entry.slice(1) === positions)[0];
}

/** Sends `text` and decodes it as a reader does, from the poses and their times alone. */
function sendAndDecode(text, speed) {
  let decodedText = '';
  let isNumberMode = false;
  let restStartMs = null;

  for (const { pose, offsetMs } of buildTimeline(encodeMessage(text), speed).steps) {
    const positions = `${pose.rightPos}${pose.leftPos}`;
    if (positions === REST_POSITIONS) {
      restStartMs ??= offsetMs;
      continue;
    }
    const restMs = offsetMs - (restStartMs ?? offsetMs);
    if (restMs > 2 * REST_MS_BY_SPEED[speed]) decodedText += ' ';
    restStartMs = null;

    if (positions === NUM_POSITIONS) isNumberMode = true;
    else if (isNumberMode && positions === J_POSITIONS) isNumberMode = false;
    else decodedText += findCharacter(isNumberMode ? DIGIT_TABLE : LETTER_TABLE, positions);
  }
  return decodedText;
}

test('every text of letters, digits and spaces decodes back to itself', () => {
  const textArbitrary = fc.stringMatching(/^[A-Z0-9]{1,8}( [A-Z0-9]{1,8}){0,4}$/);

  fc.assert(
    fc.property(textArbitrary, speedArbitrary, (text, speed) => {
      expect(sendAndDecode(text, speed)).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('every practice message decodes back to itself', () => {
  const settingsArbitrary = fc.record({
    content: fc.constantFrom('letters', 'alnum', 'words'),
    speed: speedArbitrary,
    length: fc.integer({ min: 3, max: 8 }),
    wordCount: fc.integer({ min: 1, max: 3 }),
  });

  fc.assert(
    fc.property(settingsArbitrary, fc.integer(), (settings, seed) => {
      const message = createPracticeMessage(settings, LETTERS, undefined, createSeededRandom(seed));

      expect(sendAndDecode(message, settings.speed)).toBe(message);
    }),
    { seed: 1, numRuns: 500 },
  );
});
