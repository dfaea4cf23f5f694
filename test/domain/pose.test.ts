import {
  getArmPosition,
  getOutwardPosition,
  getPositionDistance,
  getTransitionSteps,
  isMirrorPose,
  isSamePose,
  isSimilarPose,
  normalizePosition,
  projectPosition,
  setArmPosition,
} from '@/domain/signals/pose';
import { getSignal } from '@/domain/signals/signals';

describe('positions', () => {
  it.each([
    [7, 7],
    [8, 0],
    [-1, 7],
    [-8, 0],
    [19, 3],
  ])('wraps %i steps to position %i', (steps, expectedPosition) => {
    expect(normalizePosition(steps)).toBe(expectedPosition);
  });

  it.each([
    ['front', 2],
    ['back', 6],
  ])('projects position 2 from the %s to %i', (viewpoint, expectedPosition) => {
    expect(projectPosition(2, viewpoint)).toBe(expectedPosition);
  });

  it('measures the distance along the shorter route', () => {
    expect(getPositionDistance(7, 1)).toBe(2);
  });
});

describe.each([
  { arm: 'right', position: 2, changedPose: { rightPos: 4, leftPos: 6 } },
  { arm: 'left', position: 6, changedPose: { rightPos: 2, leftPos: 4 } },
])('the $arm arm', ({ arm, position, changedPose }) => {
  const pose = { rightPos: 2, leftPos: 6 };

  it('is read from a pose', () => {
    expect(getArmPosition(pose, arm)).toBe(position);
  });

  it('is set without moving the other arm', () => {
    expect(setArmPosition(pose, arm, 4)).toEqual(changedPose);
  });

  it('has the outward position 2 when it is horizontal on its own side', () => {
    expect(getOutwardPosition(pose, arm)).toBe(2);
  });
});

describe('transitions', () => {
  it.each([
    [3, 3, 0],
    [0, 3, 3],
    [3, 1, -2],
    [0, 7, -1],
    [7, 1, 2],
  ])('takes the shortest route from %i to %i', (from, to, expectedSteps) => {
    expect(getTransitionSteps(from, to)).toBe(expectedSteps);
  });

  it.each([
    [0, 4, 4],
    [4, 0, -4],
    [1, 5, 4],
    [5, 1, -4],
    [3, 7, -4],
    [7, 3, 4],
  ])('makes the half turn from %i to %i on the arm’s own side', (from, to, expectedSteps) => {
    expect(getTransitionSteps(from, to)).toBe(expectedSteps);
  });
});

describe('comparisons', () => {
  it('treats swapped arms as the same pose', () => {
    expect(isSamePose({ rightPos: 1, leftPos: 4 }, { rightPos: 4, leftPos: 1 })).toBe(true);
  });

  it.each(['AG', 'BF', 'CE', 'OW', 'HZ', 'IX', 'PJ', 'KV', 'RR'])(
    'finds that %s are mirror images',
    ([firstId, secondId]) => {
      expect(isMirrorPose(getSignal(firstId), getSignal(secondId))).toBe(true);
    },
  );

  it.each([
    ['one step of one flag apart', 'A', 'B', true],
    ['one step apart with swapped arms', 'Z', 'X', true],
    ['mirror images', 'O', 'W', true],
    ['two steps apart', 'A', 'C', false],
    ['equal', 'A', '1', false],
    ['equal and symmetric', 'R', 'R', false],
  ])('judges the similarity of poses that are %s', (_, firstId, secondId, isSimilar) => {
    expect(isSimilarPose(getSignal(firstId), getSignal(secondId))).toBe(isSimilar);
  });
});
