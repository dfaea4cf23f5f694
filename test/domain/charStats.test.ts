import {
  applyAnswer,
  countSignalsAtLevel,
  getConfusedSignals,
  getConfusions,
  getMasteryLevel,
  getOverallScore,
} from '@/domain/records/charStats';
import { getSignal } from '@/domain/signals/signals';

/** Each pair of characters in `answers` is the shown signal and the picked signal. */
function createStats(...answers) {
  return answers.reduce(
    (stats, [shownId, pickedId]) =>
      applyAnswer(stats, { signal: getSignal(shownId), pickedSignal: getSignal(pickedId) }),
    [],
  );
}

it('counts a correct answer', () => {
  expect(createStats('AA')).toEqual([
    { charId: 'A', seen: 1, correct: 1, consecutiveCorrectCount: 1, confusionCounts: {} },
  ]);
});

it('resets the consecutive count and records the confusion on a wrong answer', () => {
  expect(createStats('AA', 'AG', 'AG')).toEqual([
    { charId: 'A', seen: 3, correct: 1, consecutiveCorrectCount: 0, confusionCounts: { G: 2 } },
  ]);
});

it.each([
  ['new', []],
  ['weak', ['AB']],
  ['learning', ['AA']],
  ['learning', ['AB', 'AA', 'AA']],
  ['mastered', ['AB', 'AA', 'AA', 'AA']],
  ['weak', ['AA', 'AA', 'AA', 'AB']],
])('rates a signal as %s after the answers %j', (expectedLevel, answers) => {
  expect(getMasteryLevel(createStats(...answers), getSignal('A'))).toBe(expectedLevel);
});

it('counts the signals at a mastery level', () => {
  expect(countSignalsAtLevel(createStats('AB', 'BA', 'CC'), 'weak')).toBe(2);
});

it('sums the answers of all signals', () => {
  expect(getOverallScore(createStats('AA', 'AB', 'CC'))).toEqual({ correct: 2, total: 3 });
});

it('lists the signals picked for one signal, most frequent first', () => {
  const signals = getConfusedSignals(createStats('AB', 'AG', 'AG', 'CD'), getSignal('A'));

  expect(signals.map((signal) => signal.id)).toEqual(['G', 'B']);
});

it('merges both directions of a confusion under the more frequent one', () => {
  expect(getConfusions(createStats('AG', 'GA', 'GA'))).toMatchObject([
    { signal: { id: 'G' }, pickedSignal: { id: 'A' }, count: 3 },
  ]);
});

it('orders confusions by their merged count', () => {
  const confusions = getConfusions(createStats('CD', 'CD', 'CD', 'AG', 'AG', 'GA', 'GA'));

  expect(confusions.map((confusion) => confusion.count)).toEqual([4, 3]);
});
