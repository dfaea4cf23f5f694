import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import type { Signal } from '@/domain/signals/signals';
import { quizStrings } from '@/strings/quiz';
import type { IconName } from '@/theme/icons';

import { Icon } from '../common/Icon';
import { Text, type Tone } from '../common/Text';

export type OptionState = 'enabled' | 'disabled' | 'correct' | 'wrong';

type Appearance = { className: string; tone: Tone; icon?: IconName; labelSuffix?: string };

const APPEARANCES: Record<OptionState, Appearance> = {
  enabled: { className: 'border-border bg-surface', tone: 'text' },
  disabled: { className: 'border-border bg-surface opacity-40', tone: 'text' },
  correct: {
    className: 'border-success bg-success',
    tone: 'onAccent',
    icon: 'correct',
    labelSuffix: quizStrings.correctOption,
  },
  wrong: {
    className: 'border-danger bg-danger',
    tone: 'onAccent',
    icon: 'wrong',
    labelSuffix: quizStrings.wrongOption,
  },
};

/** Longer than a round, so that a held finger does not end its gesture. */
const MAX_TOUCH_DURATION_MS = 60_000;

export type AnswerOptionProps = {
  signal: Signal;
  state: OptionState;
  height: number;
  onPick: (signal: Signal) => void;
};

function getAccessibleName({ signal, state }: AnswerOptionProps): string {
  const { labelSuffix } = APPEARANCES[state];
  return labelSuffix ? `${signal.id}, ${labelSuffix}` : signal.id;
}

function OptionContent({ signal, state, height }: AnswerOptionProps): ReactElement {
  const { className, tone, icon } = APPEARANCES[state];
  const characterVariant = height < 64 ? 'fixedTitle' : 'signal';

  return (
    <View
      className={`flex-row items-center justify-center gap-2 rounded-card border-2 ${className}`}
      style={{ height }}
    >
      {icon && <Icon name={icon} tone={tone} size={24} />}
      <Text variant={signal.kind === 'control' ? 'fixedHeading' : characterVariant} tone={tone}>
        {signal.id}
      </Text>
    </View>
  );
}

/** Answers on release, like any button. */
export function AnswerOption(props: AnswerOptionProps): ReactElement {
  return (
    <Pressable
      testID="answer-option"
      role="button"
      aria-label={getAccessibleName(props)}
      disabled={props.state !== 'enabled'}
      onPress={() => props.onPick(props.signal)}
      className="active:opacity-70"
    >
      <OptionContent {...props} />
    </Pressable>
  );
}

/**
 * Answers on touch-down through its own gesture detector, so fingers on other options cannot block
 * it. It reports every touch: the game's state, which may be newer than `state`, decides.
 */
export function MultiTouchAnswerOption(props: AnswerOptionProps): ReactElement {
  const pickSignal = (): void => props.onPick(props.signal);
  const gesture = useTapGesture({
    disableReanimated: true,
    maxDuration: MAX_TOUCH_DURATION_MS,
    onBegin: pickSignal,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="answer-option"
        accessible
        role="button"
        aria-label={getAccessibleName(props)}
        aria-disabled={props.state !== 'enabled'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={pickSignal}
        onAccessibilityTap={pickSignal}
      >
        <OptionContent {...props} />
      </View>
    </GestureDetector>
  );
}
