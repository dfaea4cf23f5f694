import { createSeededRandom } from '../../../dev/seededRandom';

/** Creates a state machine at time 0. `dispatchAt` applies an event to `state` at a given time. */
export function createGameDriver(createState, reduceState, seed = 1) {
  const random = createSeededRandom(seed);
  const driver = {
    state: createState(0, random),
    timeMs: 0,

    dispatchAt(timeMs, event) {
      driver.timeMs = timeMs;
      driver.state = reduceState(driver.state, event, timeMs, random);
    },

    dispatchAfter(delayMs, event) {
      driver.dispatchAt(driver.timeMs + delayMs, event);
    },

    /** Dispatches a `tick` at each deadline until the phase is `question`. */
    advanceToQuestion() {
      while (driver.state.phase !== 'question') {
        driver.dispatchAt(driver.state.timer.deadlineMs, { type: 'tick' });
      }
    },

    getWrongSignals() {
      const { options, signal } = driver.state.question;
      return options.filter((option) => option !== signal);
    },
  };
  return driver;
}
