import { createQuestion } from '@/domain/quiz/question';
import { getSignal, LETTERS } from '@/domain/signals/signals';

function getOptionIds(taughtSignals, preferredIds) {
  const preferredDistractors = [...preferredIds].map(getSignal);
  const { options } = createQuestion(getSignal('A'), taughtSignals, () => 0, preferredDistractors);
  return options
    .map((option) => option.id)
    .sort()
    .join('');
}

it('ranks one similar signal above the preferred distractors', () => {
  expect(getOptionIds(LETTERS, 'XYZ')).toBe('ABXY');
});

it('skips a preferred distractor that is not taught', () => {
  expect(getOptionIds([...'ABCD'].map(getSignal), 'Z')).toBe('ABCD');
});
