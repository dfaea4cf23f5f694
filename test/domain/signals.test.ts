import { z } from 'zod/v3';

import { CIRCLES } from '@/domain/signals/circles';
import { getSignal, getSimilarSignals, SIGNALS } from '@/domain/signals/signals';

const positionSchema = z.number().int().min(0).max(7);
const signalSchema = z
  .object({
    id: z.string().regex(/^([A-Z0-9]|NUM|CANCEL)$/),
    rightPos: positionSchema,
    leftPos: positionSchema,
    kind: z.enum(['letter', 'number', 'control']),
    hint: z.string().min(1),
  })
  .strict();

const getIds = (signals) => signals.map((signal) => signal.id).join(' ');

it('bundles 38 valid signals', () => {
  expect(z.array(signalSchema).parse(SIGNALS)).toHaveLength(38);
});

it.each([
  ['letter', 'A B C D E F G H I J K L M N O P Q R S T U V W X Y Z'],
  ['number', '1 2 3 4 5 6 7 8 9 0'],
  ['control', 'NUM CANCEL'],
])('gives the kind %s to %s', (kind, expectedIds) => {
  expect(getIds(SIGNALS.filter((signal) => signal.kind === kind))).toBe(expectedIds);
});

// prettier-ignore
const POSES = [
  ['A', 1, 0], ['B', 2, 0], ['C', 3, 0], ['D', 4, 0], ['E', 0, 5], ['F', 0, 6], ['G', 0, 7],
  ['H', 2, 1], ['I', 3, 1], ['K', 1, 4], ['L', 1, 5], ['M', 1, 6], ['N', 1, 7],
  ['O', 2, 3], ['P', 2, 4], ['Q', 2, 5], ['R', 2, 6], ['S', 2, 7],
  ['T', 3, 4], ['U', 3, 5], ['Y', 3, 6], ['CANCEL', 3, 7],
  ['NUM', 4, 5], ['J', 4, 6], ['V', 4, 7],
  ['W', 5, 6], ['X', 5, 7],
  ['Z', 7, 6],
  ['1', 1, 0], ['2', 2, 0], ['3', 3, 0], ['4', 4, 0], ['5', 0, 5],
  ['6', 0, 6], ['7', 0, 7], ['8', 2, 1], ['9', 3, 1], ['0', 1, 4],
];

it.each(POSES)('sends %s with the right arm at %i and the left at %i', (id, rightPos, leftPos) => {
  expect(getSignal(id)).toMatchObject({ rightPos, leftPos });
});

it('gives each signal its own hint', () => {
  expect(new Set(SIGNALS.map((signal) => signal.hint)).size).toBe(38);
});

it('groups the poses into seven circles', () => {
  expect(CIRCLES.map(getIds)).toEqual([
    'A B C D E F G',
    'H I K L M N',
    'O P Q R S',
    'T U Y CANCEL',
    'NUM J V',
    'W X',
    'Z',
  ]);
});

it('rejects an unknown id', () => {
  expect(() => getSignal('a')).toThrow('no signal has the id "a"');
});

it.each([
  ['A', 'B G N'],
  ['R', 'M Q S Y'],
  ['1', '2 7'],
])('finds that the similar signals of %s are %s', (id, expectedIds) => {
  expect(getIds(getSimilarSignals(getSignal(id)))).toBe(expectedIds);
});
