import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolateColor,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Game } from '@/domain/games/game';
import { getRemainingMs, isTimerPaused } from '@/domain/games/phaseTimer';
import { gameStrings } from '@/strings/games';
import { useThemeColors } from '@/theme/useThemeColors';

/** Remaining fractions at which the bar is `danger`, `warning` (twice) and `primary`. */
const COLOR_STOPS = [0.2, 0.3, 0.45, 0.55];

type TimeBarProps = Pick<Game, 'phase' | 'timer'> & {
  getTime: () => number;
  /** The edge toward which the bar shrinks. */
  origin: 'left' | 'right';
};

/** Displays the question's timer on the UI thread. It is full before a question and frozen after. */
export const TimeBar = memo(function TimeBar({
  phase,
  timer,
  getTime,
  origin,
}: TimeBarProps): ReactElement {
  const { primary, warning, danger } = useThemeColors();
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    if (phase === 'feedback') return;
    const remainingMs = getRemainingMs(timer, getTime());
    remainingFraction.set(phase === 'question' ? remainingMs / timer.durationMs : 1);
    if (phase !== 'question' || isTimerPaused(timer)) return;

    remainingFraction.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(remainingFraction);
  }, [getTime, phase, remainingFraction, timer]);

  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(remainingFraction.get(), COLOR_STOPS, [
      danger,
      warning,
      warning,
      primary,
    ]),
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  return (
    <View
      role="timer"
      aria-label={gameStrings.timeLeft}
      className="h-3 overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        testID="time-bar-fill"
        style={[{ height: '100%', borderRadius: 6, transformOrigin: origin }, fillStyle]}
      />
    </View>
  );
});
