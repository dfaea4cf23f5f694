import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Question } from '@/domain/quiz/question';
import type { Signal } from '@/domain/signals/signals';
import { MIN_TOUCH_TARGET_SIZE } from '@/theme/layout';

import { Grid } from '../common/Grid';
import { AnswerOption, MultiTouchAnswerOption, type OptionState } from './AnswerOption';

/** An option's height as a fraction of the window's, and the gap between options. */
const LAYOUTS = {
  single: { Option: AnswerOption, heightFraction: 0.105, gap: 12 },
  multiTouch: { Option: MultiTouchAnswerOption, heightFraction: 0.07, gap: 8 },
};

type Layout = keyof typeof LAYOUTS;

function useOptionHeight(layout: Layout): number {
  const { height } = useWindowDimensions();
  return Math.max(MIN_TOUCH_TARGET_SIZE, Math.round(height * LAYOUTS[layout].heightFraction));
}

export function useAnswerGridHeight(layout: Layout = 'single'): number {
  return 2 * useOptionHeight(layout) + LAYOUTS[layout].gap;
}

export type AnswerGridProps = {
  question: Question;
  isEnabled: boolean;
  pickedSignal?: Signal;
  isSolutionVisible: boolean;
  layout?: Layout;
  onPick: (signal: Signal) => void;
};

export function AnswerGrid({
  question,
  isEnabled,
  pickedSignal,
  isSolutionVisible,
  layout = 'single',
  onPick,
}: AnswerGridProps): ReactElement {
  const { Option, gap } = LAYOUTS[layout];
  const height = useOptionHeight(layout);

  function getOptionState(option: Signal): OptionState {
    if (option === question.signal && isSolutionVisible) return 'correct';
    if (option === pickedSignal) return 'wrong';
    return isEnabled ? 'enabled' : 'disabled';
  }

  return (
    <Grid columnCount={2} gap={gap}>
      {question.options.map((option, index) => (
        // The index is the key, so that an option and its gesture persist between questions.
        <Option
          key={index}
          signal={option}
          state={getOptionState(option)}
          height={height}
          onPick={onPick}
        />
      ))}
    </Grid>
  );
}
