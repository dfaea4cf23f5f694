import { getDraggedArm, getPositionAtOffset, getTappedArm } from '@/domain/send/armSelection';

test.each([
  [{ x: -100, y: 40 }, 2],
  [{ x: -100, y: 43 }, 1],
  [{ x: -5, y: -100 }, 4],
  [{ x: 5, y: -100 }, 4],
  [{ x: 5, y: 100 }, 0],
])('the offset %j snaps to position %i', (offset, position) => {
  expect(getPositionAtOffset(offset, 'front')).toBe(position);
});

test('a tap on a side moves the arm on that side', () => {
  expect([1, 2, 3].map((position) => getTappedArm(position, 'left'))).toEqual([
    'right',
    'right',
    'right',
  ]);
  expect([5, 6, 7].map((position) => getTappedArm(position, 'right'))).toEqual([
    'left',
    'left',
    'left',
  ]);
});

test.each([
  [0, 'left'],
  [0, 'right'],
  [4, 'left'],
  [4, 'right'],
])('a tap on vertical position %i moves the %s arm when it moved last', (position, arm) => {
  expect(getTappedArm(position, arm)).toBe(arm);
});

test.each([
  [{ x: -100, y: 0 }, 'right'],
  [{ x: -70, y: -70 }, 'left'],
])('with both flags on one side, a drag from %j takes the %s arm', (offset, arm) => {
  expect(getDraggedArm({ rightPos: 2, leftPos: 3 }, offset, 'front')).toBe(arm);
});

test.each([
  ['front', -20, 'right'],
  ['front', 20, 'left'],
  ['back', -20, 'left'],
  ['back', 20, 'right'],
])('at rest in the %s view, a drag from x = %i takes the %s arm', (viewpoint, x, arm) => {
  expect(getDraggedArm({ rightPos: 0, leftPos: 0 }, { x, y: 150 }, viewpoint)).toBe(arm);
});
