import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createRange } from '@/domain/collections';

const STEP_CLASS_NAMES = {
  pending: 'bg-border',
  visited: 'bg-primary',
  correct: 'bg-success',
  wrong: 'border-2 border-danger bg-background',
};
const MAX_WIDELY_SPACED_STEP_COUNT = 12;

type StepState = keyof typeof STEP_CLASS_NAMES;

type StepBarProps = {
  stepCount: number;
  /** The states of the first steps. The remaining steps are pending. */
  states: readonly StepState[];
};

/** Decorative for screen readers: the header states the position in text. */
export function StepBar({ stepCount, states }: StepBarProps): ReactElement {
  const gapClassName = stepCount > MAX_WIDELY_SPACED_STEP_COUNT ? 'gap-0.5' : 'gap-1';

  return (
    <View aria-hidden className={`flex-row ${gapClassName}`}>
      {createRange(stepCount).map((index) => (
        <View key={index} className="flex-1">
          <View className={`h-2 rounded-full ${STEP_CLASS_NAMES[states[index] ?? 'pending']}`} />
        </View>
      ))}
    </View>
  );
}
