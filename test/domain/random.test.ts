import * as fc from 'fast-check';

import { pickWeightedItem, sampleItems, shuffleItems } from '@/domain/random';

import { createSeededRandom } from '../../dev/seededRandom';

it('rejects a pick from an empty list', () => {
  expect(() =>
    pickWeightedItem(
      [],
      () => 1,
      () => 0,
    ),
  ).toThrow('index -1 is out of range for length 0');
});

it.each([
  [0, 'a'],
  [0.124, 'a'],
  [0.125, 'b'],
  [0.749, 'b'],
  [0.75, 'c'],
  [0.999, 'c'],
])(
  'picks with the weights 1, 5 and 2 for the random value %f the item %s',
  (value, expectedItem) => {
    const getWeight = (item) => ({ a: 1, b: 5, c: 2 })[item];

    expect(pickWeightedItem(['a', 'b', 'c'], getWeight, () => value)).toBe(expectedItem);
  },
);

it('samples without replacement', () => {
  expect(sampleItems(['a', 'b', 'c'], 2, () => 0)).toEqual(['a', 'b']);
});

it('samples no more items than exist', () => {
  expect(sampleItems(['a'], 3, () => 0)).toEqual(['a']);
});

it('keeps every item in a shuffle', () => {
  const property = fc.property(fc.array(fc.string()), fc.integer(), (items, seed) => {
    expect(shuffleItems(items, createSeededRandom(seed)).sort()).toEqual([...items].sort());
  });

  fc.assert(property, { seed: 1 });
});

it('leaves the input of a shuffle unchanged', () => {
  const items = ['a', 'b', 'c'];

  shuffleItems(items, () => 0.9);

  expect(items).toEqual(['a', 'b', 'c']);
});
