import { getPositionAtOffset } from '@/domain/send/armSelection';
import { judgePose } from '@/domain/send/judgePose';
import { getSignal } from '@/domain/signals/signals';

/** Each entry is a signal's id and its two positions in the reader's view. */
const SIGNAL_TABLE = `
  A:10 B:20 C:30 D:40 E:05 F:06 G:07 H:21 I:31 J:46 K:14 L:15 M:16 N:17 O:23 P:24 Q:25 R:26 S:27
  T:34 U:35 V:47 W:56 X:57 Y:36 Z:76 1:10 2:20 3:30 4:40 5:05 6:06 7:07 8:21 9:31 0:14 NUM:45
  CANCEL:37`
  .trim()
  .split(/\s+/)
  .map((entry) => entry.split(':'));

/** The direction on the screen of positions 0–7 in the reader's view: x is right, y is down. */
const DIRECTIONS = [
  { x: 0, y: 1 },
  { x: -1, y: 1 },
  { x: -1, y: 0 },
  { x: -1, y: -1 },
  { x: 0, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
];

/** Points the arms in all 64 pairs of screen directions, and returns the accepted index pairs. */
function getAcceptedDirectionIndexes(id, viewpoint) {
  return DIRECTIONS.flatMap((rightDirection, rightIndex) =>
    DIRECTIONS.flatMap((leftDirection, leftIndex) => {
      const verdict = judgePose(getSignal(id), {
        rightPos: getPositionAtOffset(rightDirection, viewpoint),
        leftPos: getPositionAtOffset(leftDirection, viewpoint),
      });
      return verdict.type === 'correct' ? [`${rightIndex}${leftIndex}`] : [];
    }),
  );
}

function describeVerdict(id, rightPos, leftPos) {
  const { type, sentSignal } = judgePose(getSignal(id), { rightPos, leftPos });
  return [type, sentSignal?.id];
}

test('the reader’s view accepts a signal’s two positions, in either arm, and nothing else', () => {
  for (const [id, [first, second]] of SIGNAL_TABLE) {
    expect([id, getAcceptedDirectionIndexes(id, 'front')]).toEqual([
      id,
      [`${first}${second}`, `${second}${first}`].sort(),
    ]);
  }
});

test('the view from behind accepts their mirror images, in either arm, and nothing else', () => {
  for (const [id, positions] of SIGNAL_TABLE) {
    const [first, second] = [...positions].map((position) => '07654321'[position]);

    expect([id, getAcceptedDirectionIndexes(id, 'back')]).toEqual([
      id,
      [`${first}${second}`, `${second}${first}`].sort(),
    ]);
  }
});

test('another letter is identified', () => {
  expect(describeVerdict('Q', 2, 6)).toEqual(['otherSignal', 'R']);
});

test('the mirror image is identified', () => {
  expect(describeVerdict('Q', 3, 6)).toEqual(['mirrorSignal', 'Y']);
});

test('a shared pose is identified as a digit when the target is a digit', () => {
  expect(describeVerdict('1', 2, 0)).toEqual(['otherSignal', '2']);
});

test('a letter-only pose is identified as a letter when the target is a digit', () => {
  expect(describeVerdict('1', 2, 6)).toEqual(['otherSignal', 'R']);
});

test('two flags in one position are no signal', () => {
  expect(describeVerdict('Q', 2, 2)).toEqual(['noSignal', undefined]);
});
