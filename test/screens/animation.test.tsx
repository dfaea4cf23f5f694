import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { deactivateApp, FIRST_QUESTION_MS } from './support/games';
import { LEAD_IN_MS, startPractice } from './support/practice';
import { renderApp } from './support/renderApp';
import { readSignal } from './support/signaller';

const FRAME_MS = 16;
const mockOnRender = jest.fn();

// Wraps the whole navigation stack in a Profiler.
jest.mock('@/features/shell/components/StartupGate', () => {
  const { Profiler } = jest.requireActual('react');
  const { StartupGate } = jest.requireActual('@/features/shell/components/StartupGate');
  return {
    StartupGate: ({ children }) => (
      <StartupGate>
        <Profiler id="app" onRender={mockOnRender}>
          {children}
        </Profiler>
      </StartupGate>
    ),
  };
});

function getTimeBarStyle() {
  return getAnimatedStyle(screen.getAllByTestId('time-bar-fill')[0]);
}

function getTimeBarFraction() {
  return getTimeBarStyle().transform[0].scaleX;
}

function getArmRotations() {
  return ['right-arm', 'left-arm']
    .map((testId) => getAnimatedStyle(screen.getByTestId(testId)).transform.at(-1).rotate)
    .join();
}

/** Advances ten frames. Returns the counts of distinct displayed values and of React renders. */
async function observeFrames(app, getValue) {
  const values = new Set();
  expect(mockOnRender).toHaveBeenCalled();
  mockOnRender.mockClear();
  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    await app.advanceTime(FRAME_MS);
    values.add(getValue());
  }
  return { valueCount: values.size, renderCount: mockOnRender.mock.calls.length };
}

/** Starts a practice run, and stops the time at the start of the first transition. */
async function startFirstTransition() {
  const app = await startPractice();
  await app.advanceTime(LEAD_IN_MS - 1);
  await app.advanceTime(1);
  return app;
}

/** Starts a game, and stops the time at the start of its first question's timer. */
async function startTimeBar(url) {
  const app = await renderApp(url);
  await app.advanceTime(FIRST_QUESTION_MS - 1);
  await app.advanceTime(1);
  return app;
}

describe('React renders', () => {
  test.each(['/timed-game', '/two-player'])('the time bar of %s causes none', async (url) => {
    const app = await startTimeBar(url);

    const { valueCount, renderCount } = await observeFrames(app, getTimeBarFraction);

    expect(valueCount).toBeGreaterThan(5);
    expect(renderCount).toBe(0);
  });

  test('an arm transition causes none', async () => {
    const app = await startFirstTransition();

    const { valueCount, renderCount } = await observeFrames(app, getArmRotations);

    expect(valueCount).toBeGreaterThan(5);
    expect(renderCount).toBe(0);
  });
});

describe('time bar', () => {
  test('it shrinks linearly', async () => {
    const app = await startTimeBar('/timed-game');

    for (const expectedFraction of [0.8, 0.6, 0.4, 0.2]) {
      await app.advanceTime(1000);
      expect(getTimeBarFraction()).toBeCloseTo(expectedFraction, 1);
    }
  });

  test('it passes through three colors', async () => {
    const app = await startTimeBar('/timed-game');
    const colors = new Set();

    for (let index = 0; index < 3; index += 1) {
      await app.advanceTime(1500);
      colors.add(getTimeBarStyle().backgroundColor);
    }

    expect(colors.size).toBe(3);
  });

  test('it holds its length during a pause', async () => {
    const app = await startTimeBar('/timed-game');
    await app.advanceTime(1000);

    await deactivateApp(app);
    await app.advanceTime(3000);

    expect(getTimeBarFraction()).toBeCloseTo(0.8, 1);
  });
});

describe('with Reduce Motion', () => {
  beforeEach(async () => {
    // ReducedMotionConfig warns on mount that it overrides the system's setting.
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
    warn.mockRestore();
  });

  test('the arms move without a transition', async () => {
    const app = await startFirstTransition();

    expect((await observeFrames(app, getArmRotations)).valueCount).toBe(1);
  });

  test('a letter at Slow is shown for the same 2200 ms', async () => {
    const app = await startFirstTransition();

    await app.advanceTime(2199);
    expect(readSignal()).not.toBe('REST');

    await app.advanceTime(1);
    expect(readSignal()).toBe('REST');
  });

  test('the time bar still takes 5 s', async () => {
    const app = await startTimeBar('/timed-game');

    await app.advanceTime(2500);

    expect(getTimeBarFraction()).toBeCloseTo(0.5, 1);
  });
});
