import { encodeMessage } from '@/domain/transmission/encodeMessage';
import { buildTimeline, getTransitionMs } from '@/domain/transmission/timeline';

function getSteps(text, speed, startIndex) {
  const { steps } = buildTimeline(encodeMessage(text), speed, startIndex);
  return steps.map(({ offsetMs, pose }) => [offsetMs, pose.id ?? 'rest']);
}

test.each([
  ['slow', 2000, 600, 200],
  ['medium', 1200, 400, 133.33],
  ['fast', 800, 250, 83.33],
  ['real', 500, 150, 50],
])('%s holds a pose for %i ms and rests for %i ms', (speed, dwellMs, restMs, transitionMs) => {
  const [[firstOffsetMs], [restOffsetMs], [secondOffsetMs]] = getSteps('AB', speed);

  expect(getTransitionMs(speed)).toBeCloseTo(transitionMs, 1);
  expect(restOffsetMs - (firstOffsetMs + transitionMs)).toBeCloseTo(dwellMs, 1);
  expect(secondOffsetMs + transitionMs - restOffsetMs).toBeCloseTo(restMs, 1);
});

test('the first signal starts after 1 s', () => {
  expect(getSteps('A', 'real')[0]).toEqual([1000, 'A']);
});

test('a rest separates the two Ls of HELLO', () => {
  expect(getSteps('HELLO', 'slow').slice(4, 7)).toEqual([
    [6200, 'L'],
    [8400, 'rest'],
    [8800, 'L'],
  ]);
});

test('the last S of SOS gets its transition and its full dwell time', () => {
  expect(getSteps('SOS', 'slow').slice(-2)).toEqual([
    [6200, 'S'],
    [8400, 'rest'],
  ]);
});

test('a timeline ends when the arms are back at rest', () => {
  expect(buildTimeline(encodeMessage('SOS'), 'slow').durationMs).toBe(8600);
});

test('a word gap lasts three rest times', () => {
  // A is motionless until 3200 ms, and B from 5000 ms: 3 × 600 ms later.
  expect(getSteps('A B', 'slow')).toEqual([
    [1000, 'A'],
    [3200, 'rest'],
    [3600, 'rest'],
    [4800, 'B'],
    [7000, 'rest'],
  ]);
});

test('startIndex skips the earlier tokens and keeps the lead-in', () => {
  expect(getSteps('ABC', 'real', 2)).toEqual([
    [1000, 'C'],
    [1550, 'rest'],
  ]);
});
